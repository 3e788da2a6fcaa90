import { screen } from '@testing-library/react-native';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { startReminder } from '../../../test/reminderEditor';
import {
  createBillReminder,
  createReminder,
  listTriggerTimes,
} from '../../../test/reminderFactories';
import {
  pressButton,
  renderApp,
  runAndFlush,
  selectOption,
  suspendApp,
  toggleSwitch,
} from '../../../test/renderApp';
import { setNoteDeletedAt } from '../../database/repositories/notes';
import { updateSettings } from '../../database/repositories/settings';
import { HOUR_MS } from '../../domain/localTime';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const pressNotification = type => runAndFlush(() => adapters.notifications.pressNotification(type));

async function launchFromNotification() {
  adapters.clock.advanceTime(HOUR_MS);
  adapters.notifications.pressNotification();
  await renderApp(adapters);
}

test('re-creates lost alarms on launch', async () => {
  await createReminder(adapters);
  adapters.notifications.loseAlarms();

  await renderApp(adapters);
  await suspendApp(adapters, HOUR_MS);

  expect(adapters.notifications.deliveries).toHaveLength(1);
});

test('a press opens the linked note from a cold start', async () => {
  const note = await createNote(adapters, { title: 'Questions to ask' });
  await createReminder(adapters, { noteId: note.id });

  await launchFromNotification();

  expect(await screen.findByDisplayValue('Questions to ask')).toBeOnTheScreen();
});

test('a press opens the reminder when its note is deleted', async () => {
  const note = await createNote(adapters, { title: 'Questions to ask' });
  await createReminder(adapters, { noteId: note.id });
  await setNoteDeletedAt(adapters.database, note.id, adapters.clock.getCurrentTime());

  await launchFromNotification();

  expect(await screen.findByLabelText('Remind me to')).toHaveDisplayValue('Dentist');
});

test('a press keeps the input of an open form', async () => {
  await createReminder(adapters);
  await renderApp(adapters);
  await startReminder('Unsaved title');
  await suspendApp(adapters, HOUR_MS);

  await pressNotification();
  await pressButton('Close');

  expect(screen.getByLabelText('Remind me to')).toHaveDisplayValue('Unsaved title');
});

test.each([
  ['snooze', ['2027-01-08T10:51', '2027-01-09T10:41']],
  ['done', ['2027-01-09T10:41']],
])(
  'the action %s dismisses the notification and keeps the series',
  async (action, expectedTimes) => {
    await createReminder(adapters, { repeat: 'daily' });
    await renderApp(adapters);
    await suspendApp(adapters, HOUR_MS);

    await pressNotification(action);

    expect(adapters.notifications.displayed.size).toBe(0);
    expect(listTriggerTimes(adapters)).toEqual(expectedTimes.map(time => new Date(time)));
  },
);

test('translates the actions when the language changes', async () => {
  await createReminder(adapters);
  await renderApp(adapters);

  await pressButton('Settings');
  await pressButton(/^Language/);
  await selectOption(/Indonesia/);

  expect(adapters.notifications.labels.snooze).toBe('Tunda 10 menit');
});

describe('app lock', () => {
  test('switching it on removes the title and amount from every notification', async () => {
    await createBillReminder(adapters, { repeat: 'daily' });
    await renderApp(adapters);
    await suspendApp(adapters, HOUR_MS);

    await pressButton('Settings');
    await toggleSwitch(/App lock/);

    const { triggers, displayed } = adapters.notifications;
    expect([...triggers.values(), ...displayed.values()]).toMatchObject([
      { title: 'You have a reminder', body: 'Unlock Bekal to see it.' },
    ]);
  });

  test.each([
    ['press', 'Save reminder'],
    ['pay', 'Save expense'],
  ])('a %s event waits for the unlock', async (type, expectedText) => {
    await createBillReminder(adapters);
    await updateSettings(adapters.database, { lockEnabled: true });
    await renderApp(adapters);
    await runAndFlush(() => adapters.lifecycle.setState('background'));
    await runAndFlush(() => adapters.clock.advanceTime(HOUR_MS));
    adapters.authenticator.result = 'cancelled';

    await pressNotification(type);
    await runAndFlush(() => adapters.lifecycle.setState('active'));
    expect(screen.queryByText(expectedText, { includeHiddenElements: true })).toBeNull();
    adapters.authenticator.result = 'success';
    await pressButton('Unlock');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
