import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { PALETTE } from '../../domain/palette';
import { sizes, spacing, type ColorToken } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** At the default text size. A value that leaves the title less moves to its own line. */
const MIN_TITLE_WIDTH = 104;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  icon?: IconName;
  iconTint?: string;
  /** A setting's current value, in muted text. */
  value?: string;
  /** A formatted amount. It moves to its own line when the row is too narrow. */
  amount?: string;
  amountColor?: ColorToken;
  hasChevron?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTint = PALETTE.green,
  value,
  amount,
  amountColor,
  hasChevron,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconCircle icon={icon} tint={iconTint} size={sizes.rowIcon - 2} />}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="row" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSubtle" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSubtle" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
        {amount !== undefined && (
          <Text variant="row" color={amountColor} isNumeric style={styles.value}>
            {amount}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="textSubtle" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      label={[title, subtitle, value, amount].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * PixelRatio.getFontScale() },
  value: { maxWidth: '100%' },
  chevron: { marginLeft: -6, marginRight: -spacing.xs },
});
