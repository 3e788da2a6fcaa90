import { countDays } from '../../../domain/periods';
import type { Formatter } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { LocalRange } from '../../../types/transaction';

interface ReportFormatter extends Formatter {
  /** `formatMoney` without the currency symbol. */
  formatUnits(amount: number): string;
  /** `formatCompactMoney` without the currency symbol. */
  formatCompactUnits(amount: number): string;
  formatWholePercent(percent: number): string;
  /** "January 2027", or "25 Jan – 24 Feb 2027" for a month that starts on another day. */
  formatMonth(range: LocalRange): string;
  /** "January", "1–8 Jan" or "25 Jan – 3 Feb", for a range of at most a month. */
  formatShortRange(range: LocalRange): string;
}

const getDayOfMonth = (localTimestamp: number): number => new Date(localTimestamp).getUTCDate();

export function useReportFormatter(): ReportFormatter {
  const formatter = useFormatter();
  const { moneyFormat, formatMoney, formatCompactMoney, formatDecimal, formatPattern } = formatter;
  const removeSymbol = (text: string): string => text.replace(moneyFormat.currencySymbol, '');

  function formatShortRange(range: LocalRange): string {
    const lastDayText = formatPattern(range.end - 1, 'D MMM');
    if (countDays(range) === 1) {
      return lastDayText;
    }
    if (getDayOfMonth(range.start) === 1 && getDayOfMonth(range.end) === 1) {
      return formatPattern(range.start, 'MMMM');
    }
    const isWithinCalendarMonth = getDayOfMonth(range.start) < getDayOfMonth(range.end - 1);
    return isWithinCalendarMonth
      ? `${getDayOfMonth(range.start)}–${lastDayText}`
      : `${formatPattern(range.start, 'D MMM')} – ${lastDayText}`;
  }

  return {
    ...formatter,
    formatUnits: amount => removeSymbol(formatMoney(amount)),
    formatCompactUnits: amount => removeSymbol(formatCompactMoney(amount)),
    formatWholePercent: percent => `${formatDecimal(percent.toFixed())}%`,
    formatMonth: range => `${formatShortRange(range)} ${formatPattern(range.end - 1, 'YYYY')}`,
    formatShortRange,
  };
}
