import chunk from 'lodash-es/chunk';
import type { Adapters } from '../../adapters/Adapters';
import type { SqlExecutor } from '../../adapters/database';
import { listEnabledReminders } from '../../database/repositories/reminders';
import { getSettings } from '../../database/repositories/settings';
import {
  deferForeignKeys,
  deleteAllRows,
  dropNonUniqueIndexes,
  findTableWithOrphanRow,
  insertValidRows,
} from '../../database/repositories/tables';
import { countBackupRows, ROWS_PER_BATCH } from '../../domain/backup/backupFile';
import {
  TABLE_NAMES,
  type Backup,
  type BackupTable,
  type RestoreRefusal,
  type TableName,
} from '../../types/backup';
import type { ProgressListener } from '../../types/progress';
import { createProgressCounter } from '../../utils/createProgressCounter';
import { ensurePermission } from '../reminders/permission';
import { resetNotifications } from '../reminders/reconcileReminders';

/** Adds the two settings that a backup leaves out. */
function completeSettings({ createdAt, tables }: Backup, lockEnabled: boolean): BackupTable {
  return {
    columns: [...tables.settings.columns, 'lockEnabled', 'lastBackupAt'],
    rows: tables.settings.rows.map(row => [...row, Number(lockEnabled), createdAt]),
  };
}

/** Stops at the first table whose rows violate a constraint, and returns its name. */
async function replaceRows(
  transaction: SqlExecutor,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<TableName | undefined> {
  const addProgress = createProgressCounter(countBackupRows(backup), onProgress);
  const { lockEnabled } = await getSettings(transaction);
  const tables = { ...backup.tables, settings: completeSettings(backup, lockEnabled) };
  // A fee can be in an earlier batch than its transfer.
  await deferForeignKeys(transaction);
  // Building an index once is faster than updating it for each deleted and each inserted row.
  const indexStatements = await dropNonUniqueIndexes(transaction);
  await deleteAllRows(transaction);
  for (const tableName of TABLE_NAMES) {
    const { columns } = tables[tableName];
    for (const rows of chunk(tables[tableName].rows, ROWS_PER_BATCH)) {
      if ((await insertValidRows(transaction, tableName, { columns, rows })) < rows.length) {
        return tableName;
      }
      addProgress(rows.length);
    }
  }
  for (const statement of indexStatements) {
    await transaction.execute(statement);
  }
  return findTableWithOrphanRow(transaction);
}

async function rescheduleReminders(adapters: Adapters): Promise<void> {
  const reminders = await listEnabledReminders(adapters.database, adapters.clock.getCurrentTime());
  // A new phone has not been asked for the permission yet, and would stay silent.
  if (reminders.length > 0) {
    await ensurePermission(adapters);
  }
  await resetNotifications(adapters);
}

/** Replaces all data with a backup from `readBackup`. A refusal or a rejection changes nothing. */
export async function restoreBackup(
  adapters: Adapters,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<RestoreRefusal | null> {
  const { database, logger } = adapters;
  // An error's class does not survive `runTransaction`, so this tells a refusal from a fault.
  let invalidTableName: TableName | undefined;
  try {
    await database.runTransaction(async transaction => {
      invalidTableName = await replaceRows(transaction, backup, onProgress);
      if (invalidTableName) {
        throw new Error(`Backup violates a constraint: tableName=${invalidTableName}`);
      }
    });
  } catch (error) {
    if (invalidTableName) {
      return { reason: 'invalidRows', tableName: invalidTableName };
    }
    throw error;
  }
  // The data is already replaced, and the next launch or resume reconciles again.
  await rescheduleReminders(adapters).catch(logger.logError);
  return null;
}
