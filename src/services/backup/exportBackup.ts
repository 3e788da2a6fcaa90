import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Adapters } from '../../adapters/Adapters';
import type { SqlExecutor } from '../../adapters/database';
import { updateSettings } from '../../database/repositories/settings';
import { countAllRows, listBackupColumns, readRowBatch } from '../../database/repositories/tables';
import { LATEST_SCHEMA_VERSION } from '../../database/schema';
import {
  createBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
  serializeBackup,
  type SerializedTable,
} from '../../domain/backup/backupFile';
import { toLocalTimestamp } from '../../domain/localTime';
import { TABLE_NAMES } from '../../types/backup';
import type { ProgressListener } from '../../types/progress';
import { createProgressCounter } from '../../utils/createProgressCounter';

export type BackupDestination = 'save' | 'share';

async function serializeTables(
  transaction: SqlExecutor,
  onProgress: ProgressListener,
): Promise<SerializedTable[]> {
  const addProgress = createProgressCounter(await countAllRows(transaction), onProgress);
  const tables: SerializedTable[] = [];
  for (const tableName of TABLE_NAMES) {
    const columns = (await listBackupColumns(transaction, tableName)).map(({ name }) => name);
    const rowBatches: string[] = [];
    let batch = await readRowBatch(transaction, tableName, columns, 0);
    while (batch) {
      rowBatches.push(batch.text);
      addProgress(batch.rowCount);
      batch = await readRowBatch(transaction, tableName, columns, batch.lastRowId);
    }
    tables.push({ tableName, columns, rowBatches });
  }
  return tables;
}

/** Hands a snapshot of every table to the save dialog or the share sheet, and records its date. */
export async function exportBackup(
  { clock, database, files, logger }: Adapters,
  destination: BackupDestination,
  onProgress: ProgressListener,
): Promise<'saved' | 'shared' | 'cancelled' | 'tooLarge'> {
  const createdAt = clock.getCurrentTime();
  // The transaction keeps other writes, such as a delivered reminder's, from falling between batches.
  const tables = await database.runTransaction(transaction =>
    serializeTables(transaction, onProgress),
  );
  const file = {
    name: createBackupFileName(toLocalTimestamp(createdAt)),
    mimeType: 'application/json',
    text: serializeBackup(LATEST_SCHEMA_VERSION, createdAt, tables),
  };
  // A file that restore would refuse must not pass for a backup.
  if (utf8fromStringLoose(file.text).length > MAX_BACKUP_BYTE_COUNT) {
    return 'tooLarge';
  }
  const outcome = await (destination === 'save' ? files.saveFile(file) : files.shareFile(file));
  if (outcome !== 'cancelled') {
    // The file exists even when a full disk refuses this write.
    await updateSettings(database, { lastBackupAt: createdAt }).catch(logger.logError);
  }
  return outcome;
}
