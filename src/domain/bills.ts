/** Due dates are local dates as YYYY-MM-DD, so they do not change with the time zone. */
import difference from 'lodash-es/difference';
import max from 'lodash-es/max';
import range from 'lodash-es/range';
import union from 'lodash-es/union';
import type { Bill, BillReminder, Reminder, ReminderSchedule } from '../types/reminder';
import { getDayRange, toInstant, toLocalDate, toLocalTimestamp } from './localTime';
import { addPeriods, countPeriods, type Period } from './recurrence';

/** Days before its due date from which the Wallet overview lists a bill. */
export const BILL_NOTICE_DAYS = 7;

export type BillTerm = Pick<Bill, 'startDate' | 'carriedDates'>;

interface BillSchedule extends ReminderSchedule {
  bill: BillTerm;
}

export interface DateMove {
  fromDate: string;
  toDate: string;
}

interface RescheduledBill extends BillTerm {
  /** Payments and skips that follow their occurrence to another date. */
  moves: DateMove[];
}

export function hasBill(reminder: Reminder): reminder is BillReminder {
  return reminder.bill !== null;
}

/** Returns the local timestamp of the start of `date`. An ISO date without a time parses as UTC. */
export function parseLocalDate(date: string): number {
  return Date.parse(date);
}

function getAnchorDay({ fireAt, utcOffsetMinutes }: ReminderSchedule): number {
  return getDayRange(toLocalTimestamp(fireAt, utcOffsetMinutes)).start;
}

function getAnchorDate({ fireAt, utcOffsetMinutes }: ReminderSchedule): string {
  return toLocalDate(fireAt, utcOffsetMinutes);
}

/** The anchor has index 0, and a negative index continues the series backwards. */
function getDateAtIndex(schedule: ReminderSchedule, period: Period, index: number): string {
  return toLocalDate(addPeriods(getAnchorDay(schedule), period, index), 0);
}

function getNearestIndex(schedule: ReminderSchedule, period: Period, date: string): number {
  return Math.round(countPeriods(getAnchorDay(schedule), period, parseLocalDate(date)));
}

/** Returns the date of the latest occurrence at or before `time`, or of a one-time bill's only one. */
export function getDueDateAt(schedule: ReminderSchedule, time: number): string {
  const { fireAt, utcOffsetMinutes, repeat } = schedule;
  if (repeat === 'none') {
    return getAnchorDate(schedule);
  }
  const index = getNearestIndex(schedule, repeat, toLocalDate(time));
  const localOccurrence = addPeriods(toLocalTimestamp(fireAt, utcOffsetMinutes), repeat, index);
  return getDateAtIndex(schedule, repeat, toInstant(localOccurrence) <= time ? index : index - 1);
}

function getFirstDueIndex(schedule: BillSchedule, period: Period): number {
  const { startDate } = schedule.bill;
  const index = getNearestIndex(schedule, period, startDate);
  return Math.max(0, getDateAtIndex(schedule, period, index) < startDate ? index + 1 : index);
}

function listSeriesDays(schedule: BillSchedule, lastDate: string): number[] {
  const { repeat } = schedule;
  const anchorDay = getAnchorDay(schedule);
  if (repeat === 'none') {
    return [anchorDay];
  }
  const endIndex = getNearestIndex(schedule, repeat, lastDate) + 1;
  return range(getFirstDueIndex(schedule, repeat), endIndex, 1).map(index =>
    addPeriods(anchorDay, repeat, index),
  );
}

/** Returns the due dates up to and including `lastDate`, other than `excludedDates`, in order. */
export function listDueDates(
  schedule: BillSchedule,
  lastDate: string,
  excludedDates: string[] = [],
): string[] {
  // Formatting a date costs much more than parsing one, so only the result is formatted.
  const excludedDays = new Set(excludedDates.map(parseLocalDate));
  const dates = [
    ...schedule.bill.carriedDates.map(parseLocalDate),
    ...listSeriesDays(schedule, lastDate),
  ]
    .filter(day => !excludedDays.has(day))
    .map(day => toLocalDate(day, 0));
  return [...new Set(dates)].filter(date => date <= lastDate).sort();
}

/** Returns a term that starts at `startDate` and also includes each of `retainedDates`. */
function createTerm(
  schedule: ReminderSchedule,
  startDate: string,
  retainedDates: string[],
): BillTerm {
  const bill = { startDate, carriedDates: [] };
  const seriesDates = listDueDates({ ...schedule, bill }, max(retainedDates) ?? startDate);
  return { startDate, carriedDates: difference(retainedDates, seriesDates) };
}

/** Moves every occurrence, with its payment or skip, to the nearest date of the new series. */
function shiftSeries(
  previous: BillSchedule,
  next: ReminderSchedule,
  period: Period,
  retainedDates: string[],
): RescheduledBill {
  const indexOffset = getNearestIndex(next, period, getAnchorDate(previous));

  function shiftDate(date: string): string {
    const index = getNearestIndex(previous, period, date);
    const hasCounterpart =
      getDateAtIndex(previous, period, index) === date && index + indexOffset >= 0;
    return hasCounterpart ? getDateAtIndex(next, period, index + indexOffset) : date;
  }

  const startDate = getDateAtIndex(next, period, getFirstDueIndex(previous, period) + indexOffset);
  return {
    ...createTerm(next, startDate, retainedDates.map(shiftDate)),
    moves: retainedDates.map(date => ({ fromDate: date, toDate: shiftDate(date) })),
  };
}

/** Applies an edit so that a settled occurrence stays settled and an overdue one stays due. */
export function rescheduleBill(
  previous: BillSchedule,
  next: ReminderSchedule,
  settledDates: string[],
  now: number,
): RescheduledBill {
  const { startDate, carriedDates } = previous.bill;
  const anchorMove = { fromDate: getAnchorDate(previous), toDate: getAnchorDate(next) };
  const isSameRepeat = previous.repeat === next.repeat;
  if (isSameRepeat && anchorMove.fromDate === anchorMove.toDate) {
    return { startDate, carriedDates, moves: [] };
  }

  const today = toLocalDate(now);
  const retainedDates = union(settledDates, difference(listDueDates(previous, today), [today]));
  if (!isSameRepeat || retainedDates.length === 0) {
    return { ...createTerm(next, today, retainedDates), moves: [] };
  }
  if (next.repeat === 'none') {
    // A new date on an elapsed one-time bill is a new occurrence, which its old payment does not settle.
    return { startDate, carriedDates, moves: previous.fireAt > now ? [anchorMove] : [] };
  }
  return shiftSeries(previous, next, next.repeat, retainedDates);
}
