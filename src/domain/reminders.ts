import type { Reminder } from '../types/reminder';
import { getUtcOffsetMinutes } from './localTime';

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
    ...fields,
  };
}
