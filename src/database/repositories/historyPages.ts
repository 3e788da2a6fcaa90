import type { SqlExecutor } from '../../adapters/database';
import { getDayRange } from '../../domain/localTime';
import type { TransactionFilter, TransactionSummary } from '../../types/transaction';
import { getDayTotals, listTransactionPage, type DayTotals, type HistoryCursor } from './history';

export interface HistoryPage {
  /** Newest first. */
  transactions: TransactionSummary[];
  /** Totals of whole days, including their rows on other pages. */
  dayTotals: DayTotals;
  nextCursor: HistoryCursor | null;
}

export async function getHistoryPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  cursor: HistoryCursor | null,
  pageSize: number,
): Promise<HistoryPage> {
  const transactions = await listTransactionPage(executor, filter, cursor, pageSize);
  const newestRow = transactions[0];
  const oldestRow = transactions.at(-1);
  const dayTotals =
    newestRow && oldestRow
      ? await getDayTotals(executor, filter, {
          start: getDayRange(oldestRow.localOccurredAt).start,
          end: getDayRange(newestRow.localOccurredAt).end,
        })
      : {};
  return { transactions, dayTotals, nextCursor: transactions[pageSize - 1] ?? null };
}
