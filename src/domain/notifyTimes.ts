/** A reminder notifies at each occurrence and at its snooze, unless that occurrence is a settled bill. */
import type { ListedReminder, Reminder } from '../types/reminder';
import { getDueDateAt } from './bills';
import { listOccurrences } from './recurrence';

/** True when the latest occurrence at or before `time` is paid or skipped. */
export function isSettledAt(reminder: Reminder, time: number): boolean {
  const { settledDates } = reminder;
  return settledDates.length > 0 && settledDates.includes(getDueDateAt(reminder, time));
}

/** Counts the occurrences of a repeat that are settled although their time is after `now`. */
export function countEarlySettlements(reminder: Reminder, now: number): number {
  if (reminder.settledDates.length === 0) {
    return 0;
  }
  const latestDueDate = getDueDateAt(reminder, now);
  return reminder.settledDates.filter(date => date > latestDueDate).length;
}

/** Returns up to `maxCount` occurrences after `now` that still need a notification, in order. */
export function listUnsettledOccurrences(
  reminder: Reminder,
  now: number,
  maxCount: number,
): number[] {
  const earlySettlementCount = countEarlySettlements(reminder, now);
  const times = listOccurrences(reminder, now, maxCount + earlySettlementCount);
  const canBeSettled = earlySettlementCount > 0 || reminder.repeat === 'none';
  return canBeSettled
    ? times.filter(time => !isSettledAt(reminder, time)).slice(0, maxCount)
    : times;
}

export function getActiveSnooze(reminder: Reminder, now: number): number | null {
  const { snoozedUntil } = reminder;
  return snoozedUntil !== null && snoozedUntil > now && !isSettledAt(reminder, snoozedUntil)
    ? snoozedUntil
    : null;
}

/** Returns the next occurrence or snooze, whichever is first, or `fireAt` when neither remains. */
export function getNotifyTime(reminder: Reminder, now: number): number {
  const times = [
    ...listUnsettledOccurrences(reminder, now, 1),
    getActiveSnooze(reminder, now),
  ].filter(time => time !== null);
  return times.length > 0 ? Math.min(...times) : reminder.fireAt;
}

/** True for an upcoming reminder that is switched on and is not a settled one-time bill. */
export function hasNextNotification(reminder: ListedReminder): boolean {
  return reminder.state !== 'disabled' && !isSettledAt(reminder, reminder.notifyAt);
}

/** Returns the due date that the displayed notification of the trigger at `triggerTime` is about. */
export function getNotifiedDueDate(reminder: Reminder, triggerTime: number, now: number): string {
  // A repeating trigger keeps the id of its first occurrence, and displays only its latest.
  const canTriggerRepeat = reminder.repeat === 'daily' || reminder.repeat === 'weekly';
  return getDueDateAt(reminder, canTriggerRepeat ? now : triggerTime);
}
