import type { SqlExecutor } from '../../adapters/database';
import { DAY_MS } from '../../domain/localTime';
import type { LocalRange, TransactionFilter, TransactionSummary } from '../../types/transaction';
import { selectRow, type SqlFragment } from '../sql';
import { buildFilterCondition } from './historyFilter';

/** The sort key of a row. */
export type HistoryCursor = Pick<TransactionSummary, 'localOccurredAt' | 'id'>;

export interface PeriodTotals {
  income: number;
  expense: number;
}

export interface FilterTotals extends PeriodTotals {
  transfer: number;
  transactionCount: number;
}

/** Income minus expense, by the local timestamp at which a day starts. */
export type DayTotals = Record<number, number>;

// With a type filter the planner prefers transactionsByPeriod, which needs a table lookup per row.
export const TRANSACTIONS_BY_TIME = 'transactions t INDEXED BY transactionsByTime';

/** Builds a SELECT of `TransactionSummary` rows from `source`, in which `t` is the transaction. */
export function buildSummarySelect(source: string): string {
  return `SELECT t.id, t.type, t.amount, t.localOccurredAt, t.occurredAt, t.note,
      wallet.name AS walletName, toWallet.name AS toWalletName,
      category.name AS categoryName, category.color AS categoryColor, category.icon AS categoryIcon
    FROM ${source}
    LEFT JOIN wallets wallet ON wallet.id = t.walletId
    LEFT JOIN wallets toWallet ON toWallet.id = t.toWalletId
    LEFT JOIN categories category ON category.id = t.categoryId`;
}

export function buildPageQuery(
  filter: TransactionFilter,
  cursor: HistoryCursor | null,
  pageSize: number,
): SqlFragment {
  const where = buildFilterCondition(
    filter,
    cursor && {
      sql: `(t.localOccurredAt, t.id) < (?, ?)`,
      parameters: [cursor.localOccurredAt, cursor.id],
    },
  );
  return {
    sql: `${buildSummarySelect(TRANSACTIONS_BY_TIME)} WHERE ${where.sql}
      ORDER BY t.localOccurredAt DESC, t.id DESC LIMIT ?`,
    parameters: [...where.parameters, pageSize],
  };
}

/** Lists up to `pageSize` transactions that are older than `cursor`, newest first. */
export function listTransactionPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  cursor: HistoryCursor | null,
  pageSize: number,
): Promise<TransactionSummary[]> {
  const { sql, parameters } = buildPageQuery(filter, cursor, pageSize);
  return executor.execute(sql, parameters);
}

export function getPeriodTotals(executor: SqlExecutor, range: LocalRange): Promise<PeriodTotals> {
  return selectRow(
    executor,
    `SELECT coalesce(sum(amount) FILTER (WHERE type = 'income'), 0) AS income,
       coalesce(sum(amount) FILTER (WHERE type = 'expense'), 0) AS expense
     FROM transactions
     WHERE type IN ('income', 'expense') AND localOccurredAt >= ? AND localOccurredAt < ?`,
    [range.start, range.end],
  );
}

export function getFilterTotals(
  executor: SqlExecutor,
  filter: TransactionFilter,
): Promise<FilterTotals> {
  const where = buildFilterCondition(filter);
  return selectRow(
    executor,
    `SELECT coalesce(sum(amount) FILTER (WHERE type = 'income'), 0) AS income,
       coalesce(sum(amount) FILTER (WHERE type = 'expense'), 0) AS expense,
       coalesce(sum(amount) FILTER (WHERE type = 'transfer'), 0) AS transfer,
       count(*) AS transactionCount
     FROM ${TRANSACTIONS_BY_TIME} WHERE ${where.sql}`,
    where.parameters,
  );
}

/** Totals the matches of `filter` on each whole day of `dayRange`. A day with only transfers has no total. */
export async function getDayTotals(
  executor: SqlExecutor,
  filter: TransactionFilter,
  dayRange: LocalRange,
): Promise<DayTotals> {
  const where = buildFilterCondition(filter, {
    sql: "t.localOccurredAt >= ? AND t.localOccurredAt < ? AND t.type <> 'transfer'",
    parameters: [dayRange.start, dayRange.end],
  });
  const rows = await executor.execute<{ dayIndex: number; net: number }>(
    `SELECT CAST((localOccurredAt - ?) / ${DAY_MS} AS INTEGER) AS dayIndex,
       sum(iif(type = 'income', amount, -amount)) AS net
     FROM ${TRANSACTIONS_BY_TIME} WHERE ${where.sql} GROUP BY dayIndex`,
    [dayRange.start, ...where.parameters],
  );
  return Object.fromEntries(rows.map(row => [dayRange.start + row.dayIndex * DAY_MS, row.net]));
}
