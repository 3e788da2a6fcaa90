import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import {
  createBackupText,
  createPopulatedAdapters,
  readAllRows,
  restoreContent,
} from '../../../test/backup';
import {
  createNote,
  createSeededAdapters,
  createTransaction,
  createWallet,
} from '../../../test/factories';
import { createReminder } from '../../../test/reminderFactories';
import { getSettings, updateSettings } from '../../database/repositories/settings';
import { insertTransactions } from '../../database/repositories/transactions';
import { updateRow } from '../../database/sql';
import { ROWS_PER_BATCH } from '../../domain/backup/backupFile';
import { DAY_MS, HOUR_MS } from '../../domain/localTime';

async function copyToNewPhone(source, transformText = text => text) {
  const target = await createSeededAdapters();
  await restoreContent(target, transformText(await createBackupText(source)));
  return target;
}

test.each([
  ['unchanged', text => text],
  ['with a byte order mark', text => `\uFEFF${text}`],
  ['with CRLF line endings', text => text.replaceAll('\n', '\r\n')],
  ['indented by an editor', text => JSON.stringify(JSON.parse(text), null, 2)],
  ['as UTF-16', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('restores identical rows from a file saved %s', async (_title, transformText) => {
  const source = await createPopulatedAdapters();

  const target = await copyToNewPhone(source, transformText);

  expect(await readAllRows(target)).toEqual(await readAllRows(source));
});

test.each([
  ['succeeds', '"ewallet"', null],
  ['is refused', '"unknown"', { reason: 'invalidRows', tableName: 'wallets' }],
])('keeps every index when the restore %s', async (_title, walletTypeText, expectedRefusal) => {
  const adapters = await createSeededAdapters();
  const readSchema = () => adapters.database.execute('SELECT sql FROM sqlite_schema ORDER BY name');
  const expectedSchema = await readSchema();
  const text = (await createBackupText(adapters)).replaceAll('"cash"', walletTypeText);

  expect(await restoreContent(adapters, text)).toEqual(expectedRefusal);

  expect(await readSchema()).toEqual(expectedSchema);
});

test('restores arbitrary text', async () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
    fc.json({ maxDepth: 0 }),
  );
  const source = await createSeededAdapters();
  for (const text of fc.sample(textArbitrary, { numRuns: 300, seed: 6 })) {
    const items = [{ id: 'item', text, done: false, price: null, expenseId: null }];
    await createNote(source, { title: text, body: text, items });
  }

  const target = await copyToNewPhone(source);

  expect(await readAllRows(target)).toEqual(await readAllRows(source));
});

test('restores a fee that is several batches before its transfer', async () => {
  const source = await createSeededAdapters();
  const fee = await createTransaction(source);
  const expenses = Array.from({ length: 2 * ROWS_PER_BATCH }, (_, index) => ({
    ...fee,
    id: `${index}`,
  }));
  await insertTransactions(source.database, expenses);
  const wallet = await createWallet(source);
  const transfer = await createTransaction(source, { type: 'transfer', toWalletId: wallet.id });
  await updateRow(source.database, 'transactions', fee.id, { feeForTransferId: transfer.id });

  const target = await copyToNewPhone(source);

  expect(await readAllRows(target)).toEqual(await readAllRows(source));
});

test('removes every row that is not in the backup', async () => {
  const source = await createSeededAdapters();
  const target = await createPopulatedAdapters();

  await restoreContent(target, await createBackupText(source));

  expect(await readAllRows(target)).toEqual(await readAllRows(source));
});

test.each([true, false])('keeps lockEnabled=%s of the device', async lockEnabled => {
  const adapters = await createSeededAdapters();
  await updateSettings(adapters.database, { lockEnabled: !lockEnabled });
  const text = await createBackupText(adapters);
  await updateSettings(adapters.database, { lockEnabled });

  await restoreContent(adapters, text);

  expect(await getSettings(adapters.database)).toMatchObject({ lockEnabled });
});

test.each(['INTO scans', 'COMMIT'])('changes nothing when "%s" fails', async failingSql => {
  const text = await createBackupText(await createPopulatedAdapters());
  const target = await createPopulatedAdapters();
  const expectedRows = await readAllRows(target);
  target.database.failStatements(sql => sql.includes(failingSql));

  await expect(restoreContent(target, text)).rejects.toThrow('SQLITE_IOERR');

  expect(await readAllRows(target)).toEqual(expectedRows);
});

describe('reminders', () => {
  test('ring on a new phone that had not been asked for the permission', async () => {
    const source = await createSeededAdapters();
    await createReminder(source, { title: 'Dentist' });
    const target = await copyToNewPhone(source);

    target.clock.advanceTime(HOUR_MS);

    expect(target.notifications.deliveries).toMatchObject([{ title: 'Dentist' }]);
  });

  test('need no permission when the backup has none', async () => {
    const target = await copyToNewPhone(await createSeededAdapters());

    expect(target.notifications.status.permission).toBe('undetermined');
  });

  test('of the replaced data lose their triggers and displayed notifications', async () => {
    const text = await createBackupText(await createSeededAdapters());
    const target = await createSeededAdapters();
    await createReminder(target, { repeat: 'daily' });
    target.clock.advanceTime(HOUR_MS);

    await restoreContent(target, text);

    expect([...target.notifications.triggers, ...target.notifications.displayed]).toEqual([]);
  });

  test('become fired when their time passed after the backup', async () => {
    const source = await createSeededAdapters();
    await createReminder(source);
    const target = await createSeededAdapters();
    target.clock.advanceTime(DAY_MS);

    await restoreContent(target, await createBackupText(source));

    expect((await readAllRows(target)).reminders).toMatchObject([{ state: 'fired' }]);
  });

  test('do not fail the restore when the scheduler rejects them', async () => {
    const text = await createBackupText(await createPopulatedAdapters());
    const target = await createSeededAdapters();
    target.notifications.isScheduleFailing = true;

    expect(await restoreContent(target, text)).toBeNull();
  });
});
