import type { ReactElement } from 'react';
import { createThemedStyles, radii, sizes, type ColorToken } from '../../theme';
import type { IconName } from '../../types/icon';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** "header" is the translucent circle on the gradient. */
  variant?: 'plain' | 'header';
  color?: ColorToken;
  isDisabled?: boolean;
}

export const IconButton = memoWithStableHandlers(function IconButtonView({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isOnHeader = variant === 'header';
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOnHeader && styles.onHeader]}
    >
      <Icon name={icon} size={22} color={color ?? (isOnHeader ? 'onHeader' : 'textMuted')} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  onHeader: { backgroundColor: colors.headerButton },
}));
