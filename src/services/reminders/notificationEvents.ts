import type { Adapters } from '../../adapters/Adapters';
import type { NotificationEvent } from '../../adapters/notifications';
import { findNote } from '../../database/repositories/notes';
import { findReminder, updateReminder } from '../../database/repositories/reminders';
import { hasBill } from '../../domain/bills';
import { MINUTE_MS } from '../../domain/localTime';
import { getNotifiedDueDate } from '../../domain/notifyTimes';
import { parseTriggerId } from '../../domain/triggerPlan';
import type { PayableBill } from '../../types/reminder';
import { prepareDatabase } from '../startup';
import { toPayableBill } from './bills';
import { SNOOZE_MINUTES } from './notificationContent';
import { reconcileReminders } from './reconcileReminders';
import { enqueueSchedulerTask } from './schedulerQueue';

type NotificationTarget =
  | { kind: 'note'; noteId: string }
  | { kind: 'reminder'; reminderId: string }
  | { kind: 'bill'; bill: PayableBill }
  | { kind: 'settledBill' };

/** Leaves only the delivered notification of its reminder on display. */
async function handleDelivery({ notifications }: Adapters, notificationId: string): Promise<void> {
  const { reminderId, fireAt } = parseTriggerId(notificationId);
  // Android repeats by a fixed interval, which drifts at a daylight-saving change. Reconciliation replaces the trigger.
  await notifications.cancelTrigger(notificationId);
  for (const displayedId of await notifications.listDisplayedIds()) {
    const displayed = parseTriggerId(displayedId);
    if (displayed.reminderId === reminderId && displayed.fireAt < fireAt) {
      await notifications.cancel(displayedId);
    }
  }
}

async function handleResponse(
  { clock, database, notifications }: Adapters,
  { type, notificationId }: NotificationEvent,
): Promise<void> {
  const reminder = await findReminder(database, parseTriggerId(notificationId).reminderId);
  if (type === 'snooze' && reminder !== null && reminder.state !== 'disabled') {
    const snoozedUntil = clock.getCurrentTime() + SNOOZE_MINUTES * MINUTE_MS;
    await updateReminder(database, reminder.id, { snoozedUntil });
  }
  await notifications.cancel(notificationId);
}

/** Applies a delivery, a press or an action to the stored reminder and the scheduler. */
export async function handleNotificationEvent(
  adapters: Adapters,
  event: NotificationEvent,
): Promise<void> {
  await enqueueSchedulerTask(adapters, () =>
    event.type === 'delivered'
      ? handleDelivery(adapters, event.notificationId)
      : handleResponse(adapters, event),
  ).catch(adapters.logger.logError);
  await reconcileReminders(adapters);
}

/** Handles an event while no React tree may exist, as in Android's headless task. */
export async function handleBackgroundEvent(
  adapters: Adapters,
  event: NotificationEvent,
): Promise<void> {
  try {
    await prepareDatabase(adapters);
    await handleNotificationEvent(adapters, event);
  } catch (error) {
    adapters.logger.logError(error);
  }
}

/** Returns what a press or "Mark as paid" opens, or null when the reminder no longer exists. */
export async function findNotificationTarget(
  { clock, database }: Adapters,
  { type, notificationId }: NotificationEvent,
): Promise<NotificationTarget | null> {
  const { reminderId, fireAt } = parseTriggerId(notificationId);
  const reminder = await findReminder(database, reminderId);
  if (reminder === null) {
    return null;
  }
  if (type === 'pay' && hasBill(reminder)) {
    const dueDate = getNotifiedDueDate(reminder, fireAt, clock.getCurrentTime());
    return reminder.settledDates.includes(dueDate)
      ? { kind: 'settledBill' }
      : { kind: 'bill', bill: toPayableBill(reminder, dueDate) };
  }
  const note = reminder.noteId === null ? null : await findNote(database, reminder.noteId);
  return note?.deletedAt === null
    ? { kind: 'note', noteId: note.id }
    : { kind: 'reminder', reminderId };
}
