import type {
  NotificationDetails,
  NotificationEvent,
  NotificationLabels,
  NotificationScheduler,
  NotificationStatus,
  SystemSetting,
} from '../../src/adapters/notifications';
import type { Clock } from '../../src/adapters/system';
import { DAY_MS, HOUR_MS } from '../../src/domain/localTime';
import type { TriggerRepeat } from '../../src/types/reminder';
import { SimulatedFault } from './SimulatedFault';

/** Android repeats by a fixed interval, whatever the local time. */
const REPEAT_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

export interface FakeTrigger extends NotificationDetails {
  id: string;
  title: string;
  fireAt: number;
  repeat: TriggerRepeat;
  /** A lost alarm is still listed, and never fires. */
  isLost: boolean;
}

interface FakeNotifications extends NotificationScheduler {
  triggers: Map<string, FakeTrigger>;
  displayed: Map<string, FakeTrigger>;
  /** Every notification that was displayed, in order. */
  deliveries: FakeTrigger[];
  openedSettings: SystemSetting[];
  labels: NotificationLabels | null;
  status: NotificationStatus;
  /** The user's answer to the permission dialog. */
  permissionResponse: 'granted' | 'denied';
  isScheduleFailing: boolean;
  /** False simulates iOS outside the foreground. */
  hasDeliveredEvents: boolean;
  /** Drops every alarm, as a force-stop does. */
  loseAlarms(): void;
  /** Presses a displayed notification, by default the latest, or one of its actions. */
  pressNotification(
    type?: Exclude<NotificationEvent['type'], 'delivered'>,
    notificationId?: string,
  ): void;
}

/** An in-memory scheduler that delivers its triggers when `clock` advances. */
export function createFakeNotifications(
  clock: Clock & { subscribe(listener: () => void): unknown },
): FakeNotifications {
  const triggers = new Map<string, FakeTrigger>();
  const displayed = new Map<string, FakeTrigger>();
  const bufferedEvents: NotificationEvent[] = [];
  let currentListener: ((event: NotificationEvent) => void) | null = null;

  function findDueTrigger(): FakeTrigger | undefined {
    return [...triggers.values()]
      .sort((first, second) => first.fireAt - second.fireAt)
      .find(({ isLost, fireAt }) => !isLost && fireAt <= clock.getCurrentTime());
  }

  function deliverTrigger(trigger: FakeTrigger): void {
    const { id, fireAt, repeat } = trigger;
    if (repeat === 'none') {
      triggers.delete(id);
    } else {
      triggers.set(id, { ...trigger, fireAt: fireAt + REPEAT_INTERVALS_MS[repeat] });
    }
    if (fake.status.permission === 'granted' && !fake.status.isChannelBlocked) {
      displayed.set(id, trigger);
      fake.deliveries.push(trigger);
    }
    if (fake.hasDeliveredEvents) {
      currentListener?.({ type: 'delivered', notificationId: id });
    }
  }

  clock.subscribe(() => {
    for (let trigger = findDueTrigger(); trigger; trigger = findDueTrigger()) {
      deliverTrigger(trigger);
    }
  });

  const fake: FakeNotifications = {
    triggers,
    displayed,
    deliveries: [],
    openedSettings: [],
    labels: null,
    status: {
      permission: 'undetermined',
      isChannelBlocked: false,
      hasExactAlarms: true,
      isBatteryRestricted: false,
      hasPowerManager: false,
    },
    permissionResponse: 'granted',
    isScheduleFailing: false,
    hasDeliveredEvents: true,
    maxDeliveryDelayMs: HOUR_MS,

    async configure(labels) {
      fake.labels = labels;
    },
    async schedule(id, title, fireAt, repeat, details) {
      if (fake.isScheduleFailing) {
        throw new SimulatedFault(`Scheduling failed: id=${id}`);
      }
      if (fireAt <= clock.getCurrentTime()) {
        throw new Error(`Trigger timestamp must be in the future: fireAt=${fireAt}`);
      }
      triggers.set(id, { id, title, fireAt, repeat, ...details, isLost: false });
      return id;
    },
    async cancel(notificationId) {
      triggers.delete(notificationId);
      displayed.delete(notificationId);
    },
    async cancelTrigger(notificationId) {
      triggers.delete(notificationId);
    },
    async cancelAll() {
      triggers.clear();
      displayed.clear();
    },
    listTriggerIds: async () => [...triggers.keys()],
    listDisplayedIds: async () => [...displayed.keys()],
    async requestPermission() {
      if (fake.status.permission === 'undetermined') {
        fake.status.permission = fake.permissionResponse;
      }
      return fake.status.permission;
    },
    getStatus: async () => ({ ...fake.status }),
    async openSettings(setting) {
      fake.openedSettings.push(setting);
    },
    subscribe(listener) {
      currentListener = listener;
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => {
        currentListener = null;
      };
    },
    // There is no headless task here: a test calls the background handler itself.
    setBackgroundHandler() {},

    loseAlarms() {
      triggers.forEach(trigger => triggers.set(trigger.id, { ...trigger, isLost: true }));
    },
    pressNotification(type = 'press', notificationId = [...displayed.keys()].at(-1)) {
      if (notificationId === undefined) {
        throw new Error(`No notification is displayed: type=${type}`);
      }
      // An action leaves the notification displayed, so that a test sees whether the app cancels it.
      if (type === 'press') {
        displayed.delete(notificationId);
      }
      if (currentListener) {
        currentListener({ type, notificationId });
      } else {
        bufferedEvents.push({ type, notificationId });
      }
    },
  };
  return fake;
}
