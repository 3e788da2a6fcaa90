import { fireEvent, screen } from '@testing-library/react-native';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { createChecklist, getItemTexts, listNoteTitles } from '../../../test/notes';
import { createReminder } from '../../../test/reminderFactories';
import {
  advanceClock,
  enterText,
  flushFrames,
  pressButton,
  renderApp,
  selectTab,
  suspendApp,
} from '../../../test/renderApp';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const queryCard = name => screen.queryByRole('button', { name });

test('a fresh install shows the empty state', async () => {
  await renderApp(adapters);

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  await createNote(adapters, { title: 'Trip' });
  const stopFailing = adapters.database.failStatements(sql => sql.includes('FROM notes'));
  await renderApp(adapters);
  stopFailing();

  await pressButton('Retry');

  expect(queryCard('Trip')).toBeOnTheScreen();
});

test('a card shows the preview, date, progress and next reminder', async () => {
  const note = await createChecklist(adapters, ['Eggs', { text: 'Rice', done: true }, 'Oil']);
  await createReminder(adapters, { noteId: note.id, fireAt: new Date(2027, 0, 11, 7).getTime() });

  await renderApp(adapters);

  expect(queryCard('Groceries')).toHaveTextContent(/Eggs · Oil.*Today, 09:41.*1 of 3.*Mon 07:00/);
});

describe('search', () => {
  beforeEach(async () => {
    await createNote(adapters, { title: 'Trip', body: 'Night train' });
    await createNote(adapters, { title: 'Gifts' });
    await renderApp(adapters);
  });

  test('lists only the matching notes', async () => {
    await enterText('Search notes', 'train');

    expect(queryCard('Trip')).toBeOnTheScreen();
    expect(queryCard('Gifts')).toBeNull();
  });

  test('offers to show all notes when none matches', async () => {
    await enterText('Search notes', 'durian');

    await pressButton('Show all notes');

    expect(queryCard('Gifts')).toBeOnTheScreen();
  });
});

describe('a swiped note', () => {
  beforeEach(async () => {
    await createNote(adapters, { title: 'Trip' });
    await renderApp(adapters);
    fireEvent(queryCard('Trip'), 'accessibilityAction');
    await flushFrames();
  });

  test('is deleted at once', async () => {
    expect(await listNoteTitles(adapters)).toEqual([]);
  });

  test('is restored by Undo', async () => {
    await advanceClock(adapters, 4500);

    await pressButton('Undo');

    expect(queryCard('Trip')).toBeOnTheScreen();
  });

  test('has an Undo whose press the swipe gesture of the toast cannot cancel', () => {
    const undoButton = screen.getByRole('button', { name: 'Undo' });

    expect(undoButton.props.onResponderTerminationRequest()).toBe(false);
  });

  test('has no Undo after 5 s', async () => {
    await advanceClock(adapters, 5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('quick capture', () => {
  const getField = () => screen.getByLabelText('Quick note');

  async function pressReturn() {
    fireEvent(getField(), 'submitEditing');
    await flushFrames();
  }

  beforeEach(async () => {
    await renderApp(adapters);
    await enterText('Quick note', 'Call Budi ');
  });

  test('moves the text to the list on Return', async () => {
    await pressReturn();

    expect(queryCard('Call Budi')).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('');
  });

  test('saves one note on a double Return', async () => {
    fireEvent(getField(), 'submitEditing');
    await pressReturn();

    expect(await listNoteTitles(adapters)).toEqual(['Call Budi']);
  });

  test('saves nothing for blank text', async () => {
    await enterText('Quick note', '  ');
    await pressReturn();

    expect(await listNoteTitles(adapters)).toEqual([]);
  });

  test('keeps the text when the write fails', async () => {
    adapters.database.failWrites();

    await pressReturn();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(getField()).toHaveDisplayValue('Call Budi');
  });

  test('refuses text over the limit and keeps it', async () => {
    await enterText('Quick note', 'a'.repeat(100_001));
    await pressReturn();

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 100,000 characters');
    expect(getField().props.value).toHaveLength(100_001);
  });

  test('keeps text over the limit that a new checklist refuses', async () => {
    await enterText('Quick note', 'a'.repeat(100_001));

    await pressButton('New checklist');
    await pressButton('Back');

    expect(getField().props.value).toHaveLength(100_001);
  });

  test.each([
    ['app', () => suspendApp(adapters, 0)],
    ['tab', () => selectTab('Tools')],
  ])('saves the text when the user leaves the %s', async (_target, leaveScreen) => {
    await leaveScreen();

    expect(await listNoteTitles(adapters)).toEqual(['Call Budi']);
  });

  test('turns the text into one new checklist', async () => {
    await pressButton('New checklist');
    await advanceClock(adapters, 800);

    expect(getItemTexts()).toEqual(['Call Budi']);
    expect(await listNoteTitles(adapters)).toEqual(['Call Budi']);
  });
});
