import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNote, createSeededAdapters } from '../../../../test/factories';
import {
  createChecklist,
  fireItemEvent,
  getItemInputs,
  getItemTexts,
  pressBackspace,
  renderNoteEditor,
  toggleCheckbox,
} from '../../../../test/notes';
import { pressButton } from '../../../../test/renderApp';
import { findNote } from '../../../database/repositories/notes';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

describe('a checklist', () => {
  beforeEach(async () => {
    await createChecklist(adapters, ['Eggs', 'Rice Oil']);
    await renderNoteEditor(adapters, 'Groceries');
  });

  test('gets an item below the current one on Return', async () => {
    await fireItemEvent(0, 'submitEditing');

    expect(getItemTexts()).toEqual(['Eggs', '', 'Rice Oil']);
  });

  test('splits an item at the caret on Return', async () => {
    await fireItemEvent(1, 'selectionChange', { nativeEvent: { selection: { start: 4, end: 4 } } });
    await fireItemEvent(1, 'submitEditing');

    expect(getItemTexts()).toEqual(['Eggs', 'Rice', 'Oil']);
  });

  test.each([
    ['', ['Rice Oil']],
    ['E', ['E', 'Rice Oil']],
  ])('after Backspace on the item %j has the items %j', async (text, expectedTexts) => {
    await fireItemEvent(0, 'changeText', text);
    await pressBackspace(0);

    expect(getItemTexts()).toEqual(expectedTexts);
  });

  test('keeps an item when Android reports the Backspace that erased its last character', async () => {
    await fireItemEvent(0, 'change', { timeStamp: 1000 });
    await fireItemEvent(0, 'changeText', '');

    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressBackspace(0, 1002);
    platform.restore();

    expect(getItemTexts()).toEqual(['', 'Rice Oil']);
  });

  test('gets an item for each pasted line', async () => {
    await pressButton('Add item');
    await fireItemEvent(2, 'changeText', 'Soap\n\nTea');

    expect(getItemTexts()).toEqual(['Eggs', 'Rice Oil', 'Soap', 'Tea']);
  });

  test('refuses a paste past 500 items', async () => {
    await fireItemEvent(0, 'changeText', 'Eggs' + '\nSoap'.repeat(499));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 500 items/);
    expect(getItemTexts()).toEqual(['Eggs', 'Rice Oil']);
  });

  test('renders only the edited row on a key press', async () => {
    // A row creates its handler anew on each render.
    const getHandlers = () => getItemInputs().map(input => input.props.onChangeText);
    const [editedHandler, otherHandler] = getHandlers();

    await fireItemEvent(0, 'changeText', 'Eggs!');

    expect(getHandlers()[0]).not.toBe(editedHandler);
    expect(getHandlers()[1]).toBe(otherHandler);
  });

  test('moves a ticked item below the others', async () => {
    await toggleCheckbox('Eggs');

    expect(getItemTexts()).toEqual(['Rice Oil', 'Eggs']);
  });

  test('returns to its order after Untick all', async () => {
    await toggleCheckbox('Eggs');
    await pressButton('Untick all');

    expect(getItemTexts()).toEqual(['Eggs', 'Rice Oil']);
  });

  test('keeps its order and ticks as text', async () => {
    await toggleCheckbox('Eggs');
    await toggleCheckbox('Checklist');

    expect(screen.getByLabelText('Note').props.value).toBe('[x] Eggs\nRice Oil');
  });
});

describe('a checklist of 500 items', () => {
  let note;

  beforeEach(async () => {
    note = await createChecklist(adapters, Array(500).fill('Soap'));
    await renderNoteEditor(adapters, 'Groceries');
  });

  test('opens with only its first rows mounted', () => {
    expect(getItemInputs()).toHaveLength(10);
  });

  test('is saved with its unmounted items', async () => {
    await fireItemEvent(0, 'changeText', 'Tea');
    await pressButton('Back');

    const { items } = await findNote(adapters.database, note.id);
    expect(items.map(item => item.text)).toEqual(['Tea', ...Array(499).fill('Soap')]);
  });
});

test('a note of more than 500 lines stays text', async () => {
  const body = 'Soap\n'.repeat(501);
  await createNote(adapters, { title: 'Stock', body });
  await renderNoteEditor(adapters, 'Stock');

  await toggleCheckbox('Checklist');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 500 items/);
  expect(screen.getByLabelText('Note').props.value).toBe(body);
});
