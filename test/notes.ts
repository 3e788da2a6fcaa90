import { fireEvent, screen } from '@testing-library/react-native';
import { listNotePage, setNoteDeletedAt } from '../src/database/repositories/notes';
import { createItem } from '../src/domain/checklist';
import { createNote } from './factories';
import { flushFrames, pressButton, pressElement, renderApp } from './renderApp';

/** Inserts the checklist "Groceries". Each of `items` is a text or the fields of an item. */
export function createChecklist(adapters, items) {
  return createNote(adapters, {
    title: 'Groceries',
    isChecklist: true,
    items: items.map(item => createItem(typeof item === 'string' ? { text: item } : item)),
  });
}

/** Inserts a note that was deleted `ageMs` ago. */
export async function createDeletedNote(adapters, title, ageMs = 0) {
  const note = await createNote(adapters, { title });
  await setNoteDeletedAt(adapters.database, note.id, adapters.clock.getCurrentTime() - ageMs);
  return note;
}

export async function listNoteTitles({ database }, searchQuery = '') {
  const notes = await listNotePage(database, searchQuery, null, 100);
  return notes.map(note => note.title);
}

/** Lists the title of every row, deleted notes included, alphabetically. */
export async function listStoredTitles({ database }) {
  const rows = await database.execute('SELECT title FROM notes ORDER BY title');
  return rows.map(row => row.title);
}

export async function renderNoteEditor(adapters, title) {
  await renderApp(adapters);
  await pressButton(title);
}

export const toggleCheckbox = name => pressElement('checkbox', name);

/** Returns the text inputs of the checklist: unticked items first, as on screen. */
export const getItemInputs = () => screen.getAllByPlaceholderText('List item');

export const getItemTexts = () => getItemInputs().map(input => input.props.value);

export async function fireItemEvent(index, eventName, payload) {
  fireEvent(getItemInputs()[index], eventName, payload);
  await flushFrames();
}

export function pressBackspace(index, timeStamp = 1000) {
  const event = { nativeEvent: { key: 'Backspace' }, timeStamp, preventDefault() {} };
  return fireItemEvent(index, 'keyPress', event);
}
