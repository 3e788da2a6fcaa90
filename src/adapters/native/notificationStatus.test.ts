import { AuthorizationStatus } from '@notifee/react-native/dist/types/Notification';
import { AndroidNotificationSetting } from '@notifee/react-native/dist/types/NotificationAndroid';
import { loadScheduler } from '../../../test/notifee';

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
