import { Platform } from 'react-native';
import { LibraryDirectoryPath, mkdir } from 'react-native-fs';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
  type Transaction,
} from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../database';

const CONNECTION_OPTIONS = { name: 'bekal.sqlite', location: 'database' };

/** Creates the directory that `RNNitroSQLite_DatabaseLocation` in Info.plist selects, outside iCloud backup. */
function createIosDirectory(): Promise<void> {
  return mkdir(`${LibraryDirectoryPath}/Application Support/${CONNECTION_OPTIONS.location}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}

function openConnection(): NitroSQLiteConnection {
  try {
    return open(CONNECTION_OPTIONS);
  } catch (error) {
    // The native connection outlives a reload of the JavaScript runtime.
    if (!String(error).includes('already open')) {
      throw error;
    }
    NitroSQLite.native.close(CONNECTION_OPTIONS.name);
    return open(CONNECTION_OPTIONS);
  }
}

async function executeStatement<Row>(
  target: Pick<Transaction, 'executeAsync'>,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const { rows } = await target.executeAsync(sql, parameters);
  return rows._array as Row[];
}

export function createNativeDatabase(): Database {
  let connection: NitroSQLiteConnection | undefined;

  function getConnection(): NitroSQLiteConnection {
    if (connection === undefined) {
      throw new Error(`Database is not open: name=${CONNECTION_OPTIONS.name}`);
    }
    return connection;
  }

  return {
    async open() {
      if (Platform.OS === 'ios') {
        await createIosDirectory();
      }
      connection ??= openConnection();
    },

    execute: async (sql, parameters) => executeStatement(getConnection(), sql, parameters),

    runTransaction: async callback =>
      getConnection().transaction(async transaction => {
        const executor: SqlExecutor = {
          execute: (sql, parameters) => executeStatement(transaction, sql, parameters),
        };
        try {
          const result = await callback(executor);
          // The library's own COMMIT blocks the JS thread on fsync and is not rolled back when it
          // fails. A COMMIT issued here is; the library then commits an empty transaction.
          await executor.execute('COMMIT');
          await executor.execute('BEGIN');
          return result;
        } catch (error) {
          // On a full disk SQLite may roll back by itself, and the failure of the library's ROLLBACK
          // would then replace `error`. A savepoint opens a transaction if none is active.
          await executor.execute('SAVEPOINT beforeRollback');
          throw error;
        }
      }),
  };
}
