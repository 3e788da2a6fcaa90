import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { FieldError } from '../../../components/forms/FieldError';
import { WrapRow } from '../../../components/layout/WrapRow';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Chip } from '../../../components/ui/Chip';
import { MINUTE_MS, toLocalTimestamp } from '../../../domain/localTime';
import { PALETTE } from '../../../domain/palette';
import { listQuickTimes } from '../../../domain/reminders';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { ReminderInput } from '../../../types/reminder';

export const TimeField = memo(function TimeFieldView(): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatRelativeDate, formatWeekdayDate, formatTime } = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const { field, fieldState } = useController<ReminderInput, 'fireAt'>({ name: 'fireAt' });
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const localTime = toLocalTimestamp(field.value);

  return (
    <>
      <SectionTitle title={t('reminders.editor.when')} />
      <WrapRow>
        {listQuickTimes(now).map(({ key, fireAt }) => (
          <Chip
            key={key}
            label={t(`reminders.editor.quickTimes.${key}`)}
            isSelected={fireAt === field.value}
            onPress={() => field.onChange(fireAt)}
          />
        ))}
      </WrapRow>
      <RowGroup>
        <ListRow
          icon="calendar"
          iconTint={PALETTE.blue}
          title={t('common.date')}
          value={formatRelativeDate(localTime, formatWeekdayDate)}
          hasChevron
          onPress={() => setPickerMode('date')}
        />
        <ListRow
          icon="time"
          iconTint={PALETTE.indigo}
          title={t('common.time')}
          value={formatTime(localTime)}
          hasChevron
          onPress={() => setPickerMode('time')}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
});
