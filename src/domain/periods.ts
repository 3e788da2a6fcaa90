import chunk from 'lodash-es/chunk';
import moment from 'moment';
import type { LocalRange } from '../types/transaction';
import { DAY_MS } from './localTime';

/** A budget month, as the YYYY-MM of its first day. */
export type MonthKey = string;

const MONTH_KEY_FORMAT = 'YYYY-MM';
const DAYS_PER_WEEK = 7;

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

/** Lists `monthCount` consecutive months that end with `lastMonth`. */
export function listMonthsUpTo(lastMonth: MonthKey, monthCount: number): MonthKey[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}

export function isInRange(localTimestamp: number, { start, end }: LocalRange): boolean {
  return localTimestamp >= start && localTimestamp < end;
}

export function countDays({ start, end }: LocalRange): number {
  return (end - start) / DAY_MS;
}

/** Counts the days of `range` from `today` on, `today` included. */
export function countRemainingDays(range: LocalRange, today: number): number {
  return Math.max(countDays({ start: Math.max(range.start, today), end: range.end }), 0);
}

/**
 * Returns the ranges that compare a month with the previous one. A running month ends with `today`,
 * and the previous month is cut to the same number of days.
 */
export function getComparisonRanges(
  monthKey: MonthKey,
  monthStartDay: number,
  today: number,
): { current: LocalRange; previous: LocalRange } {
  const current = getMonthRange(monthKey, monthStartDay);
  const previous = getMonthRange(addMonths(monthKey, -1), monthStartDay);
  if (!isInRange(today, current)) {
    return { current, previous };
  }
  const elapsedMs = today + DAY_MS - current.start;
  return {
    current: { start: current.start, end: current.start + elapsedMs },
    previous: { start: previous.start, end: Math.min(previous.start + elapsedMs, previous.end) },
  };
}

/** Lists the day starts of the whole weeks, from Monday to Sunday, that cover `range`. */
export function listCalendarWeeks(range: LocalRange): number[][] {
  const start = moment.utc(range.start).startOf('isoWeek').valueOf();
  const weekCount = Math.ceil(countDays({ start, end: range.end }) / DAYS_PER_WEEK);
  const days = Array.from(
    { length: weekCount * DAYS_PER_WEEK },
    (_, index) => start + index * DAY_MS,
  );
  return chunk(days, DAYS_PER_WEEK);
}
