import type { SqlExecutor } from '../../adapters/database';
import type { ScanRecord } from '../../types/scan';
import { insertRows } from '../sql';

export const MAX_SCAN_COUNT = 200;

const NEWEST_FIRST = 'ORDER BY scannedAt DESC, rowid DESC';

export function listRecentScans(executor: SqlExecutor, count: number): Promise<ScanRecord[]> {
  return executor.execute(
    `SELECT id, format, value, scannedAt FROM scans ${NEWEST_FIRST} LIMIT ?`,
    [count],
  );
}

/** Inserts `scan`, and deletes the oldest others so that at most `MAX_SCAN_COUNT` remain. */
export async function insertScan(transaction: SqlExecutor, scan: ScanRecord): Promise<void> {
  await transaction.execute(
    `DELETE FROM scans WHERE id NOT IN (SELECT id FROM scans ${NEWEST_FIRST} LIMIT ?)`,
    [MAX_SCAN_COUNT - 1],
  );
  await insertRows(transaction, 'scans', [{ ...scan }]);
}

export async function deleteScan(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM scans WHERE id = ?', [id]);
}

export async function deleteAllScans(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM scans');
}
