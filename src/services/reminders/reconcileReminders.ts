import type { Adapters } from '../../adapters/Adapters';
import {
  listElapsedReminders,
  listRemindersAwaitingPermission,
  updateReminderState,
} from '../../database/repositories/reminders';
import { enqueueSchedulerTask } from './schedulerQueue';
import { dismissSettledNotifications, syncTriggers } from './syncTriggers';

async function updateStates({ clock, database, notifications }: Adapters): Promise<void> {
  const now = clock.getCurrentTime();
  // iOS reports a delivery only in the foreground, so the clock decides what has fired.
  for (const { id } of await listElapsedReminders(database, now)) {
    await updateReminderState(database, id, 'fired');
  }
  const deniedReminders = await listRemindersAwaitingPermission(database, now);
  if (deniedReminders.length > 0 && (await notifications.getStatus()).permission === 'granted') {
    for (const { id } of deniedReminders) {
      await updateReminderState(database, id, 'scheduled');
    }
  }
}

/** Brings the stored states and the scheduler in line with the clock and the settings. Idempotent. */
export function reconcileReminders(adapters: Adapters): Promise<void> {
  return enqueueSchedulerTask(adapters, async () => {
    // A failed write, as on a full disk, must not prevent lost alarms from being re-created.
    await updateStates(adapters).catch(adapters.logger.logError);
    // Any listed trigger may have lost its alarm, or may hold text in an earlier language.
    await syncTriggers(adapters, () => true);
    await dismissSettledNotifications(adapters);
  });
}

/** Also removes displayed and pending notifications, which reconciliation leaves with their old text. */
export async function resetNotifications(adapters: Adapters): Promise<void> {
  await enqueueSchedulerTask(adapters, () => adapters.notifications.cancelAll());
  await reconcileReminders(adapters);
}
