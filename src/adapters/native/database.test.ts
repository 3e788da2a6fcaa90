import { mkdir } from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { executeWasmStatement } from '../../../test/fakes/sqliteDriver';
import { createNativeDatabase } from './database';

jest.mock('react-native-fs', () => ({ LibraryDirectoryPath: '/Library', mkdir: jest.fn() }));

// Only the C++ object is replaced, so the library's own queue and transaction code run.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = {};
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

let connection;
let failingSql;

function executeNative(_name, sql, parameters = []) {
  if (sql === failingSql) {
    throw new Error(`SQLITE_FULL: sql=${sql}`);
  }
  try {
    return { results: executeWasmStatement(connection, sql, parameters) };
  } catch (error) {
    // sqlite-wasm lives outside Jest's sandbox, so the library would not recognize its error class.
    throw new Error(error.message);
  }
}

async function openDatabase() {
  const database = createNativeDatabase();
  await database.open();
  await database.execute('CREATE TABLE numbers (value INTEGER)');
  return database;
}

const insertNumber = (executor, value) =>
  executor.execute('INSERT INTO numbers VALUES (?)', [value]);
const listNumbers = database => database.execute('SELECT value FROM numbers');

jest.mock('react-native-nitro-sqlite', () => {
  const library = jest.requireActual('react-native-nitro-sqlite');
  return { ...library, open: jest.fn(library.open) };
});

beforeEach(() => {
  connection = new globalThis.sqlite3.oo1.DB(':memory:');
  failingSql = null;
  Object.assign(NitroSQLite.native, {
    open: jest.fn(),
    close: jest.fn(),
    execute: executeNative,
    executeAsync: async (...callArguments) => executeNative(...callArguments),
  });
});

afterEach(() => open.mock.results.at(-1).value.close());

test('excludes the database directory from iCloud backup', async () => {
  await openDatabase();

  expect(mkdir).toHaveBeenCalledWith('/Library/Application Support/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('closes and reopens a connection that outlived a JavaScript reload', async () => {
  NitroSQLite.native.open.mockImplementationOnce(() => {
    throw new Error('Database bekal.sqlite is already open.');
  });

  await openDatabase();

  expect(NitroSQLite.native.close).toHaveBeenCalledWith('bekal.sqlite');
});

test('commits a transaction', async () => {
  const database = await openDatabase();

  await database.runTransaction(transaction => insertNumber(transaction, 1));

  expect(await listNumbers(database)).toEqual([{ value: 1 }]);
});

test('rolls back a transaction whose COMMIT fails', async () => {
  const database = await openDatabase();
  failingSql = 'COMMIT';

  await expect(
    database.runTransaction(transaction => insertNumber(transaction, 1)),
  ).rejects.toThrow('SQLITE_FULL');

  expect(await listNumbers(database)).toEqual([]);
});

test('reports a full disk after SQLite rolls back by itself', async () => {
  const database = await openDatabase();
  await database.execute('PRAGMA max_page_count = 1');

  const write = database.runTransaction(async transaction => {
    await insertNumber(transaction, 1);
    await insertNumber(transaction, 'x'.repeat(10_000));
  });

  await expect(write).rejects.toThrow('SQLITE_FULL');
  expect(await listNumbers(database)).toEqual([]);
});
