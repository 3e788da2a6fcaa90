import chunk from 'lodash-es/chunk';
import memoize from 'lodash-es/memoize';
import type { Adapters } from '../../adapters/Adapters';
import type { SqlExecutor } from '../../adapters/database';
import { insertCategory, listCategories } from '../../database/repositories/categories';
import { FALLBACK_STARTER_KEYS } from '../../database/repositories/fallbackCategories';
import { ensureStarterCategory } from '../../database/repositories/starterCategories';
import { insertTransactions } from '../../database/repositories/transactions';
import { listWallets, upsertWallet } from '../../database/repositories/wallets';
import { buildImportedCategory, buildImportedWallet } from '../../domain/csv/newRecords';
import { getUtcOffsetMinutes, MINUTE_MS, toInstant } from '../../domain/localTime';
import { toNameKey } from '../../domain/text';
import { buildTransaction } from '../../domain/transactions';
import type { CategoryKind } from '../../types/category';
import type { CsvTransaction, ImportPlan } from '../../types/csv';
import type { ProgressListener } from '../../types/progress';
import type { Transaction } from '../../types/transaction';

/** Each statement journals every index page that it changes, so small batches copy more pages. */
export const INSERT_BATCH_SIZE = 2000;

interface IdLookups {
  getWalletId(name: string): string;
  getCategoryId: Record<CategoryKind, (name: string | null) => string | null>;
}

function createIdLookup(records: { id: string; name: string }[]): (name: string) => string {
  const idsByNameKey = new Map(records.map(record => [toNameKey(record.name), record.id]));
  return memoize((name: string) => {
    const id = idsByNameKey.get(toNameKey(name));
    if (id === undefined) {
      throw new Error('The import plan names a wallet or category that is not stored');
    }
    return id;
  });
}

async function insertWallets(
  transaction: SqlExecutor,
  plan: ImportPlan,
  now: number,
): Promise<IdLookups['getWalletId']> {
  const storedCount = (await listWallets(transaction)).length;
  for (const [index, name] of plan.newWalletNames.entries()) {
    await upsertWallet(transaction, buildImportedWallet(name, storedCount + index), now);
  }
  return createIdLookup(await listWallets(transaction));
}

async function insertCategories(
  transaction: SqlExecutor,
  plan: ImportPlan,
  kind: CategoryKind,
): Promise<IdLookups['getCategoryId'][CategoryKind]> {
  const newCategories = plan.newCategories.filter(category => category.kind === kind);
  for (const [index, identity] of newCategories.entries()) {
    await insertCategory(transaction, buildImportedCategory(identity, index));
  }
  const fallbackId = plan.transactions.some(row => row.type === kind && row.categoryName === null)
    ? await ensureStarterCategory(transaction, FALLBACK_STARTER_KEYS[kind])
    : null;
  const categories = await listCategories(transaction);
  const getId = createIdLookup(categories.filter(category => category.kind === kind));
  return name => (name === null ? fallbackId : getId(name));
}

function toTransaction(row: CsvTransaction, lookups: IdLookups, now: number): Transaction {
  const { type, amount, note, localOccurredAt, toWalletName } = row;
  // Deriving the instant from the offset keeps a local time that daylight saving skips.
  const utcOffsetMinutes = getUtcOffsetMinutes(toInstant(localOccurredAt));
  return buildTransaction(
    {
      type,
      amount,
      note,
      utcOffsetMinutes,
      occurredAt: localOccurredAt - utcOffsetMinutes * MINUTE_MS,
      walletId: lookups.getWalletId(row.walletName),
      toWalletId: toWalletName === null ? null : lookups.getWalletId(toWalletName),
      categoryId: type === 'transfer' ? null : lookups.getCategoryId[type](row.categoryName),
    },
    now,
  );
}

/** Writes the plan's wallets, categories and transactions in one SQL transaction. */
export function applyImportPlan(
  { database, clock }: Adapters,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const lookups = {
      getWalletId: await insertWallets(transaction, plan, now),
      getCategoryId: {
        expense: await insertCategories(transaction, plan, 'expense'),
        income: await insertCategories(transaction, plan, 'income'),
      },
    };
    const batches = chunk(plan.transactions, INSERT_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await insertTransactions(
        transaction,
        batch.map(row => toTransaction(row, lookups, now)),
      );
      onProgress?.((index + 1) / batches.length);
    }
  });
}
