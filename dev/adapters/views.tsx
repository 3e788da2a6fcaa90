import moment from 'moment';
import { useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { DateTimePickerProps, GradientViewProps } from '../../src/adapters/views';
import { PickerSheet } from '../../src/components/modals/PickerSheet';
import { fonts, useTheme } from '../../src/theme';

const INPUT_STYLE = { padding: 14, border: 0, borderRadius: 12, font: `18px ${fonts.semibold}` };

export function GradientView({ colors, style }: GradientViewProps): ReactElement {
  const gradient = { backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})` };
  return <View style={[style, gradient as ViewStyle]} />;
}

export function DateTimePicker({
  mode,
  value,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const fields = { date: moment(value).format('YYYY-MM-DD'), time: moment(value).format('HH:mm') };

  function handleConfirm(): void {
    const selection = { ...fields, [mode]: inputRef.current?.value || fields[mode] };
    onSelect(moment(`${selection.date}T${selection.time}`).valueOf());
  }

  return (
    <PickerSheet mode={mode} onConfirm={handleConfirm} onClose={onClose}>
      <input
        ref={inputRef}
        type={mode}
        max={mode === 'date' ? '2100-12-31' : undefined}
        aria-label={`${mode} picker`}
        defaultValue={fields[mode]}
        style={{ ...INPUT_STYLE, colorScheme: theme.mode, background: theme.colors.surfaceMuted }}
      />
    </PickerSheet>
  );
}
