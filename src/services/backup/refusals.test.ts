import noop from 'lodash-es/noop';
import range from 'lodash-es/range';
import {
  createBackupText,
  createPopulatedAdapters,
  readAllRows,
  restoreContent,
} from '../../../test/backup';
import { readBackup } from './readBackup';

let backupText;
let adapters;

beforeAll(async () => {
  backupText = await createBackupText(await createPopulatedAdapters());
});

beforeEach(async () => {
  adapters = await createPopulatedAdapters();
});

/** Asserts the refusal, and that no row or trigger changed. */
async function expectRefusal(content, expectedRefusal) {
  const expectedRows = await readAllRows(adapters);
  const expectedTriggers = new Map(adapters.notifications.triggers);

  expect(await restoreContent(adapters, content)).toEqual(expectedRefusal);

  expect(await readAllRows(adapters)).toEqual(expectedRows);
  expect(adapters.notifications.triggers).toEqual(expectedTriggers);
}

function editTable(tableName, transformTable) {
  const backup = JSON.parse(backupText);
  backup.tables[tableName] = transformTable(backup.tables[tableName]);
  return JSON.stringify(backup);
}

function fillColumn(tableName, column, value) {
  return editTable(tableName, ({ columns, rows }) => {
    expect(columns).toContain(column);
    return { columns, rows: rows.map(row => row.with(columns.indexOf(column), value)) };
  });
}

test('refuses a file over 100 MB without reading it', async () => {
  const file = { name: 'video.mp4', byteCount: 100_000_001, readBytes: jest.fn() };

  expect(await readBackup(adapters.database, file, noop)).toEqual({
    refusal: { reason: 'tooLarge' },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('accepts a file of exactly 100 MB', async () => {
  const file = adapters.files.setPickedFile('backup.json', backupText, 100_000_000);

  expect(await readBackup(adapters.database, file, noop)).toHaveProperty('backup');
});

test.each([
  ['a CSV file', 'date,amount\r\n2027-01-08,25000'],
  ['an image', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x00, 0xff)],
  ['the backup of another app', '{"version":1,"accounts":[],"transactions":[]}'],
  ['JSON that is not an object', 'null'],
])('refuses %s as foreign', (_title, content) => expectRefusal(content, { reason: 'foreign' }));

test('refuses a file that is cut off anywhere as incomplete', async () => {
  for (const length of [
    ...range(30),
    ...range(30, backupText.length, 211),
    backupText.length - 1,
  ]) {
    await expectRefusal(backupText.slice(0, length), { reason: 'incomplete' });
  }
});

test('refuses a newer version, whatever its layout', () =>
  expectRefusal('{"format":"bekal-backup","version":2,"records":[]}', { reason: 'newer' }));

test.each([
  ['a missing table', 'budgets', () => undefined],
  ['rows that are not a list', 'notes', table => ({ ...table, rows: {} })],
  ['a row that is not a list', 'wallets', table => ({ ...table, rows: [null] })],
  ['a short row', 'merchants', table => ({ ...table, rows: [table.rows[0].slice(0, -1)] })],
  ['a repeated id', 'scans', table => ({ ...table, rows: [table.rows[0], table.rows[0]] })],
  ['an unknown column', 'scans', () => ({ columns: ['id) SELECT 1 --'], rows: [] })],
  ['no settings row', 'settings', table => ({ ...table, rows: [] })],
  [
    'the lock setting',
    'settings',
    ({ columns, rows }) => ({ columns: [...columns, 'lockEnabled'], rows: [[...rows[0], 0]] }),
  ],
])('names the table of a backup with %s', (_title, tableName, transformTable) =>
  expectRefusal(editTable(tableName, transformTable), { reason: 'invalidRows', tableName }),
);

test.each([
  ['settings', 'language', 'fr'],
  ['wallets', 'archived', 1],
  ['wallets', 'color', 'green'],
  ['categories', 'kind', 'expense'],
  ['transactions', 'amount', -1],
  ['transactions', 'amount', 1.5],
  ['transactions', 'amount', '25000'],
  ['transactions', 'amount', null],
  ['transactions', 'note', { text: 'Kopi' }],
  ['transactions', 'walletId', 'unknown'],
  ['notes', 'updatedAt', 9e15],
  ['notes', 'items', '[{'],
  ['notes', 'items', '[null]'],
  ['notes', 'items', '[{"id":"eggs","text":7,"done":false,"price":null,"expenseId":null}]'],
  ['reminders', 'utcOffsetMinutes', 100_000],
  ['reminders', 'billCarriedDates', '["2027-02-30"]'],
  ['splits', 'people', '["Ani","Budi"]'],
  ['splits', 'items', '[{}]'],
  ['splits', 'shares', '[1,2]'],
])('names the table when %s.%s is %j', (tableName, column, value) =>
  expectRefusal(fillColumn(tableName, column, value), { reason: 'invalidRows', tableName }),
);
