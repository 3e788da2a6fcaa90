import type { Adapters } from '../adapters/Adapters';
import type { SqlExecutor } from '../adapters/database';
import {
  deleteBudgetChange,
  findEffectiveLimit,
  insertBudgetChange,
  listCategoryBudgets,
  type BudgetChange,
} from '../database/repositories/budgets';
import { getSettings } from '../database/repositories/settings';
import { hasLimit, type ActiveBudget } from '../domain/budgets';
import { addMonths, getMonthKey } from '../domain/periods';

/** A month whose limit equals that of the month before stores no change, and so keeps following it. */
export function saveBudget({ database }: Adapters, change: BudgetChange): Promise<void> {
  const { categoryId, month, limit } = change;
  return database.runTransaction(async transaction => {
    const inherited = await findEffectiveLimit(transaction, categoryId, addMonths(month, -1));
    if (inherited === undefined) {
      throw new Error(`A budget requires an expense category: categoryId=${categoryId}`);
    }
    await deleteBudgetChange(transaction, categoryId, month);
    if (limit !== inherited.limit) {
      await insertBudgetChange(transaction, change);
    }
  });
}

/** Lists the budgets of the month that contains `localTimestamp`. */
export async function listBudgetsAt(
  executor: SqlExecutor,
  localTimestamp: number,
): Promise<ActiveBudget[]> {
  const { monthStartDay } = await getSettings(executor);
  const month = getMonthKey(localTimestamp, monthStartDay);
  const budgets = await listCategoryBudgets(executor, month, monthStartDay);
  return budgets.filter(hasLimit);
}
