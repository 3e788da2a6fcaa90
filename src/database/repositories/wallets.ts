import type { SqlExecutor } from '../../adapters/database';
import { toNameKey } from '../../domain/text';
import type { Wallet, WalletInput, WalletWithBalance } from '../../types/wallet';
import {
  insertRows,
  selectRow,
  updateRow,
  upsertRow,
  type ColumnValues,
  type SqlRow,
} from '../sql';

/** What undo needs: every column of the wallet, and the records whose link to it was cleared. */
export interface DeletedWallet {
  row: ColumnValues & { id: string };
  reminderIds: string[];
  merchantIds: string[];
}

const WALLET_COLUMNS = 'id, name, type, openingBalance, color, archived, createdAt';
const WALLET_ORDER = 'createdAt, rowid';

// One correlated sum per direction reads only a covering index; a join on OR scans the table.
const BALANCE_EXPRESSION = `openingBalance
  + (SELECT coalesce(sum(amount), 0) FROM transactions WHERE walletId = wallets.id AND type = 'income')
  - (SELECT coalesce(sum(amount), 0) FROM transactions WHERE walletId = wallets.id AND type = 'expense')
  - (SELECT coalesce(sum(amount), 0) FROM transactions WHERE walletId = wallets.id AND type = 'transfer')
  + (SELECT coalesce(sum(amount), 0) FROM transactions WHERE toWalletId = wallets.id)`;

const HAS_TRANSACTIONS_EXPRESSION = `EXISTS (SELECT 1 FROM transactions WHERE walletId = wallets.id)
  OR EXISTS (SELECT 1 FROM transactions WHERE toWalletId = wallets.id)`;

/** Lists every wallet, archived ones included, oldest first. */
export async function listWallets(executor: SqlExecutor): Promise<Wallet[]> {
  const rows = await executor.execute<SqlRow<Wallet>>(
    `SELECT ${WALLET_COLUMNS} FROM wallets ORDER BY ${WALLET_ORDER}`,
  );
  return rows.map(row => ({ ...row, archived: row.archived === 1 }));
}

export async function listWalletBalances(executor: SqlExecutor): Promise<WalletWithBalance[]> {
  const rows = await executor.execute<SqlRow<WalletWithBalance>>(
    `SELECT ${WALLET_COLUMNS}, ${BALANCE_EXPRESSION} AS balance,
       ${HAS_TRANSACTIONS_EXPRESSION} AS hasTransactions
     FROM wallets ORDER BY ${WALLET_ORDER}`,
  );
  return rows.map(row => ({
    ...row,
    archived: row.archived === 1,
    hasTransactions: row.hasTransactions === 1,
  }));
}

export async function getWalletBalance(executor: SqlExecutor, id: string): Promise<number> {
  const { balance } = await selectRow<{ balance: number }>(
    executor,
    `SELECT ${BALANCE_EXPRESSION} AS balance FROM wallets WHERE id = ?`,
    [id],
  );
  return balance;
}

export function upsertWallet(
  executor: SqlExecutor,
  wallet: WalletInput,
  now: number,
): Promise<void> {
  const { id, name, type, openingBalance, color } = wallet;
  return upsertRow(
    executor,
    'wallets',
    { id, name, nameKey: toNameKey(name), type, openingBalance, color },
    { archived: false, createdAt: now },
  );
}

export function updateWalletArchived(
  executor: SqlExecutor,
  id: string,
  archived: boolean,
): Promise<void> {
  return updateRow(executor, 'wallets', id, { archived });
}

/** The foreign keys reject a wallet that has transactions. */
export async function deleteWalletRow(
  transaction: SqlExecutor,
  id: string,
): Promise<DeletedWallet> {
  async function listLinkedIds(sql: string): Promise<string[]> {
    const rows = await transaction.execute<{ id: string }>(sql, [id]);
    return rows.map(row => row.id);
  }

  const reminderIds = await listLinkedIds('SELECT id FROM reminders WHERE billWalletId = ?');
  const merchantIds = await listLinkedIds('SELECT id FROM merchants WHERE walletId = ?');
  // rowid is part of the sort order, so undo restores it too.
  const row = await selectRow<DeletedWallet['row']>(
    transaction,
    'DELETE FROM wallets WHERE id = ? RETURNING rowid AS rowid, *',
    [id],
  );
  return { row, reminderIds, merchantIds };
}

export async function restoreWalletRow(
  transaction: SqlExecutor,
  { row, reminderIds, merchantIds }: DeletedWallet,
): Promise<void> {
  await insertRows(transaction, 'wallets', [row]);
  for (const reminderId of reminderIds) {
    await updateRow(transaction, 'reminders', reminderId, { billWalletId: row.id });
  }
  for (const merchantId of merchantIds) {
    await updateRow(transaction, 'merchants', merchantId, { walletId: row.id });
  }
}
