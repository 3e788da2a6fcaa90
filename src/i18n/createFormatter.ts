import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/id';
import type { AmountError } from '../domain/amountInput';
import { DAY_MS, getDayRange } from '../domain/localTime';
import { MAX_AMOUNT } from '../domain/money';
import {
  formatCompactMinorUnits,
  formatDecimalText,
  formatMinorUnits,
  type MoneyFormat,
} from '../domain/numberFormat';
import type { LocalRange } from '../types/transaction';

/** Formats in the app's language and currency. Dates and times take local timestamps, not instants. */
export interface Formatter {
  moneyFormat: MoneyFormat;
  /** Local timestamp of the start of the current day. */
  today: number;
  formatMoney(amount: number): string;
  /** Prefixes a positive amount with "+". */
  formatSignedMoney(amount: number): string;
  /** "Rp3.24M" */
  formatCompactMoney(amount: number): string;
  formatDecimal(decimalText: string): string;
  formatAmountError(error: AmountError | null): string | undefined;
  /** Applies a moment format string. */
  formatPattern(localTimestamp: number, pattern: string): string;
  formatTime(localTimestamp: number): string;
  /** "4 Jan", with the year when it is not the current one. */
  formatDate(localTimestamp: number): string;
  /** "Mon, 4 Jan" */
  formatWeekdayDate(localTimestamp: number): string;
  /** "Yesterday", "Today" or "Tomorrow", and otherwise `formatOtherDay`, by default `formatDate`. */
  formatRelativeDate(
    localTimestamp: number,
    formatOtherDay?: (localTimestamp: number) => string,
  ): string;
  /** "January" or "2027" for a whole calendar month or year, and otherwise "25 Jan – 24 Feb". */
  formatRange(range: LocalRange): string;
}

export function createFormatter(moneyFormat: MoneyFormat, today: number, t: TFunction): Formatter {
  const { language } = moneyFormat;
  const relativeDayNames = new Map([
    [today - DAY_MS, t('common.yesterday')],
    [today, t('common.today')],
    [today + DAY_MS, t('common.tomorrow')],
  ]);

  const formatMoney = (amount: number): string => formatMinorUnits(amount, moneyFormat);
  const formatPattern = (localTimestamp: number, pattern: string): string =>
    moment.utc(localTimestamp).locale(language).format(pattern);

  function formatWithOtherYear(localTimestamp: number, pattern: string): string {
    const isCurrentYear =
      new Date(localTimestamp).getUTCFullYear() === new Date(today).getUTCFullYear();
    return formatPattern(localTimestamp, isCurrentYear ? pattern : `${pattern} YYYY`);
  }

  const formatDate = (localTimestamp: number): string =>
    formatWithOtherYear(localTimestamp, 'D MMM');

  function formatRange({ start, end }: LocalRange): string {
    const isWhole = (unit: 'day' | 'month' | 'year'): boolean =>
      moment.utc(start).startOf(unit).valueOf() === start &&
      moment.utc(start).add(1, unit).valueOf() === end;
    if (isWhole('year')) {
      return formatPattern(start, 'YYYY');
    }
    if (isWhole('month')) {
      return formatWithOtherYear(start, 'MMMM');
    }
    return isWhole('day') ? formatDate(start) : `${formatDate(start)} – ${formatDate(end - 1)}`;
  }

  return {
    moneyFormat,
    today,
    formatMoney,
    formatSignedMoney: amount => (amount > 0 ? '+' : '') + formatMoney(amount),
    formatCompactMoney: amount => formatCompactMinorUnits(amount, moneyFormat),
    formatDecimal: decimalText => formatDecimalText(decimalText, language),
    formatAmountError: error =>
      error === null
        ? undefined
        : t(`common.amountErrors.${error}`, { maximum: formatMoney(MAX_AMOUNT) }),
    formatPattern,
    formatTime: localTimestamp =>
      formatPattern(localTimestamp, language === 'id' ? 'HH.mm' : 'HH:mm'),
    formatDate,
    formatWeekdayDate: localTimestamp => formatWithOtherYear(localTimestamp, 'ddd, D MMM'),
    formatRelativeDate: (localTimestamp, formatOtherDay = formatDate) =>
      relativeDayNames.get(getDayRange(localTimestamp).start) ?? formatOtherDay(localTimestamp),
    formatRange,
  };
}
