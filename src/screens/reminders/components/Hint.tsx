import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme';

/** An explanatory line, aligned with the section titles. */
export function Hint({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="textSubtle" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
