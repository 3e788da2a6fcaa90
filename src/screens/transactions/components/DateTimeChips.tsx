import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Chip } from '../../../components/ui/Chip';
import { toInstant, toLocalTimestamp } from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { TransactionDraft } from '../transactionDraft';

export const DateTimeChips = memo(function DateTimeChipsView(): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { field } = useController<TransactionDraft, 'localOccurredAt'>({ name: 'localOccurredAt' });
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const chips = [
    { mode: 'date', icon: 'calendar-outline', label: formatRelativeDate(field.value) },
    { mode: 'time', icon: 'time-outline', label: formatTime(field.value) },
  ] as const;

  return (
    <>
      {chips.map(({ mode, icon, label }) => (
        <Chip
          key={mode}
          label={label}
          accessibilityLabel={`${t(`common.${mode}`)}, ${label}`}
          icon={icon}
          trailingIcon="chevron-down"
          onPress={() => setPickerMode(mode)}
        />
      ))}
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={toInstant(field.value)}
          onSelect={instant => field.onChange(toLocalTimestamp(instant))}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
});
