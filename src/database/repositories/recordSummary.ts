import type { SqlExecutor } from '../../adapters/database';
import { COUNTED_TABLE_NAMES, type RecordCounts } from '../../types/backup';
import { selectRow } from '../sql';

/** Returns the FROM clause of a table's rows, without notes in "Recently deleted". */
function buildRecordSource(tableName: string): string {
  return tableName === 'notes' ? 'notes WHERE deletedAt IS NULL' : tableName;
}

export function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  const counts = COUNTED_TABLE_NAMES.map(
    tableName => `(SELECT count(*) FROM ${buildRecordSource(tableName)}) AS ${tableName}`,
  );
  return selectRow(executor, `SELECT ${counts.join(', ')}`);
}

/** Returns when the oldest note, transaction or split was entered, or null when there is none. */
export async function findFirstRecordTime(executor: SqlExecutor): Promise<number | null> {
  // No index covers `createdAt`, but rowid follows the order of insertion.
  const firstRows = ['notes', 'transactions', 'splits'].map(
    tableName =>
      `SELECT * FROM (SELECT createdAt FROM ${buildRecordSource(tableName)} ORDER BY rowid LIMIT 1)`,
  );
  const { createdAt } = await selectRow<{ createdAt: number | null }>(
    executor,
    `SELECT min(createdAt) AS createdAt FROM (${firstRows.join(' UNION ALL ')})`,
  );
  return createdAt;
}
