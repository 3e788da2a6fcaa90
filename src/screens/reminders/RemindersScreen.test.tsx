import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { addReminder } from '../../../test/reminderEditor';
import {
  createBillReminder,
  createReminder,
  listTriggerTimes,
} from '../../../test/reminderFactories';
import {
  advanceClock,
  flushFrames,
  pressButton,
  renderApp,
  selectTab,
  suspendApp,
  toggleSwitch,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/localTime';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function renderList() {
  await renderApp(adapters);
  await selectTab('Reminders');
}

const getButton = name => screen.getByRole('button', { name });
const getSwitch = () => screen.getByRole('switch', { name: 'Dentist' });

test('shows the empty state', async () => {
  await renderList();

  expect(screen.getByText('No reminders')).toBeOnTheScreen();
});

test.each([
  ['none', '2027-01-08T23:59', 'Today', 'Dentist, 23:59, Once'],
  ['weekly', '2026-12-26T00:00', 'Tomorrow', 'Dentist, 00:00, Saturdays'],
  ['monthly', '2026-10-31T09:00', 'Later', 'Dentist, 09:00, 31 Jan · Monthly'],
])('lists repeat %s from %s under %s', async (repeat, anchor, heading, rowLabel) => {
  await createReminder(adapters, { repeat, fireAt: Date.parse(anchor) });

  await renderList();

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(getButton(rowLabel)).toBeOnTheScreen();
});

test('counts down to the next enabled reminder', async () => {
  await createReminder(adapters, { title: 'Laundry', state: 'disabled' });
  await createReminder(adapters, { fireAt: Date.parse('2027-01-08T15:00') });
  await renderList();

  await advanceClock(adapters, MINUTE_MS);

  expect(getButton('Next, in 5 h 18 min: Dentist')).toBeOnTheScreen();
});

describe('the countdown on a hidden tab', () => {
  beforeEach(async () => {
    await createReminder(adapters, { fireAt: Date.parse('2027-01-08T15:00') });
    await renderList();
    await selectTab('Notes');
    await advanceClock(adapters, 10 * MINUTE_MS);
  });

  test('is paused', () => {
    const options = { includeHiddenElements: true };

    expect(screen.getByText('Next, in 5 h 19 min', options)).toBeOnTheScreen();
  });

  test('is current when the tab is selected again', async () => {
    await selectTab('Reminders');

    expect(getButton('Next, in 5 h 9 min: Dentist')).toBeOnTheScreen();
  });
});

describe('a bill that was paid early', () => {
  async function createPaidBill(repeat) {
    const { id } = await createBillReminder(adapters, { repeat });
    await createTransaction(adapters, { billReminderId: id, billDueDate: '2027-01-08' });
  }

  test.each([
    ['monthly', 'Rent, 10:41, 8 Feb · Monthly · Rp1,500,000'],
    ['none', 'Rent, 10:41, Once · Rp1,500,000 · Settled'],
  ])('with repeat %s is listed as "%s"', async (repeat, rowLabel) => {
    await createPaidBill(repeat);

    await renderList();

    expect(getButton(rowLabel)).toBeOnTheScreen();
  });

  test('is not the next reminder', async () => {
    await createPaidBill('none');
    await createReminder(adapters, { fireAt: Date.parse('2027-01-08T15:00') });

    await renderList();

    expect(getButton('Next, in 5 h 19 min: Dentist')).toBeOnTheScreen();
  });
});

test('lists the reminders after a failed read is retried', async () => {
  await createReminder(adapters);
  const stopFailing = adapters.database.failStatements(sql => sql.includes('FROM reminders'));
  await renderList();
  stopFailing();

  await pressButton('Retry');

  expect(getSwitch()).toBeChecked();
});

test.each(['scheduled', 'disabled'])(
  'collapses a %s reminder into Past at its time',
  async state => {
    await createReminder(adapters, { state, fireAt: Date.parse('2027-01-08T09:42') });
    await renderList();

    await advanceClock(adapters, MINUTE_MS);

    expect(getButton('Past (1)')).toBeCollapsed();
    expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();
  },
);

test('opens the editor when an elapsed reminder is switched on', async () => {
  await createReminder(adapters, { fireAt: Date.parse('2027-01-07T09:00') });
  await renderList();
  await pressButton('Past (1)');

  await toggleSwitch('Dentist');

  expect(screen.getByRole('heading', { name: 'Edit reminder' })).toBeOnTheScreen();
});

test.each([
  ['scheduled', 0],
  ['disabled', 1],
])('switching a %s reminder leaves %i triggers', async (state, triggerCount) => {
  await createReminder(adapters, { state });
  await renderList();

  await toggleSwitch('Dentist');

  expect(listTriggerTimes(adapters)).toHaveLength(triggerCount);
});

test('returns the switch to its position when the write fails', async () => {
  await createReminder(adapters);
  await renderList();
  adapters.database.failWrites();

  await toggleSwitch('Dentist');

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

test('undo restores a deleted reminder and its trigger', async () => {
  const { fireAt } = await createReminder(adapters);
  await renderList();
  fireEvent(getButton(/^Dentist,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushFrames();

  await pressButton('Undo');

  expect(getSwitch()).toBeChecked();
  expect(listTriggerTimes(adapters)).toEqual([new Date(fireAt)]);
});

test('saves a reminder as off, with a toast, when scheduling fails', async () => {
  adapters.notifications.isScheduleFailing = true;
  await renderApp(adapters);

  await addReminder('Dentist', '2027-01-08T15:00');

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/Couldn’t set this reminder/)).toBeOnTheScreen();
});

describe('after the permission is denied', () => {
  beforeEach(async () => {
    adapters.notifications.permissionResponse = 'denied';
    await renderApp(adapters);
    await addReminder('Dentist', '2027-01-08T15:00');
  });

  test('the reminder is off and a banner explains why', () => {
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('a grant in system settings switches the reminder on', async () => {
    adapters.notifications.status.permission = 'granted';

    await suspendApp(adapters, MINUTE_MS);

    expect(getSwitch()).toBeChecked();
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

test.each([
  [{ permission: 'denied' }, 'Notifications are off', 'permission'],
  [{ isChannelBlocked: true }, 'Reminder notifications are blocked', 'channel'],
  [{ hasExactAlarms: false }, 'Reminders may arrive late', 'exactAlarms'],
])('with %j, the banner "%s" opens its setting', async (status, title, setting) => {
  await createReminder(adapters);
  Object.assign(adapters.notifications.status, status);
  await renderList();

  await pressButton('Open settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(adapters.notifications.openedSettings).toEqual([setting]);
});

test('asks for a permission that was never requested, as after a restore', async () => {
  await createReminder(adapters);
  adapters.notifications.status.permission = 'undetermined';
  await renderList();

  await pressButton('Allow notifications');

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});
