/** These functions must run inside `enqueueSchedulerTask`. */
import difference from 'lodash-es/difference';
import union from 'lodash-es/union';
import type { Adapters } from '../../adapters/Adapters';
import {
  findReminder,
  listEnabledReminders,
  updateReminder,
} from '../../database/repositories/reminders';
import { getNotifiedDueDate, isSettledAt } from '../../domain/notifyTimes';
import {
  MAX_TRIGGER_COUNT,
  parseTriggerId,
  planTriggers,
  type PlannedTrigger,
} from '../../domain/triggerPlan';
import { buildNotificationContent, configureNotifications } from './notificationContent';
import { TEST_NOTIFICATION_ID } from './testNotification';

/** Cancels every trigger of a reminder, its snooze and its displayed notifications. */
export async function cancelReminderNotifications(
  { notifications }: Adapters,
  reminderId: string,
): Promise<void> {
  const notificationIds = union(
    await notifications.listTriggerIds(),
    await notifications.listDisplayedIds(),
  );
  for (const notificationId of notificationIds) {
    if (parseTriggerId(notificationId).reminderId === reminderId) {
      await notifications.cancel(notificationId);
    }
  }
}

/** Removes each displayed notification whose bill has since been paid or skipped. */
export async function dismissSettledNotifications({
  clock,
  database,
  notifications,
}: Adapters): Promise<void> {
  const now = clock.getCurrentTime();
  for (const notificationId of await notifications.listDisplayedIds()) {
    const { reminderId, fireAt } = parseTriggerId(notificationId);
    const reminder = await findReminder(database, reminderId);
    if (reminder?.settledDates.includes(getNotifiedDueDate(reminder, fireAt, now))) {
      await notifications.cancel(notificationId);
    }
  }
}

/** Returns the triggers that the scheduler rejected. One failure does not stop the others. */
async function scheduleTriggers(
  adapters: Adapters,
  triggers: PlannedTrigger[],
): Promise<PlannedTrigger[]> {
  if (triggers.length === 0) {
    return [];
  }
  const context = await configureNotifications(adapters);
  const failedTriggers = [];
  for (const trigger of triggers) {
    const { title, ...details } = buildNotificationContent(trigger.reminder, context);
    try {
      await adapters.notifications.schedule(
        trigger.id,
        title,
        trigger.fireAt,
        trigger.repeat,
        details,
      );
    } catch (error) {
      adapters.logger.logError(error);
      failedTriggers.push(trigger);
    }
  }
  return failedTriggers;
}

/**
 * Makes the scheduler hold exactly the planned triggers, and returns those that it rejected.
 * A trigger that the scheduler already lists is created again only when `isStale` says so.
 */
export async function syncTriggers(
  adapters: Adapters,
  isStale: (trigger: PlannedTrigger) => boolean,
): Promise<PlannedTrigger[]> {
  const { clock, database, notifications } = adapters;
  const listedIds = await notifications.listTriggerIds();
  const displayedIds = await notifications.listDisplayedIds();
  const now = clock.getCurrentTime();
  const pendingSince = now - notifications.maxDeliveryDelayMs;
  const reminders = await listEnabledReminders(database, pendingSince);

  function isPendingDelivery(triggerId: string): boolean {
    const { reminderId, fireAt } = parseTriggerId(triggerId);
    const isRecentlyDue = fireAt > pendingSince && fireAt <= now;
    return (
      isRecentlyDue &&
      !displayedIds.includes(triggerId) &&
      reminders.some(reminder => reminder.id === reminderId && !isSettledAt(reminder, fireAt))
    );
  }

  const retainedIds = listedIds.filter(id => id === TEST_NOTIFICATION_ID || isPendingDelivery(id));
  const plan = planTriggers(reminders, now, Math.max(0, MAX_TRIGGER_COUNT - retainedIds.length));
  const plannedIds = plan.map(trigger => trigger.id);
  for (const orphanId of difference(listedIds, retainedIds, plannedIds)) {
    await notifications.cancelTrigger(orphanId);
  }

  const failedTriggers = await scheduleTriggers(
    adapters,
    plan.filter(trigger => isStale(trigger) || !listedIds.includes(trigger.id)),
  );
  const heldTriggers = difference(plan, failedTriggers);
  for (const reminder of reminders) {
    const notificationId = heldTriggers.find(trigger => trigger.reminder === reminder)?.id ?? null;
    if (notificationId !== reminder.notificationId) {
      await updateReminder(database, reminder.id, { notificationId });
    }
  }
  return failedTriggers;
}
