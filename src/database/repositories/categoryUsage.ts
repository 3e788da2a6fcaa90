import type { SqlExecutor } from '../../adapters/database';
import { DAY_MS } from '../../domain/localTime';
import type { Category } from '../../types/category';
import { selectRow } from '../sql';

/** Recent habits order the editor's categories, and the bound keeps the query independent of history size. */
const USAGE_WINDOW_MS = 90 * DAY_MS;

export interface CategoryUsage {
  transactionCount: number;
  /** Bills and remembered merchants. */
  otherReferenceCount: number;
  budgetCount: number;
}

export function listCategoriesByUsage(executor: SqlExecutor, now: number): Promise<Category[]> {
  return executor.execute(
    `SELECT id, name, kind, color, icon FROM categories
     LEFT JOIN (
       SELECT categoryId, count(*) AS transactionCount FROM transactions
       WHERE type IN ('income', 'expense') AND localOccurredAt >= ? GROUP BY categoryId
     ) ON categoryId = id
     ORDER BY transactionCount DESC NULLS LAST, sortOrder`,
    [now - USAGE_WINDOW_MS],
  );
}

export function getCategoryUsage(
  executor: SqlExecutor,
  categoryId: string,
): Promise<CategoryUsage> {
  return selectRow(
    executor,
    `SELECT (SELECT count(*) FROM transactions WHERE categoryId = ?1) AS transactionCount,
       (SELECT count(*) FROM reminders WHERE billCategoryId = ?1)
         + (SELECT count(*) FROM merchants WHERE categoryId = ?1) AS otherReferenceCount,
       (SELECT count(limitAmount) FROM budgets WHERE categoryId = ?1) AS budgetCount`,
    [categoryId],
  );
}

/** Moves transactions, bills and remembered merchants to another category. */
export async function reassignCategory(
  transaction: SqlExecutor,
  categoryId: string,
  replacementId: string,
): Promise<void> {
  const parameters = [replacementId, categoryId];
  await transaction.execute(
    'UPDATE transactions SET categoryId = ? WHERE categoryId = ?',
    parameters,
  );
  await transaction.execute(
    'UPDATE reminders SET billCategoryId = ? WHERE billCategoryId = ?',
    parameters,
  );
  await transaction.execute('UPDATE merchants SET categoryId = ? WHERE categoryId = ?', parameters);
}
