import type { ReactElement } from 'react';
import { Sheet } from '../../../components/modals/Sheet';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import type { LocalRange } from '../../../types/transaction';
import { DateRangePicker } from './DateRangePicker';
import { MonthOrYearPicker } from './MonthOrYearPicker';

interface PeriodSheetProps extends OverlayProps {
  title: string;
  onSelect(range: LocalRange): void;
}

export function PeriodSheet({ onSelect, ...sheetProps }: PeriodSheetProps): ReactElement {
  function handleSelect(range: LocalRange): void {
    sheetProps.onClose();
    onSelect(range);
  }

  return (
    <Sheet {...sheetProps}>
      <MonthOrYearPicker onSelect={handleSelect} />
      <DateRangePicker onSelect={handleSelect} />
    </Sheet>
  );
}
