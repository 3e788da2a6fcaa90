import type { SqlExecutor, SqlValue } from '../../adapters/database';
import { toLocalTimestamp } from '../../domain/localTime';
import { toSearchText } from '../../domain/text';
import type { Transaction } from '../../types/transaction';
import { insertRows, upsertRow, type ColumnValues } from '../sql';

function toColumnValues(record: Transaction): ColumnValues & { id: string } {
  return {
    ...record,
    localOccurredAt: toLocalTimestamp(record.occurredAt, record.utcOffsetMinutes),
    searchText: toSearchText(record.note),
  };
}

async function findTransactionWhere(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Transaction | null> {
  const [row] = await executor.execute<Transaction>(
    `SELECT id, type, amount, walletId, toWalletId, categoryId, occurredAt, utcOffsetMinutes, note,
       createdAt, feeForTransferId, billReminderId, billDueDate
     FROM transactions WHERE ${condition}`,
    parameters,
  );
  return row ?? null;
}

export function findTransaction(executor: SqlExecutor, id: string): Promise<Transaction | null> {
  return findTransactionWhere(executor, 'id = ?', [id]);
}

export function findTransferFee(
  executor: SqlExecutor,
  transferId: string,
): Promise<Transaction | null> {
  return findTransactionWhere(executor, 'feeForTransferId = ?', [transferId]);
}

export function findBillPayment(
  executor: SqlExecutor,
  reminderId: string,
  dueDate: string,
): Promise<Transaction | null> {
  return findTransactionWhere(executor, 'billReminderId = ? AND billDueDate = ?', [
    reminderId,
    dueDate,
  ]);
}

export function insertTransactions(executor: SqlExecutor, records: Transaction[]): Promise<void> {
  return insertRows(executor, 'transactions', records.map(toColumnValues));
}

export function upsertTransaction(executor: SqlExecutor, record: Transaction): Promise<void> {
  return upsertRow(executor, 'transactions', toColumnValues(record));
}

/** Deletes a transaction. The foreign key deletes a transfer's fee with it. */
export async function deleteTransaction(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM transactions WHERE id = ?', [id]);
}
