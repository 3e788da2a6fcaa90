import { insertBudgetChange } from '../../src/database/repositories/budgets';
import { ensureStarterCategory } from '../../src/database/repositories/starterCategories';
import { toLocalTimestamp } from '../../src/domain/localTime';
import { toMinorUnits } from '../../src/domain/money';
import { addMonths, getMonthKey } from '../../src/domain/periods';
import type { StarterKey } from '../../src/domain/starterCategories';
import type { SampleContext } from './SampleContext';

const BUDGET_CHANGES: [category: StarterKey, monthOffset: number, units: number][] = [
  ['food', -5, 1_400_000],
  ['food', -1, 1_600_000],
  ['groceries', -5, 1_200_000],
  ['transport', -5, 500_000],
  ['bills', -5, 600_000],
  ['shopping', -2, 400_000],
];

export async function insertSampleBudgets({ transaction, now }: SampleContext): Promise<void> {
  const currentMonth = getMonthKey(toLocalTimestamp(now), 1);
  for (const [category, monthOffset, units] of BUDGET_CHANGES) {
    await insertBudgetChange(transaction, {
      categoryId: await ensureStarterCategory(transaction, category),
      month: addMonths(currentMonth, monthOffset),
      limit: toMinorUnits(units),
    });
  }
}
