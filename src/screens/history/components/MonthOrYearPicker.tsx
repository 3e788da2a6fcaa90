import times from 'lodash-es/times';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { addMonths, getMonthKey, getMonthRange } from '../../../domain/periods';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSettings } from '../../../state/hooks';
import { spacing } from '../../../theme';
import type { LocalRange } from '../../../types/transaction';

const MONTH_COUNT = 12;

/** Months and years both begin on the month start day. */
export function MonthOrYearPicker({
  onSelect,
}: {
  onSelect(range: LocalRange): void;
}): ReactElement {
  const { t } = useTranslation();
  const { today, formatPattern, formatRange } = useFormatter();
  const { monthStartDay } = useSettings();
  const currentMonth = getMonthRange(getMonthKey(today, monthStartDay), monthStartDay);
  const [year, setYear] = useState(new Date(currentMonth.start).getUTCFullYear());

  const getMonth = (monthIndex: number): LocalRange =>
    getMonthRange(addMonths(`${year}-01`, monthIndex), monthStartDay);

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-back"
          label={t('history.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="section" role="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('history.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <WrapRow>
        {times(MONTH_COUNT, getMonth).map(month => (
          <Chip
            key={month.start}
            label={formatPattern(month.start, 'MMM')}
            accessibilityLabel={formatRange(month)}
            isSelected={month.start === currentMonth.start}
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </WrapRow>
      <Chip
        label={t('history.wholeYear', { year })}
        icon="calendar-outline"
        onPress={() => onSelect({ start: getMonth(0).start, end: getMonth(MONTH_COUNT).start })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  month: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 },
});
