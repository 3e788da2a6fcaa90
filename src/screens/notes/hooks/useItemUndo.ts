import { useEffect, useState } from 'react';
import { hideUndoToast, showUndoToast } from '../../../components/modals/toasts';

interface ItemRemoval {
  message: string;
  restoreItem(): void;
}

/**
 * Returns the function that offers to undo the removal of an item. The offer ends when the
 * checklist unmounts: a closed editor's draft would overwrite what the next editor saves.
 */
export function useItemUndo(): (removal: ItemRemoval) => void {
  const [removal, setRemoval] = useState<ItemRemoval | null>(null);

  useEffect(() => {
    if (removal === null) {
      return undefined;
    }
    showUndoToast(removal.message, removal.restoreItem);
    return () => hideUndoToast(removal.restoreItem);
  }, [removal]);

  return setRemoval;
}
