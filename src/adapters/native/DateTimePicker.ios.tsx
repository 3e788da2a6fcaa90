import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PickerSheet } from '../../components/modals/PickerSheet';
import { useFormatter } from '../../i18n/FormatterContext';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../views';

// Both locales use the 24-hour clock and weeks from Monday, as the rest of the app does.
const LOCALES = { id: 'id-ID', en: 'en-GB' };

export function DateTimePicker({
  mode,
  value,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  const { moneyFormat } = useFormatter();
  const [draft, setDraft] = useState(() => new Date(value));
  return (
    <PickerSheet mode={mode} onConfirm={() => onSelect(draft.getTime())} onClose={onClose}>
      <NativeDateTimePicker
        mode={mode}
        value={draft}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={LOCALES[moneyFormat.language]}
        themeVariant={theme.mode}
        accentColor={theme.colors.primary}
        onValueChange={(_event, date) => setDraft(date)}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
