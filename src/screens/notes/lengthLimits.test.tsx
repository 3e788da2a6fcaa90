import { screen } from '@testing-library/react-native';
import { createNote, createSeededAdapters } from '../../../test/factories';
import {
  createChecklist,
  fireItemEvent,
  getItemTexts,
  renderNoteEditor,
} from '../../../test/notes';
import {
  enterText,
  pressButton,
  renderApp,
  runAndFlush,
  suspendApp,
} from '../../../test/renderApp';

const OVERSIZED_TEXT = 'a'.repeat(101_500);

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

/** Returns what would remain if the system ended the process in the background. */
async function listNotesAfterSuspension() {
  await suspendApp(adapters, 0);
  return adapters.database.execute('SELECT title, body FROM notes');
}

describe('an edit past a length limit', () => {
  beforeEach(async () => {
    await createNote(adapters, { title: 'Trip', body: 'Night train' });
    await renderNoteEditor(adapters, 'Trip');
  });

  test.each([
    ['Title', 203, /^A title holds up to 200 characters. That was 3 too many/],
    ['Note', 101_500, /^A note holds up to 100,000 characters. That was 1,500 too many/],
  ])('in %s with %i characters is explained', async (label, length, expectedMessage) => {
    await enterText(label, 'a'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('leaves the text as it was', async () => {
    await enterText('Note', OVERSIZED_TEXT);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Night train');
  });

  test('does not stop the edit before it from being saved', async () => {
    await enterText('Note', 'Day train');
    await enterText('Note', OVERSIZED_TEXT);

    expect(await listNotesAfterSuspension()).toEqual([{ title: 'Trip', body: 'Day train' }]);
  });

  test('does not stop the edit after it from being saved', async () => {
    await enterText('Note', OVERSIZED_TEXT);
    await enterText('Title', 'Jogja');

    expect(await listNotesAfterSuspension()).toEqual([{ title: 'Jogja', body: 'Night train' }]);
  });
});

test('a checklist refuses an item that takes it past the length limit', async () => {
  await createChecklist(adapters, ['Eggs']);
  await renderNoteEditor(adapters, 'Groceries');

  await fireItemEvent(0, 'changeText', `Eggs\n${OVERSIZED_TEXT}`);

  expect(getItemTexts()).toEqual(['Eggs']);
});

describe('shared text past the length limit', () => {
  beforeEach(async () => {
    await renderApp(adapters);
    await runAndFlush(() => adapters.links.emitUrl(`bekal://note/new?text=${OVERSIZED_TEXT}`));
  });

  test('is refused with its length', async () => {
    expect(screen.getByText(/^It has 101,500 characters/)).toBeOnTheScreen();
    expect(await listNotesAfterSuspension()).toEqual([]);
  });

  test('is saved up to the limit on request', async () => {
    await pressButton('Save the part that fits');

    expect(await listNotesAfterSuspension()).toEqual([{ title: '', body: 'a'.repeat(100_000) }]);
  });
});
