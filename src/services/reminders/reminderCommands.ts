import isEqual from 'lodash-es/isEqual';
import type { Adapters } from '../../adapters/Adapters';
import { insertBillSkip, listBillSkips } from '../../database/repositories/bills';
import {
  deleteReminderRow,
  findReminder,
  updateReminderState,
  upsertReminder,
} from '../../database/repositories/reminders';
import { getUtcOffsetMinutes, truncateToMinute } from '../../domain/localTime';
import { getAnchor, isElapsed } from '../../domain/recurrence';
import { buildReminder, toReminderInput } from '../../domain/reminders';
import type { PlannedTrigger } from '../../domain/triggerPlan';
import type {
  BillOccurrence,
  Reminder,
  ReminderInput,
  ReminderSchedule,
  SchedulingResult,
} from '../../types/reminder';
import { applyBillSchedule } from './bills';
import { ensurePermission } from './permission';
import { reconcileReminders } from './reconcileReminders';
import { enqueueSchedulerTask } from './schedulerQueue';
import { cancelReminderNotifications, syncTriggers } from './syncTriggers';

/** "elapsed" is a one-time reminder whose time has passed; nothing was written. */
export type EnableResult = SchedulingResult | 'elapsed';

/** "billUpdated" is an edit of an elapsed bill, which has nothing to schedule. */
export type SaveResult = EnableResult | 'billUpdated';

export interface DeletedReminder {
  reminder: Reminder;
  skips: BillOccurrence[];
}

/** Replaces the notifications of a reminder whose row has changed. Returns false on a failure. */
async function replaceNotifications(adapters: Adapters, reminderId: string): Promise<boolean> {
  const isOwnTrigger = ({ reminder }: PlannedTrigger): boolean => reminder.id === reminderId;
  try {
    await cancelReminderNotifications(adapters, reminderId);
    // On Android, Notifee resolves a cancellation before it removes the trigger from its list.
    const failedTriggers = await syncTriggers(adapters, isOwnTrigger);
    return !failedTriggers.some(isOwnTrigger);
  } catch (error) {
    adapters.logger.logError(error);
    return false;
  }
}

/** Asks for permission, calls `writeRow` with the resulting state, and schedules the reminder. */
async function writeAndSchedule(
  adapters: Adapters,
  reminder: Pick<Reminder, 'id' | 'fireAt' | 'repeat'>,
  writeRow: (state: Reminder['state'], isAwaitingPermission: boolean) => Promise<void>,
): Promise<EnableResult> {
  const { clock, database } = adapters;
  if (isElapsed(reminder, clock.getCurrentTime())) {
    return 'elapsed';
  }
  const hasPermission = await ensurePermission(adapters);

  return enqueueSchedulerTask(adapters, async () => {
    // The time can pass while the permission dialog is open.
    if (isElapsed(reminder, clock.getCurrentTime())) {
      return 'elapsed';
    }
    await writeRow(hasPermission ? 'scheduled' : 'disabled', !hasPermission);
    const isReplaced = await replaceNotifications(adapters, reminder.id);
    if (!hasPermission) {
      return 'permissionDenied';
    }
    if (isReplaced) {
      return 'scheduled';
    }
    await updateReminderState(database, reminder.id, 'disabled');
    await replaceNotifications(adapters, reminder.id);
    return 'schedulingFailed';
  });
}

/** An unchanged schedule keeps its stored offset, so that saving in another zone moves no due date. */
function resolveSchedule(
  stored: Reminder | null,
  { fireAt, repeat }: ReminderInput,
): ReminderSchedule {
  return stored?.repeat === repeat && getAnchor(stored) === fireAt
    ? { fireAt: stored.fireAt, utcOffsetMinutes: stored.utcOffsetMinutes, repeat }
    : { fireAt, utcOffsetMinutes: getUtcOffsetMinutes(fireAt), repeat };
}

function writeReminder(
  { clock, database }: Adapters,
  input: ReminderInput,
  state: Reminder['state'],
  isAwaitingPermission: boolean,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const stored = await findReminder(transaction, input.id);
    const schedule = resolveSchedule(stored, input);
    const bill = input.bill && {
      ...input.bill,
      ...(await applyBillSchedule(transaction, stored, schedule, clock.getCurrentTime())),
    };
    await upsertReminder(
      transaction,
      buildReminder({ ...input, ...schedule, state, isAwaitingPermission, bill }),
    );
  });
}

/** A one-time bill stays due after its time, so its details can change while its date does not. */
function isElapsedBillEdit(stored: Reminder, input: ReminderInput, now: number): boolean {
  const hasSameSchedule = stored.repeat === input.repeat && stored.fireAt === input.fireAt;
  const hasChanges = !isEqual(input, toReminderInput(stored));
  return stored.bill !== null && isElapsed(stored, now) && hasSameSchedule && hasChanges;
}

/** Inserts or updates by `id`, and enables the reminder. */
export async function saveReminder(adapters: Adapters, values: ReminderInput): Promise<SaveResult> {
  const input = { ...values, title: values.title.trim(), fireAt: truncateToMinute(values.fireAt) };
  const stored = await findReminder(adapters.database, input.id);

  if (stored && isElapsedBillEdit(stored, input, adapters.clock.getCurrentTime())) {
    await enqueueSchedulerTask(adapters, async () => {
      await writeReminder(adapters, input, stored.state, false);
      await replaceNotifications(adapters, input.id);
    });
    return 'billUpdated';
  }
  return writeAndSchedule(adapters, input, (state, isAwaitingPermission) =>
    writeReminder(adapters, input, state, isAwaitingPermission),
  );
}

export function enableReminder(adapters: Adapters, reminder: Reminder): Promise<EnableResult> {
  return writeAndSchedule(adapters, reminder, (state, isAwaitingPermission) =>
    updateReminderState(adapters.database, reminder.id, state, isAwaitingPermission),
  );
}

export function disableReminder(adapters: Adapters, id: string): Promise<void> {
  return enqueueSchedulerTask(adapters, async () => {
    await updateReminderState(adapters.database, id, 'disabled');
    await replaceNotifications(adapters, id);
  });
}

/** Returns what `restoreReminder` needs, or null when the reminder was already deleted. */
export function deleteReminder(adapters: Adapters, id: string): Promise<DeletedReminder | null> {
  const { database } = adapters;
  return enqueueSchedulerTask(adapters, async () => {
    const reminder = await findReminder(database, id);
    const skips = await listBillSkips(database, id);
    await deleteReminderRow(database, id);
    await replaceNotifications(adapters, id);
    return reminder && { reminder, skips };
  });
}

/** Undoes a deletion. */
export async function restoreReminder(
  adapters: Adapters,
  { reminder, skips }: DeletedReminder,
): Promise<void> {
  await adapters.database.runTransaction(async transaction => {
    await upsertReminder(transaction, reminder);
    for (const skip of skips) {
      await insertBillSkip(transaction, skip);
    }
  });
  await reconcileReminders(adapters);
}
