import type { SqlExecutor } from '../../adapters/database';
import type { StarterKey } from '../../domain/starterCategories';
import { toNameKey, toSearchText } from '../../domain/text';
import type { Category, CategoryKind } from '../../types/category';
import { insertRows, selectRow } from '../sql';

export function listCategories(executor: SqlExecutor): Promise<Category[]> {
  return executor.execute('SELECT id, name, kind, color, icon FROM categories ORDER BY sortOrder');
}

export async function findCategoryIdByName(
  executor: SqlExecutor,
  kind: CategoryKind,
  name: string,
): Promise<string | null> {
  const [row] = await executor.execute<{ id: string }>(
    'SELECT id FROM categories WHERE kind = ? AND nameKey = ?',
    [kind, toNameKey(name)],
  );
  return row?.id ?? null;
}

/** Adds a category after all the others. */
export async function insertCategory(
  transaction: SqlExecutor,
  category: Category,
  starterKey: StarterKey | null = null,
): Promise<void> {
  const { sortOrder } = await selectRow<{ sortOrder: number }>(
    transaction,
    'SELECT coalesce(max(sortOrder), 0) + 1 AS sortOrder FROM categories',
  );
  await insertRows(transaction, 'categories', [
    {
      ...category,
      nameKey: toNameKey(category.name),
      searchText: toSearchText(category.name),
      starterKey,
      hasCustomName: starterKey === null,
      sortOrder,
    },
  ]);
}
