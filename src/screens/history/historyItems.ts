import type { HistoryPage } from '../../database/repositories/historyPages';
import { getDayRange } from '../../domain/localTime';
import type { TransactionSummary } from '../../types/transaction';

export interface DayItem {
  kind: 'day';
  key: string;
  dayStart: number;
  /** Undefined for a day with only transfers. */
  net: number | undefined;
}

export interface RowItem {
  kind: 'row';
  key: string;
  transaction: TransactionSummary;
  isFirst: boolean;
  isLast: boolean;
}

export type HistoryItem = DayItem | RowItem;

/** Flattens pages into list items, with one heading for a day even when it spans pages. */
export function buildHistoryItems(pages: HistoryPage[]): HistoryItem[] {
  const rows = pages.flatMap(({ transactions, dayTotals }) =>
    transactions.map(transaction => {
      const dayStart = getDayRange(transaction.localOccurredAt).start;
      return { transaction, dayStart, net: dayTotals[dayStart] };
    }),
  );
  return rows.flatMap(({ transaction, dayStart, net }, index): HistoryItem[] => {
    const isFirst = rows[index - 1]?.dayStart !== dayStart;
    const isLast = rows[index + 1]?.dayStart !== dayStart;
    const row: RowItem = { kind: 'row', key: transaction.id, transaction, isFirst, isLast };
    return isFirst ? [{ kind: 'day', key: String(dayStart), dayStart, net }, row] : [row];
  });
}
