import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { listExportPage, listTransactionsInMinutes } from './csvTransactions';

/** Stores a transaction at each local time of 5 January 2027, with that time as its note. */
async function createDatabase(timeTexts) {
  const adapters = await createSeededAdapters();
  for (const note of timeTexts) {
    await createTransaction(adapters, { note, occurredAt: Date.parse(`2027-01-05T${note}+07:00`) });
  }
  return adapters.database;
}

test('an export page holds the newest rows, newest first', async () => {
  const database = await createDatabase(['10:00', '09:00', '12:00', '11:00']);

  const rows = await listExportPage(database, {}, null, 3);

  expect(rows.map(row => row.note)).toEqual(['12:00', '11:00', '10:00']);
});

test.each(['007', '{ "a": [1] }', 'Kopi "tubruk" \\ ☕'])(
  'an export page keeps the note %s as text',
  async note => {
    const adapters = await createSeededAdapters();
    await createTransaction(adapters, { note });

    expect(await listExportPage(adapters.database, {}, null, 1)).toMatchObject([{ note }]);
  },
);

test('lists the rows from the first to the last millisecond of each minute', async () => {
  const database = await createDatabase([
    '08:59:59.999',
    '09:00',
    '09:00:59.999',
    '09:01',
    '12:30:15',
  ]);

  const rows = await listTransactionsInMinutes(database, [
    Date.UTC(2027, 0, 5, 9, 0),
    Date.UTC(2027, 0, 5, 12, 30),
  ]);

  expect(rows.map(row => row.note)).toEqual(['09:00', '09:00:59.999', '12:30:15']);
});
