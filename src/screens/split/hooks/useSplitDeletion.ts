import { useTranslation } from 'react-i18next';
import { showUndoToast } from '../../../components/modals/toasts';
import { useDeleteSplitMutation, useSaveSplitMutation } from '../../../state/api/splitsApi';
import type { SplitRecord } from '../../../types/split';

/** Returns the function that deletes a split and offers undo. Its expense stays in the wallet. */
export function useSplitDeletion(): (split: SplitRecord, onDeleted?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const [deleteSplit] = useDeleteSplitMutation();
  const [saveSplit] = useSaveSplitMutation();

  return async (split, onDeleted) => {
    const { error } = await deleteSplit(split.id);
    if (!error) {
      showUndoToast(t('split.deleted'), () => saveSplit(split));
      onDeleted?.();
    }
  };
}
