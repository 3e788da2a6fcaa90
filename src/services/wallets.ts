import type { Adapters } from '../adapters/Adapters';
import type { SqlExecutor } from '../adapters/database';
import { FALLBACK_STARTER_KEYS } from '../database/repositories/fallbackCategories';
import { ensureStarterCategory } from '../database/repositories/starterCategories';
import { insertTransactions } from '../database/repositories/transactions';
import {
  deleteWalletRow,
  getWalletBalance,
  listWallets,
  updateWalletArchived,
  upsertWallet,
  type DeletedWallet,
} from '../database/repositories/wallets';
import { MAX_AMOUNT } from '../domain/money';
import { toNameKey } from '../domain/text';
import { buildTransaction } from '../domain/transactions';
import type { WalletInput } from '../types/wallet';

export interface BalanceCorrection {
  walletId: string;
  /** Minor units; may be zero or negative. */
  actualBalance: number;
  note: string;
}

export type CorrectionStatus = 'corrected' | 'unchanged' | 'tooLarge';

async function hasOtherActiveWallet(executor: SqlExecutor, walletId: string): Promise<boolean> {
  const wallets = await listWallets(executor);
  return wallets.some(wallet => !wallet.archived && wallet.id !== walletId);
}

/** Inserts or updates by `wallet.id`. */
export function saveWallet(
  { database, clock }: Adapters,
  wallet: WalletInput,
): Promise<'saved' | 'duplicateName'> {
  return database.runTransaction(async transaction => {
    const wallets = await listWallets(transaction);
    const nameKey = toNameKey(wallet.name);
    if (wallets.some(({ id, name }) => id !== wallet.id && toNameKey(name) === nameKey)) {
      return 'duplicateName';
    }
    await upsertWallet(transaction, wallet, clock.getCurrentTime());
    return 'saved';
  });
}

export function archiveWallet(
  { database }: Adapters,
  walletId: string,
): Promise<'archived' | 'lastActive'> {
  return database.runTransaction(async transaction => {
    if (!(await hasOtherActiveWallet(transaction, walletId))) {
      return 'lastActive';
    }
    await updateWalletArchived(transaction, walletId, true);
    return 'archived';
  });
}

/** Deletes a wallet that has no transactions. */
export function deleteWallet(
  { database }: Adapters,
  walletId: string,
): Promise<DeletedWallet | 'lastActive'> {
  return database.runTransaction(async transaction => {
    if (!(await hasOtherActiveWallet(transaction, walletId))) {
      return 'lastActive';
    }
    return deleteWalletRow(transaction, walletId);
  });
}

/** Records the difference between the real and the derived balance as an income or an expense. */
export function correctBalance(
  { database, clock }: Adapters,
  { walletId, actualBalance, note }: BalanceCorrection,
): Promise<CorrectionStatus> {
  return database.runTransaction(async transaction => {
    const difference = actualBalance - (await getWalletBalance(transaction, walletId));
    const amount = Math.abs(difference);
    if (amount === 0) {
      return 'unchanged';
    }
    if (amount > MAX_AMOUNT) {
      return 'tooLarge';
    }
    const type = difference > 0 ? 'income' : 'expense';
    const categoryId = await ensureStarterCategory(transaction, FALLBACK_STARTER_KEYS[type]);
    await insertTransactions(transaction, [
      buildTransaction({ type, amount, walletId, categoryId, note }, clock.getCurrentTime()),
    ]);
    return 'corrected';
  });
}
