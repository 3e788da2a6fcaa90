import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/modals/Dialog';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { toCategoryOption } from '../../../components/modals/recordOptions';
import type { Category } from '../../../types/category';
import type { CategoryDeletion } from '../hooks/useCategoryDeletion';

interface CategoryDeletionPromptsProps {
  deletion: CategoryDeletion;
  replacements: Category[];
}

export function CategoryDeletionPrompts({
  deletion,
  replacements,
}: CategoryDeletionPromptsProps): ReactElement | null {
  const { t } = useTranslation();
  const { request, openPrompt, closePrompt } = deletion;
  if (request === null) {
    return null;
  }

  const { category, usage, replacementId } = request;
  const replacement = replacements.find(({ id }) => id === replacementId)?.name;
  const consequences = [
    usage.transactionCount > 0 &&
      t('categories.transactionsMove', { count: usage.transactionCount, replacement }),
    usage.otherReferenceCount > 0 && t('categories.referencesMove', { replacement }),
    usage.budgetCount > 0 && t('categories.budgetsRemoved'),
    t('categories.irreversible'),
  ];

  return (
    <>
      <OptionSheet
        isOpen={openPrompt === 'replacement'}
        onClose={closePrompt}
        title={t('categories.replacementTitle', { name: category.name })}
        options={replacements.map(toCategoryOption)}
        selectedValue={null}
        onSelect={deletion.selectReplacement}
      />
      <Dialog
        isOpen={openPrompt === 'confirmation'}
        onClose={closePrompt}
        title={t('categories.deleteTitle', { name: category.name })}
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deletion.confirmDeletion(request)}
      />
    </>
  );
}
