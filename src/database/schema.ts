import type { Database, SqlExecutor } from '../adapters/database';
import { MIGRATIONS } from './migrations';
import { selectRow } from './sql';

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  // WAL lowers the default, which can lose the last commit on a power failure.
  'synchronous = FULL',
  'foreign_keys = ON',
  // Android gives SQLite no temporary directory.
  'temp_store = MEMORY',
  'secure_delete = ON',
];

export class SchemaTooNewError extends Error {
  constructor(userVersion: number) {
    super(
      `Unsupported schema version: userVersion=${userVersion}, latestVersion=${LATEST_SCHEMA_VERSION}`,
    );
  }
}

export async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const row = await selectRow<{ user_version: number }>(executor, 'PRAGMA user_version');
  return row.user_version;
}

/** Opens and configures the connection. A database from a newer release is refused before any write. */
export async function connectDatabase(database: Database): Promise<void> {
  await database.open();
  const userVersion = await getSchemaVersion(database);
  if (userVersion > LATEST_SCHEMA_VERSION) {
    throw new SchemaTooNewError(userVersion);
  }
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.execute(`PRAGMA ${pragma}`);
  }
}

/** Applies every migration after `userVersion`. */
export async function applyMigrations(
  transaction: SqlExecutor,
  userVersion: number,
): Promise<void> {
  if (userVersion === LATEST_SCHEMA_VERSION) {
    return;
  }
  for (const statement of MIGRATIONS.slice(userVersion).flat()) {
    await transaction.execute(statement);
  }
  await transaction.execute(`PRAGMA user_version = ${LATEST_SCHEMA_VERSION}`);
}
