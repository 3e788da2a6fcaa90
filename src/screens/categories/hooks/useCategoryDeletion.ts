import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showSuccessToast, showUndoToast } from '../../../components/modals/toasts';
import type { CategoryUsage } from '../../../database/repositories/categoryUsage';
import {
  useDeleteCategoryMutation,
  useLazyGetCategoryUsageQuery,
  useRestoreCategoryMutation,
} from '../../../state/api/categoriesApi';
import type { Category } from '../../../types/category';

interface DeletionRequest {
  category: Category;
  usage: CategoryUsage;
  replacementId: string | null;
}

export interface CategoryDeletion {
  request: DeletionRequest | null;
  openPrompt: 'replacement' | 'confirmation' | null;
  requestDeletion(category: Category): Promise<void>;
  selectReplacement(replacementId: string): void;
  confirmDeletion(request: DeletionRequest): Promise<void>;
  closePrompt(): void;
}

/** An unused category is deleted at once, with undo. Any other asks, because that cannot be undone. */
export function useCategoryDeletion(): CategoryDeletion {
  const { t } = useTranslation();
  const [getCategoryUsage] = useLazyGetCategoryUsageQuery();
  const [deleteCategory] = useDeleteCategoryMutation();
  const [restoreCategory] = useRestoreCategoryMutation();
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const [openPrompt, setOpenPrompt] = useState<CategoryDeletion['openPrompt']>(null);

  async function requestDeletion(category: Category): Promise<void> {
    const { data: usage, isSuccess } = await getCategoryUsage(category.id);
    if (!isSuccess) {
      showErrorToast(t('common.readErrorMessage'));
      return;
    }
    const isInUse = usage.transactionCount + usage.otherReferenceCount > 0;
    if (isInUse || usage.budgetCount > 0) {
      setRequest({ category, usage, replacementId: null });
      setOpenPrompt(isInUse ? 'replacement' : 'confirmation');
      return;
    }
    const { data: deletedRow } = await deleteCategory({ category, replacementId: null });
    if (deletedRow) {
      showUndoToast(t('categories.deleted'), () => restoreCategory(deletedRow));
    }
  }

  function selectReplacement(replacementId: string): void {
    setRequest(current => current && { ...current, replacementId });
    setOpenPrompt('confirmation');
  }

  async function confirmDeletion({ category, replacementId }: DeletionRequest): Promise<void> {
    const { error } = await deleteCategory({ category, replacementId });
    if (!error) {
      showSuccessToast(t('categories.deleted'));
    }
  }

  return {
    request,
    openPrompt,
    requestDeletion,
    selectReplacement,
    confirmDeletion,
    closePrompt: () => setOpenPrompt(null),
  };
}
