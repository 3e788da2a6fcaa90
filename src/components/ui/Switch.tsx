import type { ReactElement } from 'react';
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
      aria-label={label}
      value={isOn}
      onToggle={onChange}
      trackColor={{ false: colors.switchOff, true: colors.switchOn }}
      ios_backgroundColor={colors.switchOff}
    />
  );
}
