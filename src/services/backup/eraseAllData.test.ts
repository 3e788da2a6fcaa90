import mapValues from 'lodash-es/mapValues';
import noop from 'lodash-es/noop';
import omit from 'lodash-es/omit';
import { createBackupText, createPopulatedAdapters, readAllRows } from '../../../test/backup';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { SimulatedFault } from '../../../test/fakes/SimulatedFault';
import { HOUR_MS } from '../../domain/localTime';
import { eraseAllData } from './eraseAllData';

async function readRowsWithoutIds(adapters) {
  return mapValues(await readAllRows(adapters), rows => rows.map(row => omit(row, 'id')));
}

test('leaves exactly the rows of a fresh install', async () => {
  const adapters = await createPopulatedAdapters();

  await eraseAllData(adapters, noop);

  expect(await readRowsWithoutIds(adapters)).toEqual(
    await readRowsWithoutIds(await createSeededAdapters()),
  );
});

test('cancels every trigger and displayed notification', async () => {
  const adapters = await createPopulatedAdapters();
  adapters.clock.advanceTime(HOUR_MS);

  await eraseAllData(adapters, noop);

  expect([...adapters.notifications.triggers, ...adapters.notifications.displayed]).toEqual([]);
});

test('deletes cached files, also when cancelling notifications fails', async () => {
  const adapters = await createPopulatedAdapters();
  await createBackupText(adapters);
  adapters.notifications.cancelAll = () => Promise.reject(new SimulatedFault('cancelAll failed'));

  await eraseAllData(adapters, noop);

  expect(adapters.files.cachedFiles).toEqual([]);
});

test('releases the pages of the erased rows', async () => {
  const adapters = await createSeededAdapters();
  await createNote(adapters, { body: 'secret'.repeat(10_000) });

  await eraseAllData(adapters, noop);

  expect(await adapters.database.execute('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

test('truncates the write-ahead log after the last write', async () => {
  const adapters = await createPopulatedAdapters();
  const statements = [];
  adapters.database.interceptStatements(sql => statements.push(sql));

  await eraseAllData(adapters, noop);

  expect(statements.at(-1)).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
});

test('keeps every row and trigger when seeding fails', async () => {
  const adapters = await createPopulatedAdapters();
  const expectedRows = await readAllRows(adapters);
  const expectedTriggers = new Map(adapters.notifications.triggers);
  adapters.database.failStatements(sql => sql.includes('INSERT INTO categories'));

  await expect(eraseAllData(adapters, noop)).rejects.toThrow('SQLITE_IOERR');

  expect(await readAllRows(adapters)).toEqual(expectedRows);
  expect(adapters.notifications.triggers).toEqual(expectedTriggers);
});
