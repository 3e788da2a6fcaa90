import moment from 'moment';
import type { LocalRange } from '../types/transaction';

/** A budget month, as the YYYY-MM of its first day. */
export type MonthKey = string;

const MONTH_KEY_FORMAT = 'YYYY-MM';

export function getMonthKey(localTimestamp: number, monthStartDay: number): MonthKey {
  const date = moment.utc(localTimestamp);
  return date.subtract(date.date() < monthStartDay ? 1 : 0, 'month').format(MONTH_KEY_FORMAT);
}

export function getMonthRange(monthKey: MonthKey, monthStartDay: number): LocalRange {
  const start = moment.utc(monthKey, MONTH_KEY_FORMAT).date(monthStartDay);
  return { start: start.valueOf(), end: start.clone().add(1, 'month').valueOf() };
}

export function addMonths(monthKey: MonthKey, monthCount: number): MonthKey {
  return moment.utc(monthKey, MONTH_KEY_FORMAT).add(monthCount, 'month').format(MONTH_KEY_FORMAT);
}
