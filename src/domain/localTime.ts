/**
 * A local timestamp is an instant plus a UTC offset: its UTC fields are the date and time that the
 * user saw. Ranges and groups use it, so a record stays on its day when the time zone changes.
 */
import type { LocalRange } from '../types/transaction';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the UTC offset of the device's time zone at `instant`, positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: number): number {
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

export function toLocalTimestamp(
  instant: number,
  utcOffsetMinutes: number = getUtcOffsetMinutes(instant),
): number {
  return instant + utcOffsetMinutes * MINUTE_MS;
}

/** Returns the instant at which the device's time zone shows `localTimestamp`. */
export function toInstant(localTimestamp: number): number {
  const fields = new Date(localTimestamp);
  return new Date(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    fields.getUTCSeconds(),
    fields.getUTCMilliseconds(),
  ).getTime();
}

/** Returns the local date of `instant` as YYYY-MM-DD. */
export function toLocalDate(instant: number, utcOffsetMinutes?: number): string {
  return new Date(toLocalTimestamp(instant, utcOffsetMinutes)).toISOString().slice(0, 10);
}

export function truncateToMinute(timestamp: number): number {
  return Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

export function getDayRange(localTimestamp: number): LocalRange {
  const start = Math.floor(localTimestamp / DAY_MS) * DAY_MS;
  return { start, end: start + DAY_MS };
}
