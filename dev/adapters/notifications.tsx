import type { NotificationScheduler } from '../../src/adapters/notifications';
import type { SimulatedDevice } from '../device';

export function createPreviewNotifications(_device: SimulatedDevice): NotificationScheduler {
  return {};
}
