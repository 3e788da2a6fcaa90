import moment from 'moment';
import type { ReminderSchedule, Repeat } from '../types/reminder';
import { toInstant, toLocalTimestamp } from './localTime';

export type Period = Exclude<Repeat, 'none'>;

const PERIOD_UNITS = {
  daily: 'days',
  weekly: 'weeks',
  monthly: 'months',
  yearly: 'years',
} as const;

/** A day that the resulting month lacks becomes its last day, so always add to the anchor. */
export function addPeriods(localAnchor: number, period: Period, periodCount: number): number {
  return moment.utc(localAnchor).add(periodCount, PERIOD_UNITS[period]).valueOf();
}

/** Returns the signed, fractional number of periods from `localAnchor` to `localTimestamp`. */
export function countPeriods(localAnchor: number, period: Period, localTimestamp: number): number {
  return moment.utc(localTimestamp).diff(moment.utc(localAnchor), PERIOD_UNITS[period], true);
}

/** Returns the first occurrence after `now`. A repeat keeps the local time of `fireAt`. */
export function getNextOccurrence(fireAt: number, repeat: Repeat, now: number): number | null {
  if (fireAt > now) {
    return fireAt;
  }
  if (repeat === 'none') {
    return null;
  }
  const localAnchor = toLocalTimestamp(fireAt);
  const getOccurrence = (index: number): number =>
    toInstant(addPeriods(localAnchor, repeat, index));
  let index = Math.floor(countPeriods(localAnchor, repeat, toLocalTimestamp(now)));
  while (getOccurrence(index) <= now) {
    index += 1;
  }
  return getOccurrence(index);
}

/** Returns the anchor in the current zone: the same instant if one-time, else the same local time. */
export function getAnchor({ fireAt, utcOffsetMinutes, repeat }: ReminderSchedule): number {
  return repeat === 'none' ? fireAt : toInstant(toLocalTimestamp(fireAt, utcOffsetMinutes));
}

/** Returns up to `maxCount` occurrences after `now`, in order. */
export function listOccurrences(
  schedule: ReminderSchedule,
  now: number,
  maxCount: number,
): number[] {
  const occurrence =
    maxCount > 0 ? getNextOccurrence(getAnchor(schedule), schedule.repeat, now) : null;
  return occurrence === null
    ? []
    : [occurrence, ...listOccurrences(schedule, occurrence, maxCount - 1)];
}

export function isElapsed(
  { fireAt, repeat }: Pick<ReminderSchedule, 'fireAt' | 'repeat'>,
  now: number,
): boolean {
  return repeat === 'none' && fireAt <= now;
}
