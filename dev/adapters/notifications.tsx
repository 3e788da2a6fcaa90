import { CATEGORY_ACTIONS, type NotificationScheduler } from '../../src/adapters/notifications';
import { createEmitter } from '../../src/utils/createEmitter';
import { createFakeNotifications, type FakeTrigger } from '../../test/fakes/notifications';
import type { SimulatedDevice } from '../device';
import { showSystemOverlay } from '../systemOverlay';

const STORAGE_KEY = 'preview:notifications';
const TICK_INTERVAL_MS = 1000;

const PERMISSIONS = {
  'not asked': 'undetermined',
  granted: 'granted',
  denied: 'denied',
  'channel blocked': 'granted',
} as const;

/** The simulated system settings pages, with the change that "Allow" makes on each. */
const SETTINGS_PAGES = {
  permission: { title: 'Notifications', changes: { notifications: 'granted' } },
  channel: { title: 'Reminders channel', changes: { notifications: 'granted' } },
  exactAlarms: { title: 'Alarms & reminders', changes: { exactAlarms: 'granted' } },
  battery: { title: 'Unrestricted battery use', changes: { battery: 'unrestricted' } },
  powerManager: { title: 'Auto-start', changes: {} },
} as const;

/** The test fake, driven by the simulated device and saved across reloads. */
export function createPreviewNotifications(device: SimulatedDevice): NotificationScheduler {
  const ticks = createEmitter<void>();
  const fake = createFakeNotifications({
    getCurrentTime: device.getCurrentTime,
    subscribe: ticks.subscribe,
  });

  function loadTriggers(): void {
    const { labels = null, triggers = [] } = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
    fake.labels = labels;
    triggers.forEach((trigger: FakeTrigger) => fake.triggers.set(trigger.id, trigger));
  }

  function saveTriggers(): void {
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ labels: fake.labels, triggers: [...fake.triggers.values()] }),
    );
  }

  async function showBanner({ id, title, body, category }: FakeTrigger): Promise<void> {
    const actions = CATEGORY_ACTIONS[category];
    const actionLabels = actions.map(action => fake.labels![action]);
    const selectedLabel = await showSystemOverlay(
      'Notification',
      <pre>{[title, body].join('\n')}</pre>,
      ['Open', ...actionLabels, 'Swipe away'],
    );
    if (selectedLabel === 'Swipe away') {
      fake.displayed.delete(id);
    } else {
      fake.pressNotification(actions[actionLabels.indexOf(selectedLabel)] ?? 'press', id);
    }
  }

  function applyDeviceState(): void {
    const { notifications, exactAlarms, battery, scheduling } = device.getState();
    fake.isScheduleFailing = scheduling === 'fails';
    fake.status = {
      permission: PERMISSIONS[notifications],
      isChannelBlocked: notifications === 'channel blocked',
      hasExactAlarms: exactAlarms === 'granted',
      isBatteryRestricted: battery === 'restricted',
      hasPowerManager: true,
    };
    ticks.emit();
    // A repeating trigger replaces its own notification, so a clock jump shows it once.
    const deliveries = new Map(fake.deliveries.splice(0).map(trigger => [trigger.id, trigger]));
    if (deliveries.size > 0) {
      saveTriggers();
      deliveries.forEach(showBanner);
    }
  }

  loadTriggers();
  applyDeviceState();
  device.subscribe(applyDeviceState);
  setInterval(applyDeviceState, TICK_INTERVAL_MS);

  return {
    ...fake,
    maxDeliveryDelayMs: TICK_INTERVAL_MS,
    schedule: (...parameters) => fake.schedule(...parameters).finally(saveTriggers),
    cancel: notificationId => fake.cancel(notificationId).finally(saveTriggers),
    cancelTrigger: notificationId => fake.cancelTrigger(notificationId).finally(saveTriggers),
    cancelAll: () => fake.cancelAll().finally(saveTriggers),

    async requestPermission() {
      if (device.getState().notifications === 'not asked') {
        const response = await showSystemOverlay('Allow Bekal to send you notifications?', null, [
          'Allow',
          'Don’t allow',
        ]);
        device.setState({ notifications: response === 'Allow' ? 'granted' : 'denied' });
      }
      return fake.requestPermission();
    },

    async openSettings(setting) {
      const { title, changes } = SETTINGS_PAGES[setting];
      device.foregroundEvents.emit(false);
      const response = await showSystemOverlay(`System settings: ${title}`, null, [
        'Allow',
        'Return to Bekal',
      ]);
      device.setState(response === 'Allow' ? changes : {});
      device.foregroundEvents.emit(true);
    },
  };
}
