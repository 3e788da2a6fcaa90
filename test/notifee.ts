/** Only the native module is replaced, so every argument passes through Notifee's own validators. */
import { AuthorizationStatus } from '@notifee/react-native/dist/types/Notification';
import { AndroidNotificationSetting } from '@notifee/react-native/dist/types/NotificationAndroid';

const LABELS = { channelName: 'Reminders', snooze: 'Snooze', done: 'Done', pay: 'Mark as paid' };
export const FIRE_AT = Date.parse('2100-01-01T09:00');
const EVENT_NAME = 'app.notifee.notification-event';

function createNativeModule({
  alarm = AndroidNotificationSetting.ENABLED,
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
}) {
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  const results = {
    addListener: undefined,
    removeListeners: undefined,
    createChannel: undefined,
    setNotificationCategories: undefined,
    createTriggerNotification: undefined,
    openNotificationSettings: undefined,
    getNotificationSettings: settings,
    requestPermission: settings,
    getInitialNotification: null,
    isChannelBlocked: true,
    isBatteryOptimizationEnabled: true,
    getPowerManagerInfo: { activity: 'AutoStartManagementActivity' },
  };
  const methods = Object.entries(results).map(([name, result]) => [
    name,
    jest.fn(async () => result),
  ]);
  return { ANDROID_API_LEVEL: 36, ...Object.fromEntries(methods) };
}

/** Notifee reads the platform when it loads, so each test gets a new module registry. */
export async function loadScheduler(platform, settings = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const nativeModule = createNativeModule(settings);
  const headlessTasks = new Map();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const scheduler = require('../src/adapters/native/notifications').createNativeNotifications();
  await scheduler.configure(LABELS);

  async function scheduleTrigger({ title = 'Rent', repeat = 'none', ...details } = {}) {
    await scheduler.schedule('rent@1', title, FIRE_AT, repeat, {
      category: 'reminder',
      ...details,
    });
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  }

  return {
    scheduler,
    nativeModule,
    scheduleTrigger,
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    runHeadlessTask: event => headlessTasks.get(EVENT_NAME)()(event),
  };
}
