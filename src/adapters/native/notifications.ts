import type { NotificationScheduler } from '../notifications';

export function createNativeNotifications(): NotificationScheduler {
  return {};
}
