import { MINUTE_MS } from '../../src/domain/localTime';
import { addReminder } from '../reminderEditor';
import { pressButton, renderApp, suspendApp } from '../renderApp';

test.each([
  ['with a delivered event', true],
  ['with no delivered event, as on a locked iPhone', false],
])(
  'check 11: a reminder fires on time and becomes fired %s',
  async (_variant, hasDeliveredEvents) => {
    const adapters = await renderApp();
    adapters.notifications.hasDeliveredEvents = hasDeliveredEvents;
    await addReminder('Dentist', '2027-01-08T09:43');

    await suspendApp(adapters, 2 * MINUTE_MS);

    expect(adapters.notifications.deliveries).toMatchObject([
      { title: 'Dentist', fireAt: Date.parse('2027-01-08T09:43') },
    ]);
    expect(await adapters.database.execute('SELECT state FROM reminders')).toEqual([
      { state: 'fired' },
    ]);
  },
);

test('check 12: a deleted reminder does not fire', async () => {
  const adapters = await renderApp();
  await addReminder('Dentist', '2027-01-08T09:43');
  expect(adapters.notifications.triggers.size).toBe(1);

  await pressButton(/^Dentist, 09:43/);
  await pressButton('Delete reminder');
  await suspendApp(adapters, 5 * MINUTE_MS);

  expect(adapters.notifications.deliveries).toEqual([]);
});
