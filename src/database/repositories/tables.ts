/** Whole-table reads and writes for backup, restore and erase. They adapt to each table's columns. */
import type { Database, SqlExecutor } from '../../adapters/database';
import { ROW_SEPARATOR, ROWS_PER_BATCH } from '../../domain/backup/backupFile';
import {
  TABLE_NAMES,
  type BackupTable,
  type ColumnDefinition,
  type TableName,
} from '../../types/backup';
import { buildRowSource, selectRow } from '../sql';

const CHILD_FIRST_TABLE_NAMES = [...TABLE_NAMES].reverse();

/** The lock belongs to the device, and a file's own date replaces `lastBackupAt`. */
const EXCLUDED_COLUMNS = ['settings.lockEnabled', 'settings.lastBackupAt'];

interface RowBatch {
  /** One JSON array for each row, joined by `ROW_SEPARATOR`. */
  text: string;
  rowCount: number;
  lastRowId: number;
}

export async function listBackupColumns(
  executor: SqlExecutor,
  tableName: TableName,
): Promise<ColumnDefinition[]> {
  const definitions = await executor.execute<ColumnDefinition>(
    'SELECT name, type FROM pragma_table_info(?)',
    [tableName],
  );
  return definitions.filter(({ name }) => !EXCLUDED_COLUMNS.includes(`${tableName}.${name}`));
}

export async function countAllRows(executor: SqlExecutor): Promise<number> {
  const counts = TABLE_NAMES.map(tableName => `(SELECT count(*) FROM ${tableName})`);
  const { rowCount } = await selectRow<{ rowCount: number }>(
    executor,
    `SELECT ${counts.join(' + ')} AS rowCount`,
  );
  return rowCount;
}

/** Serializes the rows after `afterRowId`, if any. SQLite writes the JSON, off the JavaScript thread. */
export async function readRowBatch(
  executor: SqlExecutor,
  tableName: TableName,
  columns: string[],
  afterRowId: number,
): Promise<RowBatch | undefined> {
  // The text keeps the order of the subquery. An ORDER BY in the aggregate would sort it again.
  const [batch] = await executor.execute<RowBatch>(
    `SELECT group_concat(rowText, ?) AS text, count(*) AS rowCount, max(rowId) AS lastRowId
     FROM (
       SELECT rowid AS rowId, json_array(${columns.join(', ')}) AS rowText
       FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?
     )
     HAVING rowCount > 0`,
    [ROW_SEPARATOR, afterRowId, ROWS_PER_BATCH],
  );
  return batch;
}

/**
 * Inserts the rows that satisfy the table's NOT NULL, CHECK and UNIQUE constraints, and returns
 * their count. `columns` become SQL text, so they must be among those of `listBackupColumns`.
 */
export async function insertValidRows(
  transaction: SqlExecutor,
  tableName: TableName,
  { columns, rows }: BackupTable,
): Promise<number> {
  const { sql, parameters } = buildRowSource(columns, rows);
  await transaction.execute(
    `INSERT OR IGNORE INTO ${tableName} (${columns.join(', ')}) ${sql}`,
    parameters,
  );
  const { rowCount } = await selectRow<{ rowCount: number }>(
    transaction,
    'SELECT changes() AS rowCount',
  );
  return rowCount;
}

/** Lets a row precede the row that it references, until the transaction ends. */
export async function deferForeignKeys(transaction: SqlExecutor): Promise<void> {
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
}

export async function findTableWithOrphanRow(
  executor: SqlExecutor,
): Promise<TableName | undefined> {
  const [violation] = await executor.execute<{ table: TableName }>(
    'SELECT * FROM pragma_foreign_key_check LIMIT 1',
  );
  return violation?.table;
}

/** Drops the indexes that enforce no constraint, and returns the statements that create them. */
export async function dropNonUniqueIndexes(transaction: SqlExecutor): Promise<string[]> {
  const indexes = await transaction.execute<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE sql LIKE 'CREATE INDEX %' ORDER BY rowid",
  );
  for (const { name } of indexes) {
    await transaction.execute(`DROP INDEX ${name}`);
  }
  return indexes.map(({ sql }) => sql);
}

export async function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  for (const tableName of CHILD_FIRST_TABLE_NAMES) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
}

export async function dropAllTables(transaction: SqlExecutor): Promise<void> {
  for (const tableName of CHILD_FIRST_TABLE_NAMES) {
    await transaction.execute(`DROP TABLE ${tableName}`);
  }
}

/** Shrinks the database file and empties its write-ahead log, which still holds deleted rows. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.execute('VACUUM');
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
