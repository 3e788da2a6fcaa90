import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showUndoToast } from '../../../components/modals/toasts';
import { useRestoreNoteMutation } from '../../../state/api/notesApi';

/** Returns the function that reports a deleted note and offers to restore it. */
export function useDeletionToast(): (noteId: string) => void {
  const { t } = useTranslation();
  const [restoreNote] = useRestoreNoteMutation();
  return useCallback(
    noteId => showUndoToast(t('notes.deleted'), () => restoreNote(noteId)),
    [t, restoreNote],
  );
}
