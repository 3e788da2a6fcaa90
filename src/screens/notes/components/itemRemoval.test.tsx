import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../../test/factories';
import {
  createChecklist,
  fireItemEvent,
  getItemTexts,
  pressBackspace,
  renderNoteEditor,
  toggleCheckbox,
} from '../../../../test/notes';
import { advanceClock, pressButton } from '../../../../test/renderApp';
import { findNote } from '../../../database/repositories/notes';

let adapters;
let note;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  note = await createChecklist(adapters, ['Eggs', { text: 'Rice', done: true, price: 100 }, 'Oil']);
  await renderNoteEditor(adapters, 'Groceries');
});

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

async function removeItem(text) {
  await fireItemEvent(getItemTexts().indexOf(text), 'focus');
  await pressButton(`Remove ${text}`);
  await advanceClock(adapters, 200);
}

test('the focused item has a button that removes it', async () => {
  await removeItem('Eggs');

  expect(getItemTexts()).toEqual(['Oil', 'Rice']);
});

test('Undo restores the text, tick, price and index of an item', async () => {
  await removeItem('Rice');
  await advanceClock(adapters, 800);

  await pressButton('Undo');
  await pressButton('Back');

  expect((await findNote(adapters.database, note.id)).items).toEqual(note.items);
});

test('Undo keeps an edit that followed the removal', async () => {
  await removeItem('Eggs');
  await fireItemEvent(0, 'changeText', 'Olive oil');

  await pressButton('Undo');

  expect(getItemTexts()).toEqual(['Eggs', 'Olive oil', 'Rice']);
});

test('Undo is withdrawn when the editor closes', async () => {
  await removeItem('Eggs');

  await pressButton('Back');

  expect(queryUndoButton()).toBeNull();
});

test('Undo is withdrawn when the checklist becomes text', async () => {
  await removeItem('Eggs');

  await toggleCheckbox('Checklist');

  expect(queryUndoButton()).toBeNull();
});

test('deleting the note after an item keeps the Undo of the note', async () => {
  await removeItem('Eggs');
  await pressButton('More options');
  await pressButton('Delete note');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Groceries' })).toBeOnTheScreen();
});

test('Backspace on an empty item offers no Undo', async () => {
  await fireItemEvent(0, 'changeText', '');

  await pressBackspace(0);

  expect(queryUndoButton()).toBeNull();
});
