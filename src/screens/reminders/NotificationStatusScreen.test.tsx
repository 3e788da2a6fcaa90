import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { pressButton, renderApp, suspendApp } from '../../../test/renderApp';

async function renderStatusPage(status = {}) {
  const adapters = await createSeededAdapters();
  Object.assign(adapters.notifications.status, status);
  await renderApp(adapters);
  await pressButton('Settings');
  await pressButton(/^Notifications/);
  return adapters;
}

test.each([
  [{ hasExactAlarms: false }, /^Alarms & reminders.*Not allowed$/, 'exactAlarms'],
  [{ isBatteryRestricted: true }, /^Battery use.*Limited$/, 'battery'],
  [{ hasPowerManager: true }, /^Auto-start/, 'powerManager'],
])('shows %j in a row that opens its setting', async (status, rowLabel, setting) => {
  const { notifications } = await renderStatusPage(status);

  await pressButton(rowLabel);

  expect(notifications.openedSettings).toEqual([setting]);
});

test('omits the settings that the platform does not have', async () => {
  await renderStatusPage({ hasExactAlarms: null, isBatteryRestricted: null });

  expect(screen.getByText('Show notifications')).toBeOnTheScreen();
  expect(screen.queryByText(/Alarms|Battery|Auto-start/)).not.toBeOnTheScreen();
});

test('delivers a test notification, also across a reconciliation', async () => {
  const adapters = await renderStatusPage();

  await pressButton('Send a test notification');
  await suspendApp(adapters, 1000);
  await suspendApp(adapters, 4000);

  expect(adapters.notifications.deliveries).toMatchObject([{ title: 'Notifications are working' }]);
});
