import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { IconName } from '../../types/icon';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers, such as "Wallet: Cash" for the chip "Cash". */
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** An avatar. */
  leading?: ReactNode;
  icon?: IconName;
  iconTint?: string;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Chip = memoWithStableHandlers(function ChipView({
  label,
  onPress,
  accessibilityLabel,
  role = 'button',
  isSelected = false,
  leading,
  icon,
  iconTint,
  trailingIcon,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && styles.selected,
        leading !== undefined && styles.withLeading,
        style,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={color} tint={iconTint} />}
      <Text
        variant="label"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  withLeading: { paddingLeft: 3 },
  label: { flexShrink: 1 },
}));
