import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { Reminder, TriggerRepeat } from '../types/reminder';
import { toInstant, toLocalTimestamp } from './localTime';
import { countEarlySettlements, getActiveSnooze, listUnsettledOccurrences } from './notifyTimes';
import { addPeriods } from './recurrence';

/** Notifee's limit on Android. iOS allows 64. */
export const MAX_TRIGGER_COUNT = 50;

/** Occurrences scheduled ahead for a repeat that the system cannot continue on its own. */
const LOOKAHEAD_COUNT = 12;

export interface PlannedTrigger {
  id: string;
  reminder: Reminder;
  fireAt: number;
  repeat: TriggerRepeat;
}

/** The time is part of the id, so that scheduling the next occurrence never replaces a pending one. */
export function formatTriggerId(reminderId: string, fireAt: number): string {
  return `${reminderId}@${fireAt}`;
}

export function parseTriggerId(triggerId: string): { reminderId: string; fireAt: number } {
  const separatorIndex = triggerId.lastIndexOf('@');
  return {
    reminderId: triggerId.slice(0, separatorIndex),
    fireAt: Number(triggerId.slice(separatorIndex + 1)),
  };
}

function createTrigger(
  reminder: Reminder,
  fireAt: number,
  repeat: TriggerRepeat = 'none',
): PlannedTrigger {
  return { id: formatTriggerId(reminder.id, fireAt), reminder, fireAt, repeat };
}

function getTriggerRepeat(reminder: Reminder, now: number): TriggerRepeat {
  const { fireAt, utcOffsetMinutes, repeat } = reminder;
  // A repeating trigger cannot omit an occurrence that was paid early.
  if ((repeat !== 'daily' && repeat !== 'weekly') || countEarlySettlements(reminder, now) > 0) {
    return 'none';
  }
  // iOS ignores the start date of a repeating trigger, and would fire before a distant anchor.
  const localAnchor = toLocalTimestamp(fireAt, utcOffsetMinutes);
  return toInstant(addPeriods(localAnchor, repeat, -1)) <= now ? repeat : 'none';
}

/** `next` is the first occurrence and the snooze, and `later` the occurrences after the first. */
function listReminderTriggers(
  reminder: Reminder,
  now: number,
): { next: PlannedTrigger[]; later: PlannedTrigger[] } {
  const repeat = getTriggerRepeat(reminder, now);
  const maxCount = repeat === 'none' ? LOOKAHEAD_COUNT : 1;
  const triggers = listUnsettledOccurrences(reminder, now, maxCount).map(fireAt =>
    createTrigger(reminder, fireAt, repeat),
  );
  const snoozedUntil = getActiveSnooze(reminder, now);
  const snoozeTriggers = snoozedUntil === null ? [] : [createTrigger(reminder, snoozedUntil)];
  return { next: [...triggers.slice(0, 1), ...snoozeTriggers], later: triggers.slice(1) };
}

/** Returns the triggers to hold: every next occurrence, soonest first, and then the later ones. */
export function planTriggers(
  enabledReminders: Reminder[],
  now: number,
  maxCount: number,
): PlannedTrigger[] {
  const triggersByReminder = enabledReminders.map(reminder => listReminderTriggers(reminder, now));
  const nextTriggers = triggersByReminder.flatMap(({ next }) => next);
  const laterTriggers = triggersByReminder.flatMap(({ later }) => later);
  const triggers = [...sortBy(nextTriggers, 'fireAt'), ...sortBy(laterTriggers, 'fireAt')];
  return uniqBy(triggers, 'id').slice(0, maxCount);
}
