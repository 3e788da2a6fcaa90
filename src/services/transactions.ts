import type { Adapters } from '../adapters/Adapters';
import type { SqlExecutor } from '../adapters/database';
import { upsertMerchant } from '../database/repositories/merchants';
import { markItemsExpensed } from '../database/repositories/notes';
import { upsertSplit } from '../database/repositories/splits';
import { ensureStarterCategory } from '../database/repositories/starterCategories';
import {
  deleteTransaction,
  findBillPayment,
  findTransaction,
  findTransferFee,
  upsertTransaction,
} from '../database/repositories/transactions';
import { findCrossedBudget, type ActiveBudget } from '../domain/budgets';
import { toLocalTimestamp } from '../domain/localTime';
import { buildTransaction } from '../domain/transactions';
import type { ExpenseSource, Transaction } from '../types/transaction';
import { listBudgetsAt } from './budgets';

/** A transaction and, for a transfer, the expense that is its fee. */
export interface TransactionWithFee {
  record: Transaction;
  fee: Transaction | null;
}

export interface SaveTransactionInput {
  record: Transaction;
  /** Minor units; 0 for no fee. */
  feeAmount: number;
  source?: ExpenseSource;
}

export type SaveTransactionResult =
  | {
      status: 'saved';
      /** The budget that this save took to its warning level or over its limit. */
      crossedBudget: ActiveBudget | null;
    }
  | { status: 'billAlreadyPaid' };

/** Finds a transaction. The id of a fee resolves to its transfer, with which it is edited. */
export async function findTransactionWithFee(
  executor: SqlExecutor,
  id: string,
): Promise<TransactionWithFee | null> {
  const record = await findTransaction(executor, id);
  if (record?.feeForTransferId) {
    return findTransactionWithFee(executor, record.feeForTransferId);
  }
  return record && { record, fee: await findTransferFee(executor, id) };
}

async function saveFee(
  transaction: SqlExecutor,
  transfer: Transaction,
  feeAmount: number,
  now: number,
): Promise<void> {
  const storedFee = await findTransferFee(transaction, transfer.id);
  if (feeAmount === 0) {
    if (storedFee) {
      await deleteTransaction(transaction, storedFee.id);
    }
    return;
  }
  const fee = buildTransaction(
    {
      ...storedFee,
      type: 'expense',
      amount: feeAmount,
      walletId: transfer.walletId,
      categoryId: storedFee?.categoryId ?? (await ensureStarterCategory(transaction, 'fees')),
      occurredAt: transfer.occurredAt,
      utcOffsetMinutes: transfer.utcOffsetMinutes,
      feeForTransferId: transfer.id,
    },
    now,
  );
  await upsertTransaction(transaction, fee);
}

async function updateSource(
  transaction: SqlExecutor,
  { id, categoryId, walletId }: Transaction,
  source: ExpenseSource | undefined,
): Promise<void> {
  if (source?.kind === 'checklist') {
    await markItemsExpensed(transaction, source.noteId, source.itemIds, id);
  } else if (source?.kind === 'merchant' && categoryId !== null) {
    await upsertMerchant(transaction, { id: source.merchantKey, categoryId, walletId });
  } else if (source?.kind === 'split') {
    await upsertSplit(transaction, { ...source.split, expenseId: id });
  }
}

/** Inserts or updates by `record.id`, so that repeating a call writes one row. */
export function saveTransaction(
  { database, clock }: Adapters,
  { record, feeAmount, source }: SaveTransactionInput,
): Promise<SaveTransactionResult> {
  const bill = source?.kind === 'bill' ? source : undefined;
  return database.runTransaction(async transaction => {
    const payment = bill && (await findBillPayment(transaction, bill.reminderId, bill.dueDate));
    if (payment && payment.id !== record.id) {
      return { status: 'billAlreadyPaid' };
    }
    const localOccurredAt = toLocalTimestamp(record.occurredAt, record.utcOffsetMinutes);
    const budgetsBefore = await listBudgetsAt(transaction, localOccurredAt);

    const billFields = bill && { billReminderId: bill.reminderId, billDueDate: bill.dueDate };
    await upsertTransaction(transaction, { ...record, ...billFields });
    await saveFee(transaction, record, feeAmount, clock.getCurrentTime());
    await updateSource(transaction, record, source);

    const budgetsAfter = await listBudgetsAt(transaction, localOccurredAt);
    return { status: 'saved', crossedBudget: findCrossedBudget(budgetsBefore, budgetsAfter) };
  });
}

/** Undoes a deletion. Repeating the call changes nothing. */
export function restoreTransaction(
  { database }: Adapters,
  { record, fee }: TransactionWithFee,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await upsertTransaction(transaction, record);
    if (fee) {
      await upsertTransaction(transaction, fee);
    }
  });
}
