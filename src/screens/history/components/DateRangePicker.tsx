import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { WrapRow } from '../../../components/layout/WrapRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import {
  DAY_MS,
  getDayRange,
  HOUR_MS,
  toInstant,
  toLocalTimestamp,
} from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import type { LocalRange } from '../../../types/transaction';

const INITIAL_DAY_COUNT = 7;

/** The picker gets noon, because a daylight-saving change can skip midnight. */
const NOON_MS = 12 * HOUR_MS;

const BOUNDS = ['firstDay', 'lastDay'] as const;

type Bound = (typeof BOUNDS)[number];

export function DateRangePicker({ onSelect }: { onSelect(range: LocalRange): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useAdapters();
  const { today, formatDate } = useFormatter();
  const [days, setDays] = useState({
    firstDay: today - (INITIAL_DAY_COUNT - 1) * DAY_MS,
    lastDay: today,
  });
  const [editedBound, setEditedBound] = useState<Bound | null>(null);

  // A date beyond the other bound moves that bound too, so the range is never reversed.
  function handleDateSelect(instant: number): void {
    const day = getDayRange(toLocalTimestamp(instant)).start;
    setDays(
      editedBound === 'firstDay'
        ? { firstDay: day, lastDay: Math.max(day, days.lastDay) }
        : { firstDay: Math.min(day, days.firstDay), lastDay: day },
    );
  }

  return (
    <View style={styles.container}>
      <SectionTitle title={t('history.dateRange')} />
      <WrapRow>
        {BOUNDS.map(bound => (
          <Chip
            key={bound}
            label={t(`history.${bound}`, { date: formatDate(days[bound]) })}
            trailingIcon="chevron-down"
            onPress={() => setEditedBound(bound)}
            style={styles.bound}
          />
        ))}
      </WrapRow>
      <Button
        label={t('history.applyDateRange')}
        onPress={() => onSelect({ start: days.firstDay, end: days.lastDay + DAY_MS })}
      />
      {editedBound && (
        <DateTimePicker
          mode="date"
          value={toInstant(days[editedBound] + NOON_MS)}
          onSelect={handleDateSelect}
          onClose={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  bound: { flexGrow: 1, minHeight: sizes.touchTarget },
}));
