import { screen } from '@testing-library/react-native';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { addReminder, pickReminderTime, startReminder } from '../../../test/reminderEditor';
import {
  createBillReminder,
  createReminder,
  listTriggerTimes,
  setLocalTime,
} from '../../../test/reminderFactories';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';
import { deleteReminderRow } from '../../database/repositories/reminders';

const PAST_TIME_ERROR = 'That time has passed. Choose a later one.';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function renderEditor(title = 'Dentist') {
  await renderApp(adapters);
  await startReminder(title);
}

const listNoteLinks = () => adapters.database.execute('SELECT noteId FROM reminders');

test.each([
  ['In 1 hour', '2027-01-08T10:41'],
  ['Tonight', '2027-01-08T20:00'],
  ['Tomorrow morning', '2027-01-09T08:00'],
])('"%s" schedules %s', async (label, expectedTime) => {
  await renderEditor();

  await pressButton(label);
  await pressButton('Save reminder');

  expect(listTriggerTimes(adapters)).toEqual([new Date(expectedTime)]);
});

test('offers no "Tonight" once its time has passed', async () => {
  setLocalTime(adapters, '2027-01-08T20:00');

  await renderEditor();

  expect(screen.queryByText('Tonight')).not.toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter what to remind you of'],
  ['a'.repeat(81), 'Use at most 80 characters'],
])('refuses the title "%s"', async (title, message) => {
  await renderEditor(title);

  await pressButton('Save reminder');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('a past time', () => {
  beforeEach(async () => {
    await renderApp(adapters);
    await addReminder('Dentist', '2027-01-08T08:00');
  });

  test('is an inline error that keeps the input', () => {
    expect(screen.getByText(PAST_TIME_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remind me to')).toHaveDisplayValue('Dentist');
  });

  test.each([
    ['a repeat', () => selectOption('Daily')],
    ['a later time', () => pressButton('Tomorrow morning')],
  ])('is corrected by choosing %s', async (_correction, correctInput) => {
    await correctInput();
    expect(screen.queryByText(PAST_TIME_ERROR)).not.toBeOnTheScreen();

    await pressButton('Save reminder');

    expect(listTriggerTimes(adapters)).toEqual([new Date('2027-01-09T08:00')]);
  });
});

test.each([
  ['Daily', '2027-01-01T07:00', 'Every day at 07:00. Next: Sat, 9 Jan.'],
  ['Monthly', '2027-01-28T09:00', 'On the 28th of every month.'],
  ['Monthly', '2027-01-31T09:00', 'On the 31st, or the last day of shorter months.'],
  ['Yearly', '2028-02-29T09:00', 'On 29 February, or the 28th in other years.'],
])('explains %s from %s', async (repeatLabel, localTime, hint) => {
  await renderEditor();

  await pickReminderTime(localTime);
  await selectOption(repeatLabel);

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test('keeps the input and schedules nothing when the write fails', async () => {
  await renderEditor();
  adapters.database.failWrites();

  await pressButton('Save reminder');

  expect(screen.getByLabelText('Remind me to')).toHaveDisplayValue('Dentist');
  expect(listTriggerTimes(adapters)).toEqual([]);
});

test('asks before discarding changes', async () => {
  await renderEditor();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the hundredths of a bill amount that is displayed rounded', async () => {
  await createBillReminder(adapters, { bill: { amount: 1050 } });
  await renderApp(adapters);
  await selectTab('Reminders');
  await pressButton(/^Rent,/);

  await pressButton('Bill, Rp11');
  await pressButton('Done');
  await pressButton('Save reminder');

  expect(await adapters.database.execute('SELECT billAmount FROM reminders')).toEqual([
    { billAmount: 1050 },
  ]);
});

test('explains that a reminder no longer exists', async () => {
  const { id } = await createReminder(adapters);
  await renderApp(adapters);
  await selectTab('Reminders');
  await deleteReminderRow(adapters.database, id);

  await pressButton(/^Dentist,/);

  expect(screen.getByText('This reminder no longer exists.')).toBeOnTheScreen();
});

describe('linked note', () => {
  let note;

  beforeEach(async () => {
    note = await createNote(adapters, { title: 'Market list', body: 'eggs' });
  });

  test('is found by search', async () => {
    await createNote(adapters, { title: 'Market ideas' });
    await renderEditor();

    await pressButton('Note, None');
    await enterText('Find a note', 'eggs');
    await selectOption(/^Market/);
    await pressButton('Save reminder');

    expect(await listNoteLinks()).toEqual([{ noteId: note.id }]);
  });

  test('can be removed', async () => {
    await createReminder(adapters, { noteId: note.id });
    await renderApp(adapters);
    await selectTab('Reminders');
    await pressButton(/^Dentist,/);

    await pressButton('Note, Market list');
    await pressButton('Remove link');
    await pressButton('Save reminder');

    expect(await listNoteLinks()).toEqual([{ noteId: null }]);
  });

  test('shows the reminder that was added from it', async () => {
    await renderApp(adapters);
    await pressButton(/^Market list/);

    await pressButton('Add reminder');
    await pressButton('Tomorrow morning');
    await pressButton('Save reminder');

    expect(screen.getByRole('button', { name: /Sat 08:00/ })).toBeOnTheScreen();
  });
});
