import {
  AndroidImportance,
  AndroidNotificationSetting,
} from '@notifee/react-native/dist/types/NotificationAndroid';
import { AlarmType, RepeatFrequency } from '@notifee/react-native/dist/types/Trigger';
import { FIRE_AT, loadScheduler } from '../../../test/notifee';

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
