import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface SectionTitleProps {
  title: string;
  /** "major" heads a part of a screen; "minor" heads a group of rows. */
  variant?: 'major' | 'minor';
  action?: { label: string; onPress(): void };
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({
  title,
  variant = 'minor',
  action,
  trailing,
  style,
}: SectionTitleProps): ReactElement {
  const isMajor = variant === 'major';
  return (
    <View style={[styles.row, style]}>
      <Text
        variant={isMajor ? 'section' : 'label'}
        color={isMajor ? 'text' : 'textSubtle'}
        role="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { justifyContent: 'flex-end', marginVertical: -spacing.md },
});
