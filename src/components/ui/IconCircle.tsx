import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, sizes, useTheme } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const TINT_OPACITY = { light: 0.13, dark: 0.2 };

interface IconCircleProps {
  icon: IconName;
  /** A #RRGGBB colour. */
  tint: string;
  size?: number;
  isSolid?: boolean;
}

export function IconCircle({
  icon,
  tint,
  size = sizes.rowIcon,
  isSolid,
}: IconCircleProps): ReactElement {
  const { colors, mode } = useTheme();
  const backgroundColor = isSolid ? tint : applyOpacity(tint, TINT_OPACITY[mode]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} tint={isSolid ? colors.onHeader : tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
