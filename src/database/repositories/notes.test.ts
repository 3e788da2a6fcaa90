import { createNote, createSeededAdapters } from '../../../test/factories';
import { createChecklist, createDeletedNote, listNoteTitles } from '../../../test/notes';
import { createReminder } from '../../../test/reminderFactories';
import { createItem } from '../../domain/checklist';
import { listDeletedNotePage, listNotePage, purgeNote, setNotePinned } from './notes';

let adapters;
let database;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  database = adapters.database;
});

describe('search', () => {
  test.each([
    ['cafe', ['CAFÉ']],
    ['bayar', ['Listrik']],
    ['50%', ['Sale']],
    ['BAYAR listrik', ['Listrik']],
    ['bayar sale', []],
    ['tempeh', ['Groceries']],
    ["5_0 '", []],
  ])('%j finds %j', async (searchQuery, expectedTitles) => {
    await createNote(adapters, { title: 'CAFÉ' });
    await createNote(adapters, { title: 'Listrik', body: 'pembayaran 500' });
    await createNote(adapters, { title: 'Sale', body: '50% off' });
    await createChecklist(adapters, ['Tempeh']);

    expect(await listNoteTitles(adapters, searchQuery)).toEqual(expectedTitles);
  });

  test('ignores the hidden items of a text note', async () => {
    await createNote(adapters, { body: 'Eggs', items: [createItem({ text: 'Rice', price: 100 })] });

    expect(await listNoteTitles(adapters, 'rice')).toEqual([]);
  });

  test('ignores deleted notes', async () => {
    await createDeletedNote(adapters, 'Rice');

    expect(await listNoteTitles(adapters, 'rice')).toEqual([]);
  });
});

describe('pages', () => {
  test('lists pinned notes first, then the last changed', async () => {
    for (const title of ['Pinned', 'Older', 'Newer']) {
      await createNote(adapters, { id: title, title });
      adapters.clock.advanceTime(1);
    }
    await setNotePinned(database, 'Pinned', true);

    expect(await listNoteTitles(adapters)).toEqual(['Pinned', 'Newer', 'Older']);
  });

  test('continues after the cursor among notes changed at the same time', async () => {
    for (const id of ['a', 'b', 'c']) {
      await createNote(adapters, { id, title: id });
    }
    const firstPage = await listNotePage(database, '', null, 2);

    const secondPage = await listNotePage(database, '', firstPage.at(-1), 2);

    expect([...firstPage, ...secondPage].map(note => note.id)).toEqual(['c', 'b', 'a']);
  });

  test('continues after the cursor among deleted notes', async () => {
    await createDeletedNote(adapters, 'Older', 2);
    await createDeletedNote(adapters, 'Newer', 1);
    const [cursor] = await listDeletedNotePage(database, null, 1);

    expect(await listDeletedNotePage(database, cursor, 5)).toMatchObject([{ title: 'Older' }]);
  });

  test('cuts the preview of a long note', async () => {
    await createNote(adapters, { title: 'Essay', body: '\n'.repeat(1000) + 'a'.repeat(99_000) });

    const [summary] = await listNotePage(database, '', null, 1);

    expect(summary.preview).toBe('a'.repeat(200));
  });

  test('reads a later page of a search from the index, without sorting', async () => {
    const recordStatement = jest.fn();
    database.interceptStatements(recordStatement);
    await listNotePage(database, 'eggs', { pinned: false, updatedAt: 1, id: 'a' }, 30);
    const [sql, parameters] = recordStatement.mock.lastCall;

    const plan = await database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(plan.map(step => step.detail)).toEqual([
      expect.stringContaining('SEARCH notes USING INDEX notesByOrder'),
    ]);
  });
});

test('a linked reminder survives its note', async () => {
  const note = await createNote(adapters, { title: 'Trip' });
  await createReminder(adapters, { noteId: note.id });

  await purgeNote(database, note.id);

  expect(await database.execute('SELECT noteId FROM reminders')).toEqual([{ noteId: null }]);
});
