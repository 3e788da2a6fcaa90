/** Only the native module is replaced, so every argument passes through Notifee's own validators. */
const LABELS = { channelName: 'Reminders', snooze: 'Snooze', done: 'Done', pay: 'Mark as paid' };
const FIRE_AT = Date.parse('2100-01-01T09:00');
const EVENT_NAME = 'app.notifee.notification-event';

const { AlarmType, RepeatFrequency } = require('@notifee/react-native/dist/types/Trigger');
const { AuthorizationStatus, EventType } = require('@notifee/react-native/dist/types/Notification');
const {
  AndroidImportance,
  AndroidNotificationSetting,
} = require('@notifee/react-native/dist/types/NotificationAndroid');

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
async function loadScheduler(platform, settings = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const nativeModule = createNativeModule(settings);
  const headlessTasks = new Map();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const scheduler = require('./notifications').createNativeNotifications();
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

function createPressEvent(actionId) {
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  return { type, detail: { notification: { id: 'rent@1' }, pressAction: { id: actionId } } };
}

async function subscribeListener(scheduler) {
  const listener = jest.fn();
  scheduler.subscribe(listener);
  await new Promise(setImmediate);
  return listener;
}

describe.each([
  ['android', 'ENABLED'],
  ['android', 'DISABLED'],
  ['ios', 'NOT_SUPPORTED'],
])('on %s with exact alarms %s', (platform, alarmSetting) => {
  const settings = { alarm: AndroidNotificationSetting[alarmSetting] };

  test.each([
    ['none', { category: 'test' }, RepeatFrequency.NONE],
    ['daily', { category: 'reminder' }, RepeatFrequency.DAILY],
    ['weekly', { category: 'bill', body: 'Rp1,500,000' }, RepeatFrequency.WEEKLY],
  ])('passes the validators with repeat %s and %j', async (repeat, details, repeatFrequency) => {
    const { scheduleTrigger } = await loadScheduler(platform, settings);

    const { trigger } = await scheduleTrigger({ repeat, ...details });

    expect(trigger).toMatchObject({ timestamp: FIRE_AT, repeatFrequency });
  });

  test('rejects a past time', async () => {
    const { scheduler } = await loadScheduler(platform, settings);

    await expect(
      scheduler.schedule('rent@1', 'Rent', 1, 'daily', { category: 'reminder' }),
    ).rejects.toThrow('must be in the future');
  });
});

test.each([
  ['ENABLED', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['NOT_SUPPORTED', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['DISABLED', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('selects the alarm type for exact-alarm access %s', async (alarmSetting, expectedType) => {
  const { scheduleTrigger } = await loadScheduler('android', {
    alarm: AndroidNotificationSetting[alarmSetting],
  });

  expect((await scheduleTrigger()).trigger.alarmManager).toEqual({ type: expectedType });
});

test.each([
  ['android', 'Tom &amp; Jerry &lt;3&gt;'],
  ['ios', 'Tom & Jerry <3>'],
])('sends a title with HTML characters on %s as %s', async (platform, expectedTitle) => {
  const { scheduleTrigger } = await loadScheduler(platform);

  expect((await scheduleTrigger({ title: 'Tom & Jerry <3>' })).notification.title).toBe(
    expectedTitle,
  );
});

test('posts to an audible channel of high importance', async () => {
  const { nativeModule, scheduleTrigger } = await loadScheduler('android');

  const { notification } = await scheduleTrigger();

  expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
    id: notification.android.channelId,
    sound: 'default',
    importance: AndroidImportance.HIGH,
  });
});

test('opens the Android app only for a press and for "Mark as paid"', async () => {
  const { scheduleTrigger } = await loadScheduler('android');

  const { android } = (await scheduleTrigger({ category: 'bill' })).notification;

  const pressActions = [android, ...android.actions].map(({ pressAction }) => [
    pressAction.id,
    pressAction.launchActivity,
  ]);
  expect(pressActions).toEqual([
    ['default', 'default'],
    ['pay', 'default'],
    ['snooze', undefined],
    ['done', undefined],
  ]);
});

test('registers the iOS category that a notification names', async () => {
  const { nativeModule, scheduleTrigger } = await loadScheduler('ios');

  const { ios } = (await scheduleTrigger()).notification;

  const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
  expect(categories.find(({ id }) => id === ios.categoryId).actions).toEqual([
    { id: 'snooze', title: 'Snooze', foreground: true },
    { id: 'done', title: 'Done', foreground: true },
  ]);
});

test('plays the default sound on iOS', async () => {
  const { scheduleTrigger } = await loadScheduler('ios');

  expect((await scheduleTrigger()).notification.ios.sound).toBe('default');
});

test.each([
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the authorization %s as %s', async (status, expected) => {
  const { scheduler } = await loadScheduler('ios', {
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await scheduler.requestPermission()).toBe(expected);
});

test.each([
  [
    'android',
    {
      isChannelBlocked: true,
      hasExactAlarms: false,
      isBatteryRestricted: true,
      hasPowerManager: true,
    },
  ],
  [
    'ios',
    {
      isChannelBlocked: false,
      hasExactAlarms: null,
      isBatteryRestricted: null,
      hasPowerManager: false,
    },
  ],
])('reports the restrictions that %s has', async (platform, expected) => {
  const { scheduler } = await loadScheduler(platform, {
    alarm: AndroidNotificationSetting.DISABLED,
  });

  expect(await scheduler.getStatus()).toEqual({ permission: 'granted', ...expected });
});

test('opens the settings of the reminder channel', async () => {
  const { scheduler, nativeModule } = await loadScheduler('android');

  await scheduler.openSettings('channel');

  expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith('reminders');
});

describe('events', () => {
  test('reports once a press that arrives from all three sources', async () => {
    const { scheduler, nativeModule, emitForegroundEvent, runHeadlessTask } =
      await loadScheduler('android');
    const event = createPressEvent('default');
    scheduler.setBackgroundHandler(jest.fn());
    nativeModule.getInitialNotification.mockResolvedValue(event.detail);

    await runHeadlessTask(event);
    const listener = await subscribeListener(scheduler);
    emitForegroundEvent(event);

    expect(listener.mock.calls).toEqual([[{ type: 'press', notificationId: 'rent@1' }]]);
  });

  test('reports the action that launched the app', async () => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    nativeModule.getInitialNotification.mockResolvedValue(createPressEvent('pay').detail);

    expect(await subscribeListener(scheduler)).toHaveBeenCalledWith({
      type: 'pay',
      notificationId: 'rent@1',
    });
  });

  test('ignores the old launch intent of a restored activity, which has no pressAction', async () => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification: { id: 'rent@1' } });

    expect(await subscribeListener(scheduler)).not.toHaveBeenCalled();
  });

  test('ignores a Snooze that Android keeps as the initial notification', async () => {
    const { scheduler, nativeModule } = await loadScheduler('android');
    nativeModule.getInitialNotification.mockResolvedValue(createPressEvent('snooze').detail);

    expect(await subscribeListener(scheduler)).not.toHaveBeenCalled();
  });

  test('buffers a foreground event until the app subscribes', async () => {
    const { scheduler, emitForegroundEvent } = await loadScheduler('ios');

    emitForegroundEvent(createPressEvent('snooze'));

    expect(await subscribeListener(scheduler)).toHaveBeenCalledWith({
      type: 'snooze',
      notificationId: 'rent@1',
    });
  });

  test.each([
    ['snooze', createPressEvent('snooze')],
    ['delivered', { type: EventType.DELIVERED, detail: { notification: { id: 'rent@1' } } }],
  ])('passes a headless %s event to the background handler', async (type, event) => {
    const { scheduler, runHeadlessTask } = await loadScheduler('android');
    const handler = jest.fn();
    scheduler.setBackgroundHandler(handler);

    await runHeadlessTask(event);

    expect(handler).toHaveBeenCalledWith({ type, notificationId: 'rent@1' });
  });

  test('ignores the event that creating a trigger emits', async () => {
    const { scheduler, runHeadlessTask } = await loadScheduler('android');
    const handler = jest.fn();
    scheduler.setBackgroundHandler(handler);

    await runHeadlessTask({
      type: EventType.TRIGGER_NOTIFICATION_CREATED,
      detail: { notification: { id: 'rent@1' } },
    });

    expect(handler).not.toHaveBeenCalled();
  });
});
