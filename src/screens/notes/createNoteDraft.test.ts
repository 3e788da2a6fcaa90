import { createNote, createSeededAdapters, createTransaction } from '../../../test/factories';
import { createChecklist } from '../../../test/notes';
import { findNote, markItemsExpensed } from '../../database/repositories/notes';
import { setItemDone } from '../../domain/checklist';
import { createTextContent } from '../../domain/notes';
import { createStore } from '../../state/store';
import { createNoteDraft } from './createNoteDraft';

let adapters;
let store;
let openedNote;
let draft;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  // This precedes the store: a fake `clearInterval` cannot stop a real interval of redux-persist.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  store = await createStore(adapters, () => {});
});

async function openDraft({ id }) {
  openedNote = await findNote(adapters.database, id);
  draft = createNoteDraft(store.dispatch, openedNote, createTextContent(''), () => {});
  adapters.clock.advanceTime(1000);
}

const editDraft = fields => draft.setContent({ ...draft.getState().content, ...fields });
const getStoredNote = () => findNote(adapters.database, draft.id);

describe('a text note', () => {
  beforeEach(async () => openDraft(await createNote(adapters, { body: 'Original' })));

  test.each([
    [799, 'Original'],
    [800, 'Edited'],
  ])('%i ms after an edit, the stored body is %j', async (elapsedMs, expectedBody) => {
    editDraft({ body: 'Edited' });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(await getStoredNote()).toMatchObject({ body: expectedBody });
  });

  test('is saved after 2 s of continuous typing', async () => {
    for (const body of ['a', 'ab', 'abc', 'abcd']) {
      editDraft({ body });
      await jest.advanceTimersByTimeAsync(500);
    }

    expect(await getStoredNote()).toMatchObject({ body: 'abcd' });
  });

  test('is flushed with the text typed during the write', async () => {
    editDraft({ body: 'First' });
    const stopIntercepting = adapters.database.interceptStatements(() => {
      stopIntercepting();
      editDraft({ body: 'Second' });
    });

    await draft.flushChanges();

    expect(await getStoredNote()).toMatchObject({ body: 'Second' });
  });

  test('is not autosaved while it is empty', async () => {
    editDraft({ body: ' ' });

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getStoredNote()).toEqual(openedNote);
  });

  test('is not autosaved after it is deleted', async () => {
    await draft.deleteNote(openedNote);

    editDraft({ body: 'Edited' });
    await jest.advanceTimersByTimeAsync(2000);

    expect(await getStoredNote()).toMatchObject({ body: 'Original' });
  });

  test('is deleted with its latest text', async () => {
    editDraft({ body: 'Edited' });

    await draft.deleteNote(openedNote);

    expect(await getStoredNote()).toMatchObject({ body: 'Edited', deletedAt: expect.any(Number) });
  });

  test('gets a new updatedAt when its content changes', async () => {
    editDraft({ body: 'Edited' });
    await draft.flushChanges();

    expect(await getStoredNote()).toMatchObject({ updatedAt: openedNote.updatedAt + 1000 });
  });

  test('keeps updatedAt when it is pinned', async () => {
    draft.setPinned(true);
    await draft.flushChanges();

    expect(await getStoredNote()).toEqual({ ...openedNote, pinned: true });
  });

  test('keeps updatedAt when an edit is undone before the save', async () => {
    editDraft({ body: 'Edited' });
    editDraft({ body: 'Original' });
    await draft.flushChanges();

    expect(await getStoredNote()).toEqual(openedNote);
  });
});

describe('an item expensed while its checklist is open', () => {
  beforeEach(async () => {
    const item = { id: 'rice', text: 'Rice', price: 100, done: true };
    await openDraft(await createChecklist(adapters, [item]));
    await createTransaction(adapters, { id: 'expense' });
    await markItemsExpensed(adapters.database, draft.id, ['rice'], 'expense');
  });

  test('stays linked when the draft is saved without a refresh', async () => {
    editDraft({ title: 'Market' });
    await draft.flushChanges();

    expect(await getStoredNote()).toMatchObject({
      title: 'Market',
      items: [{ expenseId: 'expense' }],
    });
  });

  test('stays linked when the emptied note reverts to its opened version', async () => {
    await draft.refreshExpensedItems();
    editDraft({ title: '', items: [] });

    await draft.deleteNote(openedNote);

    expect(await getStoredNote()).toMatchObject({ items: [{ expenseId: 'expense' }] });
  });

  test('loses its link when it is unticked and ticked again before a save', async () => {
    await draft.refreshExpensedItems();
    const [item] = draft.getState().content.items;

    editDraft({ items: [setItemDone(setItemDone(item, false), true)] });
    await draft.flushChanges();

    expect(await getStoredNote()).toMatchObject({ items: [{ done: true, expenseId: null }] });
  });
});
