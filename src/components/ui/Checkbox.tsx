import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 22;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Tick({ isAnimated }: { isAnimated: boolean }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(isAnimated ? 0 : 1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [scale]);
  return (
    <Animated.View style={[styles.tick, scaleStyle]}>
      <Icon name="checkmark" size={16} color="onPrimary" />
    </Animated.View>
  );
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const [wasPressed, setWasPressed] = useState(false);

  function handlePress(): void {
    setWasPressed(true);
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={styles.ring} />
      {isChecked && <Tick isAnimated={wasPressed} />}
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
