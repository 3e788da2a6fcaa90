import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import chunk from 'lodash-es/chunk';
import type { SqlExecutor } from '../../adapters/database';
import type { PickedFile } from '../../adapters/files';
import { listBackupColumns } from '../../database/repositories/tables';
import { LATEST_SCHEMA_VERSION } from '../../database/schema';
import {
  countBackupRows,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  ROWS_PER_BATCH,
} from '../../domain/backup/backupFile';
import { createRowValidator, findTableWithoutRequiredRow } from '../../domain/backup/rowValidation';
import { TABLE_NAMES, type Backup, type ParsedBackup, type TableName } from '../../types/backup';
import type { ProgressListener } from '../../types/progress';
import { createProgressCounter } from '../../utils/createProgressCounter';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** The part of the progress bar that stands for reading the file; validation fills the rest. */
const READ_FRACTION = 0.4;

async function findInvalidTable(
  executor: SqlExecutor,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<TableName | undefined> {
  const addProgress = createProgressCounter(countBackupRows(backup), onProgress);
  for (const tableName of TABLE_NAMES) {
    const { columns, rows } = backup.tables[tableName];
    const isRowValid = createRowValidator(
      tableName,
      await listBackupColumns(executor, tableName),
      columns,
    );
    if (!isRowValid) {
      return tableName;
    }
    for (const batch of chunk(rows, ROWS_PER_BATCH)) {
      if (!batch.every(isRowValid)) {
        return tableName;
      }
      addProgress(batch.length);
      await yieldToEventLoop();
    }
  }
  return findTableWithoutRequiredRow(backup);
}

/** Reads and validates `file` without writing to the database. */
export async function readBackup(
  executor: SqlExecutor,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<ParsedBackup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    return { refusal: { reason: 'tooLarge' } };
  }
  const text = legacyHookDecode(await file.readBytes());
  onProgress(READ_FRACTION);
  await yieldToEventLoop();
  const parsed = parseBackup(text, LATEST_SCHEMA_VERSION);
  if ('refusal' in parsed) {
    return parsed;
  }
  const tableName = await findInvalidTable(executor, parsed.backup, fraction =>
    onProgress(READ_FRACTION + fraction * (1 - READ_FRACTION)),
  );
  return tableName ? { refusal: { reason: 'invalidRows', tableName } } : parsed;
}
