import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 22;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isChecked ? 1 : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={styles.ring} />
      <Animated.View style={[styles.tick, tickStyle]}>
        <Icon name="checkmark" size={16} color="onPrimary" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  ring: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderWidth: 1.5,
    borderColor: colors.textSubtle,
    borderRadius: radii.pill,
  },
  tick: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
