import pick from 'lodash-es/pick';
import type { Reminder, ReminderInput } from '../types/reminder';
import {
  DAY_MS,
  getDayRange,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalTimestamp,
  truncateToMinute,
} from './localTime';
import { getAnchor } from './recurrence';

const EVENING_HOUR = 20;
const MORNING_HOUR = 8;

/** Leaves time to fill in the form before the default time passes. */
const MIN_DEFAULT_LEAD_MS = 15 * MINUTE_MS;

interface QuickTime {
  key: 'inOneHour' | 'tonight' | 'tomorrowMorning';
  fireAt: number;
}

/** Completes a reminder; by default it is one-time, enabled and in the current time zone. */
export function buildReminder(
  fields: Pick<Reminder, 'id' | 'title' | 'fireAt'> & Partial<Reminder>,
): Reminder {
  return {
    utcOffsetMinutes: getUtcOffsetMinutes(fields.fireAt),
    repeat: 'none',
    state: 'scheduled',
    isAwaitingPermission: false,
    snoozedUntil: null,
    noteId: null,
    notificationId: null,
    bill: null,
    settledDates: [],
    ...fields,
  };
}

/** Returns what the editor submits for `reminder` when nothing is changed. */
export function toReminderInput(reminder: Reminder): ReminderInput {
  return {
    ...pick(reminder, 'id', 'title', 'repeat', 'noteId'),
    fireAt: getAnchor(reminder),
    bill: reminder.bill && pick(reminder.bill, 'amount', 'categoryId', 'walletId'),
  };
}

/** Returns the next whole local hour. */
export function getDefaultFireTime(now: number): number {
  return toInstant(Math.ceil(toLocalTimestamp(now + MIN_DEFAULT_LEAD_MS) / HOUR_MS) * HOUR_MS);
}

/** Returns the quick times that are still ahead. */
export function listQuickTimes(now: number): QuickTime[] {
  const today = getDayRange(toLocalTimestamp(now)).start;
  const quickTimes: QuickTime[] = [
    { key: 'inOneHour', fireAt: truncateToMinute(now) + HOUR_MS },
    { key: 'tonight', fireAt: toInstant(today + EVENING_HOUR * HOUR_MS) },
    { key: 'tomorrowMorning', fireAt: toInstant(today + DAY_MS + MORNING_HOUR * HOUR_MS) },
  ];
  return quickTimes.filter(({ fireAt }) => fireAt > now);
}
