import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Chip } from '../../../components/ui/Chip';
import { MINUTE_MS, toLocalTimestamp } from '../../../domain/localTime';
import { getNextOccurrence } from '../../../domain/recurrence';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import { REPEATS, type ReminderInput } from '../../../types/reminder';
import { formatRepeatHint } from '../reminderLabels';
import { Hint } from './Hint';

export const RepeatField = memo(function RepeatFieldView(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const fireAt = useWatch<ReminderInput, 'fireAt'>({ name: 'fireAt' });
  // A repeat may start in the past, so a change also clears the past-time error.
  const { field } = useController<ReminderInput, 'repeat'>({
    name: 'repeat',
    rules: { deps: 'fireAt' },
  });
  const nextTime = getNextOccurrence(fireAt, field.value, now) ?? fireAt;
  const nextDate = formatter.formatWeekdayDate(toLocalTimestamp(nextTime));

  return (
    <>
      <SectionTitle title={t('reminders.editor.repeat')} />
      <WrapRow role="radiogroup" aria-label={t('reminders.editor.repeat')} style={styles.options}>
        {REPEATS.map(repeat => (
          <Chip
            key={repeat}
            role="radio"
            label={t(`reminders.repeats.${repeat}`)}
            isSelected={repeat === field.value}
            onPress={() => field.onChange(repeat)}
            style={styles.option}
          />
        ))}
      </WrapRow>
      {field.value !== 'none' && (
        <Hint>
          {formatRepeatHint(fireAt, field.value, formatter, t)}
          {nextTime !== fireAt && ` ${t('reminders.editor.nextOccurrence', { date: nextDate })}`}
        </Hint>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  options: { columnGap: spacing.xs },
  option: { flexGrow: 1, maxWidth: '50%', paddingHorizontal: spacing.sm - 1 },
});
