import type { SqlExecutor } from '../../adapters/database';
import { STARTER_CATEGORIES, type StarterKey } from '../../domain/starterCategories';
import type { CategoryKind } from '../../types/category';

/** The starter categories of balance corrections, and of imported rows that name none. */
export const FALLBACK_STARTER_KEYS: Record<CategoryKind, StarterKey> = {
  income: 'otherIncome',
  expense: 'otherExpense',
};

/** Returns the name of the category Other, which the user may have renamed or deleted. */
export async function getFallbackCategoryName(
  executor: SqlExecutor,
  kind: CategoryKind,
): Promise<string> {
  const starterKey = FALLBACK_STARTER_KEYS[kind];
  const [row] = await executor.execute<{ name: string }>(
    'SELECT name FROM categories WHERE starterKey = ?',
    [starterKey],
  );
  return row?.name ?? STARTER_CATEGORIES[starterKey].en;
}
