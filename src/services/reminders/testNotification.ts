import type { Adapters } from '../../adapters/Adapters';
import type { SchedulingResult } from '../../types/reminder';
import { configureNotifications } from './notificationContent';
import { ensurePermission } from './permission';

export const TEST_NOTIFICATION_ID = 'test';
export const TEST_DELAY_SECONDS = 5;

/** Uses a trigger, not an immediate notification, so that it takes the same path as a reminder. */
export async function scheduleTestNotification(adapters: Adapters): Promise<SchedulingResult> {
  const { clock, logger, notifications } = adapters;
  if (!(await ensurePermission(adapters))) {
    return 'permissionDenied';
  }
  try {
    const { t } = await configureNotifications(adapters);
    await notifications.schedule(
      TEST_NOTIFICATION_ID,
      t('reminders.notification.testTitle'),
      clock.getCurrentTime() + TEST_DELAY_SECONDS * 1000,
      'none',
      { body: t('reminders.notification.testBody'), category: 'test' },
    );
    return 'scheduled';
  } catch (error) {
    logger.logError(error);
    return 'schedulingFailed';
  }
}
