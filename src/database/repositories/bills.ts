import type { SqlExecutor } from '../../adapters/database';
import type { DateMove } from '../../domain/bills';
import type { BillOccurrence } from '../../types/reminder';
import { selectRow } from '../sql';

/** Counts the paid and the skipped occurrences of all bills. */
export async function countSettlements(executor: SqlExecutor): Promise<number> {
  const { rowCount } = await selectRow<{ rowCount: number }>(
    executor,
    `SELECT (SELECT count(*) FROM transactions WHERE billReminderId IS NOT NULL)
       + (SELECT count(*) FROM billSkips) AS rowCount`,
  );
  return rowCount;
}

export function listBillSkips(
  executor: SqlExecutor,
  reminderId: string,
): Promise<BillOccurrence[]> {
  return executor.execute('SELECT reminderId, dueDate FROM billSkips WHERE reminderId = ?', [
    reminderId,
  ]);
}

export async function insertBillSkip(
  executor: SqlExecutor,
  { reminderId, dueDate }: BillOccurrence,
): Promise<void> {
  await executor.execute(
    'INSERT INTO billSkips (reminderId, dueDate) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [reminderId, dueDate],
  );
}

export async function deleteBillSkip(
  executor: SqlExecutor,
  { reminderId, dueDate }: BillOccurrence,
): Promise<void> {
  await executor.execute('DELETE FROM billSkips WHERE reminderId = ? AND dueDate = ?', [
    reminderId,
    dueDate,
  ]);
}

/** Moves a payment or skip to another due date, unless that date already has one. */
export async function moveSettlement(
  transaction: SqlExecutor,
  reminderId: string,
  { fromDate, toDate }: DateMove,
): Promise<void> {
  const parameters = [toDate, reminderId, fromDate];
  await transaction.execute(
    'UPDATE OR IGNORE transactions SET billDueDate = ? WHERE billReminderId = ? AND billDueDate = ?',
    parameters,
  );
  await transaction.execute(
    'UPDATE OR IGNORE billSkips SET dueDate = ? WHERE reminderId = ? AND dueDate = ?',
    parameters,
  );
}
