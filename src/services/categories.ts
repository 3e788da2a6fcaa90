import type { Adapters } from '../adapters/Adapters';
import {
  deleteCategoryRow,
  findCategoryIdByName,
  insertCategory,
  listCategories,
  updateCategory,
  type CategoryRow,
} from '../database/repositories/categories';
import { reassignCategory } from '../database/repositories/categoryUsage';
import type { Category } from '../types/category';

export interface DeleteCategoryInput {
  category: Category;
  /** Another category of the same kind. Null is valid only for a category that is not in use. */
  replacementId: string | null;
}

/** Inserts or updates by `category.id`. */
export function saveCategory(
  { database }: Adapters,
  category: Category,
): Promise<'saved' | 'duplicateName'> {
  return database.runTransaction(async transaction => {
    const namesakeId = await findCategoryIdByName(transaction, category.kind, category.name);
    if (namesakeId !== null && namesakeId !== category.id) {
      return 'duplicateName';
    }
    const isUpdated = await updateCategory(transaction, category);
    if (!isUpdated) {
      await insertCategory(transaction, category);
    }
    return 'saved';
  });
}

/** Deletes a category with its budgets, and resolves with the deleted row. */
export function deleteCategory(
  { database }: Adapters,
  { category, replacementId }: DeleteCategoryInput,
): Promise<CategoryRow> {
  return database.runTransaction(async transaction => {
    const categories = await listCategories(transaction);
    const candidateIds = categories
      .filter(({ id, kind }) => kind === category.kind && id !== category.id)
      .map(({ id }) => id);
    if (candidateIds.length === 0) {
      throw new Error(`Cannot delete the last category of a kind: kind=${category.kind}`);
    }
    if (replacementId !== null) {
      if (!candidateIds.includes(replacementId)) {
        throw new Error(
          `Invalid replacement category: replacementId=${replacementId}, kind=${category.kind}`,
        );
      }
      await reassignCategory(transaction, category.id, replacementId);
    }
    return deleteCategoryRow(transaction, category.id);
  });
}
