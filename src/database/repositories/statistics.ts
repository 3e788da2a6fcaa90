import type { SqlExecutor } from '../../adapters/database';
import { DAY_MS } from '../../domain/localTime';
import type { CategoryKind } from '../../types/category';
import type { CategoryTotal, DailyExpense } from '../../types/statistics';
import type { LocalRange } from '../../types/transaction';
import type { SqlFragment } from '../sql';

/** Selects `categoryId` and its `amount`, reading only the index transactionsByPeriod. */
export function buildCategorySums(kind: CategoryKind, range: LocalRange): SqlFragment {
  return {
    sql: `SELECT categoryId, sum(amount) AS amount FROM transactions
      WHERE type = ? AND localOccurredAt >= ? AND localOccurredAt < ? GROUP BY categoryId`,
    parameters: [kind, range.start, range.end],
  };
}

/** Lists the categories that have transactions in `range`, largest total first. */
export function listCategoryTotals(
  executor: SqlExecutor,
  kind: CategoryKind,
  range: LocalRange,
): Promise<CategoryTotal[]> {
  const sums = buildCategorySums(kind, range);
  return executor.execute(
    `SELECT id, name, kind, color, icon, amount FROM (${sums.sql}) JOIN categories ON id = categoryId
     ORDER BY amount DESC, sortOrder`,
    sums.parameters,
  );
}

/** Lists the days of `range` that have expenses, earliest first. */
export function listDailyExpenses(
  executor: SqlExecutor,
  range: LocalRange,
): Promise<DailyExpense[]> {
  // The CAST truncates the quotient whether the driver binds a number as INTEGER or as REAL.
  return executor.execute(
    `SELECT ?1 + CAST((localOccurredAt - ?1) / ?3 AS INTEGER) * ?3 AS day, sum(amount) AS amount
     FROM transactions WHERE type = 'expense' AND localOccurredAt >= ?1 AND localOccurredAt < ?2
     GROUP BY day ORDER BY day`,
    [range.start, range.end, DAY_MS],
  );
}
