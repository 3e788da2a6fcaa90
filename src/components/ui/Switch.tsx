import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { BaseSwitch } from '../gluestack';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BaseSwitch
      // Unlike View, React Native's Switch does not translate `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      onToggle={onChange}
      trackColor={{ false: colors.switchOff, true: colors.switchOn }}
      ios_backgroundColor={colors.switchOff}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // The default on iOS is `flex-start`, the top of a row.
  control: { alignSelf: 'center' },
});
