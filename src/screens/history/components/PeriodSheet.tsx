import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { Button } from '../../../components/ui/Button';
import { getMonthKey, getMonthRange, type MonthKey } from '../../../domain/periods';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSettings } from '../../../state/hooks';
import type { LocalRange } from '../../../types/transaction';
import { MonthGrid } from '../../statistics/components/MonthGrid';
import { DateRangePicker } from './DateRangePicker';

interface PeriodSheetProps extends OverlayProps {
  title: string;
  onSelect(range: LocalRange): void;
}

/** Months and years both begin on the month start day. */
export function PeriodSheet({ onSelect, ...sheetProps }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { monthStartDay } = useSettings();

  function selectRange(range: LocalRange): void {
    sheetProps.onClose();
    onSelect(range);
  }

  function selectMonths(firstMonth: MonthKey, lastMonth: MonthKey): void {
    selectRange({
      start: getMonthRange(firstMonth, monthStartDay).start,
      end: getMonthRange(lastMonth, monthStartDay).end,
    });
  }

  return (
    <Sheet {...sheetProps}>
      <MonthGrid
        currentMonth={getMonthKey(today, monthStartDay)}
        onSelect={month => selectMonths(month, month)}
        renderFooter={year => (
          <Button
            variant="tonal"
            label={t('history.wholeYear', { year })}
            onPress={() => selectMonths(`${year}-01`, `${year}-12`)}
          />
        )}
      />
      <DateRangePicker onSelect={selectRange} />
    </Sheet>
  );
}
