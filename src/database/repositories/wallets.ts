import type { SqlExecutor } from '../../adapters/database';
import { toNameKey } from '../../domain/text';
import type { Wallet, WalletInput, WalletWithBalance } from '../../types/wallet';
import { upsertRow, type SqlRow } from '../sql';

const WALLET_COLUMNS = 'id, name, type, openingBalance, color, archived, createdAt';
const WALLET_ORDER = 'createdAt, rowid';

// One correlated sum per direction reads only a covering index; a join on OR scans the table.
const BALANCE_EXPRESSION = `openingBalance
  + (SELECT coalesce(sum(amount), 0) FROM transactions WHERE walletId = wallets.id AND type = 'income')
  - (SELECT coalesce(sum(amount), 0) FROM transactions WHERE walletId = wallets.id AND type = 'expense')
  - (SELECT coalesce(sum(amount), 0) FROM transactions WHERE walletId = wallets.id AND type = 'transfer')
  + (SELECT coalesce(sum(amount), 0) FROM transactions WHERE toWalletId = wallets.id)`;

/** Lists every wallet, archived ones included, oldest first. */
export async function listWallets(executor: SqlExecutor): Promise<Wallet[]> {
  const rows = await executor.execute<SqlRow<Wallet>>(
    `SELECT ${WALLET_COLUMNS} FROM wallets ORDER BY ${WALLET_ORDER}`,
  );
  return rows.map(row => ({ ...row, archived: row.archived === 1 }));
}

export async function listWalletBalances(executor: SqlExecutor): Promise<WalletWithBalance[]> {
  const rows = await executor.execute<SqlRow<WalletWithBalance>>(
    `SELECT ${WALLET_COLUMNS}, ${BALANCE_EXPRESSION} AS balance FROM wallets ORDER BY ${WALLET_ORDER}`,
  );
  return rows.map(row => ({ ...row, archived: row.archived === 1 }));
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
