import { createSeededAdapters, createTransaction } from '../../../test/factories';
import {
  createBillReminder,
  listTriggerTimes,
  setLocalTime,
} from '../../../test/reminderFactories';
import { toReminderInput } from '../../domain/reminders';
import { findNotificationTarget, handleNotificationEvent } from './notificationEvents';
import { reconcileReminders } from './reconcileReminders';
import { saveReminder } from './reminderCommands';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

/** Creates a bill that is first due on 10 January at 21:00. */
const createBill = repeat =>
  createBillReminder(adapters, { id: 'rent', repeat, fireAt: Date.parse('2027-01-10T21:00') });

async function payBill(billDueDate) {
  await createTransaction(adapters, { billReminderId: 'rent', billDueDate });
  await reconcileReminders(adapters);
}

const getOldestDisplayedId = () => [...adapters.notifications.displayed.keys()][0];

test.each([
  ['daily', '2027-01-11T21:00'],
  ['weekly', '2027-01-17T21:00'],
  ['monthly', '2027-02-10T21:00'],
  ['yearly', '2028-01-10T21:00'],
])('a %s bill that is paid early next notifies at %s', async (repeat, expectedTime) => {
  await createBill(repeat);

  await payBill('2027-01-10');

  expect(listTriggerTimes(adapters)[0]).toEqual(new Date(expectedTime));
});

test('a one-time bill that is paid early has no trigger', async () => {
  await createBill('none');

  await payBill('2027-01-10');

  expect(listTriggerTimes(adapters)).toEqual([]);
});

test('a bill on the 31st that is paid for February next notifies on 31 March', async () => {
  await createBillReminder(adapters, { id: 'rent', fireAt: Date.parse('2027-01-31T09:00') });
  setLocalTime(adapters, '2027-02-25T12:00');

  await payBill('2027-02-28');

  expect(listTriggerTimes(adapters)[0]).toEqual(new Date('2027-03-31T09:00'));
});

test.each([
  ['2027-01-10T20:59', 'none'],
  ['2027-01-10T21:00', 'weekly'],
])('at %s, a weekly bill that was paid early has triggers with repeat %s', async (time, repeat) => {
  await createBill('weekly');
  await payBill('2027-01-10');
  setLocalTime(adapters, time);

  await reconcileReminders(adapters);

  const repeats = [...adapters.notifications.triggers.values()].map(trigger => trigger.repeat);
  expect(new Set(repeats)).toEqual(new Set([repeat]));
});

test('paying removes only the displayed notification of that occurrence', async () => {
  await createBill('monthly');
  setLocalTime(adapters, '2027-02-11T09:00');

  await payBill('2027-01-10');

  expect([...adapters.notifications.displayed.values()]).toMatchObject([
    { fireAt: Date.parse('2027-02-10T21:00') },
  ]);
});

test('paying cancels the snooze', async () => {
  await createBill('none');
  setLocalTime(adapters, '2027-01-10T21:00');
  await handleNotificationEvent(adapters, {
    type: 'snooze',
    notificationId: getOldestDisplayedId(),
  });

  await payBill('2027-01-10');

  expect(listTriggerTimes(adapters)).toEqual([]);
});

test('paying cancels an alarm that is late', async () => {
  await createBill('none');
  adapters.notifications.loseAlarms();
  setLocalTime(adapters, '2027-01-10T21:05');

  await payBill('2027-01-10');

  expect(listTriggerTimes(adapters)).toEqual([]);
});

test('a reminder notifies again once its paid bill is removed from it', async () => {
  const reminder = await createBill('none');
  await payBill('2027-01-10');

  await saveReminder(adapters, { ...toReminderInput(reminder), bill: null });

  expect(listTriggerTimes(adapters)).toEqual([new Date('2027-01-10T21:00')]);
});

test.each([
  ['monthly', '2027-01-10'],
  ['weekly', '2027-02-07'],
  ['daily', '2027-02-13'],
])(
  'on the morning of 14 February, "Mark as paid" on the oldest %s notification targets %s',
  async (repeat, dueDate) => {
    setLocalTime(adapters, '2027-01-10T09:00');
    await createBill(repeat);
    setLocalTime(adapters, '2027-02-14T07:00');

    const target = await findNotificationTarget(adapters, {
      type: 'pay',
      notificationId: getOldestDisplayedId(),
    });

    expect(target).toMatchObject({ kind: 'bill', bill: { dueDate } });
  },
);
