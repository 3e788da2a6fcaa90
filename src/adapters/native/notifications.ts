import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'lodash-es/escape';
import { Linking, Platform } from 'react-native';
import { lightColors } from '../../theme/colors';
import {
  CATEGORY_ACTIONS,
  type NotificationDetails,
  type NotificationLabels,
  type NotificationScheduler,
  type NotificationStatus,
  type SystemSetting,
} from '../notifications';
import { createNotificationEvents, DEFAULT_ACTION_ID } from './notificationEvents';
import { HOUR_MS } from '../../domain/localTime';

/** Android fixes a channel's sound and importance at creation, so changing either needs a new id. */
const CHANNEL_ID = 'reminders';
const ALERT_OPTIONS = { sound: 'default', importance: AndroidImportance.HIGH };

const REPEAT_FREQUENCIES = {
  none: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const ANDROID_SETTINGS: Record<SystemSetting, () => Promise<void>> = {
  permission: () => notifee.openNotificationSettings(),
  channel: () => notifee.openNotificationSettings(CHANNEL_ID),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  powerManager: () => notifee.openPowerManagerSettings(),
};

const isAndroid = Platform.OS === 'android';

/** Android parses notification text as HTML. */
function toDisplayText(text: string): string {
  return isAndroid ? escapeHtml(text) : text;
}

function toPermission({
  authorizationStatus,
}: NotificationSettings): NotificationStatus['permission'] {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function canUseExactAlarms({ android }: NotificationSettings): boolean {
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function buildNotification(
  id: string,
  title: string,
  { body, category }: NotificationDetails,
  labels: NotificationLabels,
): Notification {
  return {
    id,
    title: toDisplayText(title),
    ...(body !== undefined && { body: toDisplayText(body) }),
    android: {
      // Android 7 has no channels, and reads the sound and importance from the notification.
      ...ALERT_OPTIONS,
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      showTimestamp: true,
      pressAction: { id: DEFAULT_ACTION_ID, launchActivity: 'default' },
      actions: CATEGORY_ACTIONS[category].map(action => ({
        title: labels[action],
        pressAction: { id: action, ...(action === 'pay' && { launchActivity: 'default' }) },
      })),
    },
    ios: { sound: 'default', categoryId: category },
  };
}

async function getStatus(): Promise<NotificationStatus> {
  const [settings, isChannelBlocked, isBatteryRestricted, powerManager] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(CHANNEL_ID),
    notifee.isBatteryOptimizationEnabled(),
    notifee.getPowerManagerInfo(),
  ]);
  return {
    permission: toPermission(settings),
    isChannelBlocked,
    hasExactAlarms: isAndroid ? canUseExactAlarms(settings) : null,
    isBatteryRestricted: isAndroid ? isBatteryRestricted : null,
    hasPowerManager: Boolean(powerManager.activity),
  };
}

export function createNativeNotifications(): NotificationScheduler {
  let currentLabels: NotificationLabels | undefined;

  return {
    ...createNotificationEvents(),
    maxDeliveryDelayMs: isAndroid ? HOUR_MS : 0,

    async configure(labels) {
      currentLabels = labels;
      await notifee.createChannel({ id: CHANNEL_ID, name: labels.channelName, ...ALERT_OPTIONS });
      await notifee.setNotificationCategories(
        Object.entries(CATEGORY_ACTIONS).map(([id, actions]) => ({
          id,
          // React Native starts with the first scene, which a background action does not create.
          actions: actions.map(action => ({ id: action, title: labels[action], foreground: true })),
        })),
      );
    },

    async schedule(id, title, fireAt, repeat, details) {
      if (currentLabels === undefined) {
        throw new Error(`schedule was called before configure: id=${id}`);
      }
      // Without exact-alarm access, an exact type sets no alarm and reports no error.
      const alarmType = canUseExactAlarms(await notifee.getNotificationSettings())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      return notifee.createTriggerNotification(
        buildNotification(id, title, details, currentLabels),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          repeatFrequency: REPEAT_FREQUENCIES[repeat],
          alarmManager: { type: alarmType },
        },
      );
    },

    cancel: notificationId => notifee.cancelNotification(notificationId),
    cancelTrigger: notificationId => notifee.cancelTriggerNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    listTriggerIds: () => notifee.getTriggerNotificationIds(),

    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },

    async requestPermission() {
      const settings = await notifee.requestPermission();
      return toPermission(settings) === 'granted' ? 'granted' : 'denied';
    },

    getStatus,
    // Notifee's settings functions do nothing on iOS.
    openSettings: setting => (isAndroid ? ANDROID_SETTINGS[setting]() : Linking.openSettings()),
  };
}
