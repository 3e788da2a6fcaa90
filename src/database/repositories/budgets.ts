import type { SqlExecutor } from '../../adapters/database';
import type { CategoryBudget } from '../../domain/budgets';
import { getMonthRange, type MonthKey } from '../../domain/periods';
import { createId } from '../../utils/createId';
import { insertRows } from '../sql';
import { buildCategorySums } from './statistics';

/** Sets a category's limit from `month` until a later change. A null `limit` removes the budget. */
export interface BudgetChange {
  categoryId: string;
  month: MonthKey;
  limit: number | null;
}

const EFFECTIVE_LIMIT = `(SELECT limitAmount FROM budgets
  WHERE budgets.categoryId = categories.id AND month <= ? ORDER BY month DESC LIMIT 1) AS "limit"`;

/** Lists every expense category with its spending and limit in `month`, largest spending first. */
export function listCategoryBudgets(
  executor: SqlExecutor,
  month: MonthKey,
  monthStartDay: number,
): Promise<CategoryBudget[]> {
  const sums = buildCategorySums('expense', getMonthRange(month, monthStartDay));
  return executor.execute(
    `SELECT id, name, kind, color, icon, coalesce(amount, 0) AS spent, ${EFFECTIVE_LIMIT}
     FROM categories LEFT JOIN (${sums.sql}) ON categoryId = id
     WHERE kind = 'expense' ORDER BY spent DESC, sortOrder`,
    [month, ...sums.parameters],
  );
}

/** Finds the limit that applies in `month`. Resolves with undefined unless `categoryId` is an expense category. */
export async function findEffectiveLimit(
  executor: SqlExecutor,
  categoryId: string,
  month: MonthKey,
): Promise<Pick<CategoryBudget, 'limit'> | undefined> {
  const [row] = await executor.execute<Pick<CategoryBudget, 'limit'>>(
    `SELECT ${EFFECTIVE_LIMIT} FROM categories WHERE id = ? AND kind = 'expense'`,
    [month, categoryId],
  );
  return row;
}

export function insertBudgetChange(
  executor: SqlExecutor,
  { categoryId, month, limit }: BudgetChange,
): Promise<void> {
  return insertRows(executor, 'budgets', [
    { id: createId(), categoryId, month, limitAmount: limit },
  ]);
}

export async function deleteBudgetChange(
  executor: SqlExecutor,
  categoryId: string,
  month: MonthKey,
): Promise<void> {
  await executor.execute('DELETE FROM budgets WHERE categoryId = ? AND month = ?', [
    categoryId,
    month,
  ]);
}
