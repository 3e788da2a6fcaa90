import { createSeededAdapters } from '../../../test/factories';
import {
  createBillReminder,
  createReminder,
  listTriggerTimes,
  setLocalTime,
} from '../../../test/reminderFactories';
import { deleteReminderRow, findReminder } from '../../database/repositories/reminders';
import { updateSettings } from '../../database/repositories/settings';
import { DAY_MS } from '../../domain/localTime';
import { handleBackgroundEvent } from './notificationEvents';
import { reconcileReminders } from './reconcileReminders';

const TEN_O_CLOCK = Date.parse('2027-01-08T10:00');

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

afterEach(() => setTimeZone('Asia/Jakarta'));

const getFirstTrigger = () => [...adapters.notifications.triggers.values()][0];
const listDeliveryTimes = () =>
  adapters.notifications.deliveries.map(({ fireAt }) => new Date(fireAt));

function emitBackgroundEvent(type) {
  return handleBackgroundEvent(adapters, {
    type,
    notificationId: adapters.notifications.deliveries.at(-1).id,
  });
}

test('re-creates an alarm that the system dropped but still lists', async () => {
  await createReminder(adapters, { fireAt: TEN_O_CLOCK });
  adapters.notifications.loseAlarms();

  await reconcileReminders(adapters);
  setLocalTime(adapters, '2027-01-08T10:00');

  expect(listDeliveryTimes()).toEqual([new Date(TEN_O_CLOCK)]);
});

test('cancels a trigger that has no reminder', async () => {
  const { id } = await createReminder(adapters);
  await deleteReminderRow(adapters.database, id);

  await reconcileReminders(adapters);

  expect(listTriggerTimes(adapters)).toEqual([]);
});

test.each([
  ['keeps', '2027-01-08T10:59', ['2027-01-08T10:00', '2027-01-09T10:00']],
  ['cancels', '2027-01-08T11:00', ['2027-01-09T10:00']],
])('%s an undelivered 10:00 trigger at %s', async (_outcome, localTime, expectedTimes) => {
  await createReminder(adapters, { fireAt: TEN_O_CLOCK, repeat: 'daily' });
  adapters.notifications.loseAlarms();
  setLocalTime(adapters, localTime);

  await reconcileReminders(adapters);

  expect(listTriggerTimes(adapters)).toEqual(expectedTimes.map(time => new Date(time)));
});

test('replaces a repeating trigger that was displayed without a delivery event', async () => {
  await createReminder(adapters, { fireAt: TEN_O_CLOCK, repeat: 'daily' });
  setLocalTime(adapters, '2027-01-08T10:05');

  await reconcileReminders(adapters);

  expect(listTriggerTimes(adapters)).toEqual([new Date('2027-01-09T10:00')]);
});

test('enables only the reminders that a denied permission disabled', async () => {
  await createReminder(adapters, { title: 'Switched off', state: 'disabled' });
  await createReminder(adapters, {
    title: 'Denied',
    state: 'disabled',
    isAwaitingPermission: true,
  });

  expect([...adapters.notifications.triggers.values()]).toMatchObject([{ title: 'Denied' }]);
});

test('schedules the 51st reminder once an earlier one has fired', async () => {
  for (let index = 0; index < 51; index += 1) {
    await createReminder(adapters, { fireAt: TEN_O_CLOCK + index * DAY_MS });
  }
  expect(listTriggerTimes(adapters)).toHaveLength(50);
  setLocalTime(adapters, '2027-01-08T10:00');

  await emitBackgroundEvent('delivered');

  expect(listTriggerTimes(adapters).at(-1)).toEqual(new Date(TEN_O_CLOCK + 50 * DAY_MS));
});

test('moves a repeat to the same local time in a new time zone', async () => {
  await createReminder(adapters, { fireAt: Date.parse('2027-01-09T07:00'), repeat: 'daily' });
  setTimeZone('Asia/Makassar');

  await reconcileReminders(adapters);

  expect(listTriggerTimes(adapters)).toEqual([new Date('2027-01-09T07:00+08:00')]);
});

test.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31', '2027-06-30']],
  ['yearly', ['2027-01-31', '2028-01-31', '2029-01-31', '2030-01-31', '2031-01-31', '2032-01-31']],
])('fires %s six times while the app stays closed', async (repeat, expectedDates) => {
  await createReminder(adapters, { fireAt: Date.parse('2027-01-31T09:00'), repeat });

  setLocalTime(adapters, `${expectedDates.at(-1)}T12:00`);

  expect(listDeliveryTimes()).toEqual(expectedDates.map(date => new Date(`${date}T09:00`)));
});

describe('background events', () => {
  test('a delivery marks a one-time reminder as fired', async () => {
    const { id } = await createReminder(adapters, { fireAt: TEN_O_CLOCK });
    setLocalTime(adapters, '2027-01-08T10:00');

    await emitBackgroundEvent('delivered');

    expect(await findReminder(adapters.database, id)).toMatchObject({
      state: 'fired',
      notificationId: null,
    });
  });

  test('a delivery corrects the fixed interval across a daylight-saving change', async () => {
    setTimeZone('Europe/London');
    setLocalTime(adapters, '2027-10-30T08:00');
    await createReminder(adapters, {
      fireAt: Date.parse('2027-10-30T09:00+01:00'),
      repeat: 'daily',
    });
    setLocalTime(adapters, '2027-10-30T09:00');

    await emitBackgroundEvent('delivered');

    expect(listTriggerTimes(adapters)).toEqual([new Date('2027-10-31T09:00Z')]);
  });

  test('a delivery leaves only the latest notification of its reminder displayed', async () => {
    await createReminder(adapters, { fireAt: TEN_O_CLOCK, repeat: 'monthly' });
    setLocalTime(adapters, '2027-02-08T10:00');

    await emitBackgroundEvent('delivered');

    expect([...adapters.notifications.displayed.values()]).toMatchObject([
      { fireAt: Date.parse('2027-02-08T10:00') },
    ]);
  });

  test('a snooze survives the loss of its alarm', async () => {
    await createReminder(adapters, { fireAt: TEN_O_CLOCK });
    setLocalTime(adapters, '2027-01-08T13:00');
    await emitBackgroundEvent('snooze');
    adapters.notifications.loseAlarms();

    await reconcileReminders(adapters);
    setLocalTime(adapters, '2027-01-08T14:00');

    expect(listDeliveryTimes().at(-1)).toEqual(new Date('2027-01-08T13:10'));
  });

  test('the next trigger uses the stored language, not that of the device', async () => {
    await createBillReminder(adapters, { fireAt: TEN_O_CLOCK, repeat: 'daily' });
    await updateSettings(adapters.database, { language: 'id' });
    setLocalTime(adapters, '2027-01-08T10:00');

    await emitBackgroundEvent('delivered');

    expect(getFirstTrigger().body).toBe('Rp1.500.000');
    expect(adapters.notifications.labels.snooze).toBe('Tunda 10 menit');
  });
});
