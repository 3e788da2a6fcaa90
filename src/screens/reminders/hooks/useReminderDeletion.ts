import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showUndoToast } from '../../../components/modals/toasts';
import {
  useDeleteReminderMutation,
  useRestoreReminderMutation,
} from '../../../state/api/remindersApi';

/** Returns a function that deletes a reminder with an undo toast, and resolves with false on a failure. */
export function useReminderDeletion(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const [deleteReminder] = useDeleteReminderMutation();
  const [restoreReminder] = useRestoreReminderMutation();

  return useCallback(
    async id => {
      const { data: deleted, error } = await deleteReminder(id);
      if (deleted) {
        showUndoToast(t('reminders.deleted'), () => restoreReminder(deleted));
      }
      return !error;
    },
    [deleteReminder, restoreReminder, t],
  );
}
