import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';
import { useTheme, type ColorToken } from '../../theme';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A stored wallet or category colour. Overrides `color`. */
  tint?: string;
}

/** Decorative: the surrounding control carries the accessibility label. */
export const Icon = memo(function IconView({
  name,
  size = 20,
  color = 'textMuted',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
});
