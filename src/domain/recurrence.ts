import range from 'lodash-es/range';
import type { ReminderSchedule, Repeat } from '../types/reminder';
import { DAY_MS, toInstant, toLocalTimestamp } from './localTime';

export type Period = Exclude<Repeat, 'none'>;

const MEAN_PERIOD_DAYS: Record<Period, number> = {
  daily: 1,
  weekly: 7,
  monthly: 365.2425 / 12,
  yearly: 365.2425,
};

/** A day that the resulting month lacks becomes its last day, so always add to the anchor. */
export function addPeriods(localAnchor: number, period: Period, periodCount: number): number {
  // Each refresh of the Wallet tab calls this for every date of every bill, where moment is too slow.
  if (period === 'daily' || period === 'weekly') {
    return localAnchor + periodCount * MEAN_PERIOD_DAYS[period] * DAY_MS;
  }
  const date = new Date(localAnchor);
  const anchorDay = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + periodCount * (period === 'yearly' ? 12 : 1));
  // After an overflow into the next month, day 0 is the last day of the intended one.
  return date.getUTCDate() === anchorDay ? date.getTime() : date.setUTCDate(0);
}

/** Returns the signed, fractional number of periods from `localAnchor` to `localTimestamp`. */
export function countPeriods(localAnchor: number, period: Period, localTimestamp: number): number {
  // The mean length finds a nearby occurrence, and the actual length gives the remaining fraction.
  const index = Math.round((localTimestamp - localAnchor) / (MEAN_PERIOD_DAYS[period] * DAY_MS));
  const occurrence = addPeriods(localAnchor, period, index);
  const neighbor = addPeriods(localAnchor, period, index + (localTimestamp < occurrence ? -1 : 1));
  return index + (localTimestamp - occurrence) / Math.abs(neighbor - occurrence);
}

/** A repeat keeps the local time of `fireAt`. */
function listNextTimes(fireAt: number, repeat: Repeat, now: number, maxCount: number): number[] {
  if (repeat === 'none') {
    return fireAt > now ? [fireAt].slice(0, maxCount) : [];
  }
  const localAnchor = toLocalTimestamp(fireAt);
  const getOccurrence = (index: number): number =>
    index === 0 ? fireAt : toInstant(addPeriods(localAnchor, repeat, index));
  let index = Math.max(0, Math.floor(countPeriods(localAnchor, repeat, toLocalTimestamp(now))));
  while (getOccurrence(index) <= now) {
    index += 1;
  }
  return range(index, index + maxCount, 1).map(getOccurrence);
}

/** Returns the first occurrence after `now`. */
export function getNextOccurrence(fireAt: number, repeat: Repeat, now: number): number | null {
  return listNextTimes(fireAt, repeat, now, 1)[0] ?? null;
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
  return listNextTimes(getAnchor(schedule), schedule.repeat, now, maxCount);
}

export function isElapsed(
  { fireAt, repeat }: Pick<ReminderSchedule, 'fireAt' | 'repeat'>,
  now: number,
): boolean {
  return repeat === 'none' && fireAt <= now;
}
