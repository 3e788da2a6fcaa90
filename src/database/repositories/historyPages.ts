import type { SqlExecutor } from '../../adapters/database';
import { getDayRange } from '../../domain/localTime';
import type { TransactionFilter, TransactionSummary } from '../../types/transaction';
import {
  getDayTotals,
  listTransactionPage,
  type DayTotals,
  type HistoryCursor,
  type PageDirection,
} from './history';

export interface PagePosition {
  direction: PageDirection;
  cursor: HistoryCursor | null;
}

export const FIRST_PAGE_POSITION: PagePosition = { direction: 'older', cursor: null };

export interface HistoryPage {
  /** Newest first. */
  transactions: TransactionSummary[];
  /** Totals of whole days, including their rows on other pages. */
  dayTotals: DayTotals;
  previousPosition: PagePosition | null;
  nextPosition: PagePosition | null;
}

function toPosition(
  direction: PageDirection,
  row: HistoryCursor | null | undefined,
): PagePosition | null {
  return row ? { direction, cursor: { localOccurredAt: row.localOccurredAt, id: row.id } } : null;
}

export async function getHistoryPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { direction, cursor }: PagePosition,
  pageSize: number,
): Promise<HistoryPage> {
  const rows = await listTransactionPage(executor, filter, cursor, pageSize + 1, direction);
  const lookaheadRow = rows[pageSize];
  const isOlder = direction === 'older';
  const transactions = isOlder ? rows.slice(0, pageSize) : rows.slice(0, pageSize).reverse();
  const newestRow = transactions[0];
  const oldestRow = transactions.at(-1);
  const dayTotals =
    newestRow && oldestRow
      ? await getDayTotals(executor, filter, {
          start: getDayRange(oldestRow.localOccurredAt).start,
          end: getDayRange(newestRow.localOccurredAt).end,
        })
      : {};
  return {
    transactions,
    dayTotals,
    previousPosition: toPosition('newer', isOlder ? cursor : lookaheadRow),
    nextPosition: toPosition('older', isOlder ? lookaheadRow && oldestRow : cursor),
  };
}
