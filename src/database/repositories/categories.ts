import type { SqlExecutor } from '../../adapters/database';
import type { StarterKey } from '../../domain/starterCategories';
import { toNameKey, toSearchText } from '../../domain/text';
import type { Category, CategoryKind } from '../../types/category';
import { insertRows, selectRow, type ColumnValues } from '../sql';

/** Every column of a deleted category, for undo. */
export type CategoryRow = ColumnValues;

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

/** Resolves with false when no category has the id. A new name stops following the language. */
export async function updateCategory(
  executor: SqlExecutor,
  { id, name, color, icon }: Category,
): Promise<boolean> {
  const rows = await executor.execute(
    `UPDATE categories SET hasCustomName = (hasCustomName OR name <> ?1),
       name = ?1, nameKey = ?2, searchText = ?3, color = ?4, icon = ?5
     WHERE id = ?6 RETURNING id`,
    [name, toNameKey(name), toSearchText(name), color, icon, id],
  );
  return rows.length > 0;
}

export function deleteCategoryRow(executor: SqlExecutor, id: string): Promise<CategoryRow> {
  return selectRow(executor, 'DELETE FROM categories WHERE id = ? RETURNING *', [id]);
}

export function restoreCategoryRow(executor: SqlExecutor, row: CategoryRow): Promise<void> {
  return insertRows(executor, 'categories', [row]);
}
