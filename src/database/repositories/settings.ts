import type { SqlExecutor } from '../../adapters/database';
import type { Settings } from '../../types/settings';
import { insertRows, selectRow, updateRow, type SqlRow } from '../sql';

const SETTINGS_ROW_ID = 1;

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await selectRow<SqlRow<Settings>>(
    executor,
    'SELECT currencySymbol, decimals, lockEnabled, language, monthStartDay, lastBackupAt FROM settings',
  );
  return { ...row, lockEnabled: row.lockEnabled === 1 };
}

export function insertSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  return insertRows(executor, 'settings', [{ id: SETTINGS_ROW_ID, ...settings }]);
}

export function updateSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return updateRow(executor, 'settings', SETTINGS_ROW_ID, changes);
}
