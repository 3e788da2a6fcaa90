import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  remindersApi,
  useDisableReminderMutation,
  useEnableReminderMutation,
} from '../../../state/api/remindersApi';
import { useAppDispatch } from '../../../state/hooks';
import type { Reminder } from '../../../types/reminder';
import { showResultToast } from '../resultToasts';

/** Returns the handler of a reminder's switch. An elapsed reminder needs a new time, so it calls `onEdit`. */
export function useReminderToggle(
  onEdit: (id: string) => void,
): (reminder: Reminder, isOn: boolean) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [enableReminder] = useEnableReminderMutation();
  const [disableReminder] = useDisableReminderMutation();

  return useCallback(
    async (reminder, isOn) => {
      // A native switch returns to its old position unless its value changes at once.
      dispatch(
        remindersApi.util.updateQueryData('getReminderOverview', undefined, ({ upcoming }) => {
          const cached = upcoming.find(({ id }) => id === reminder.id);
          if (cached) {
            cached.state = isOn ? 'scheduled' : 'disabled';
          }
        }),
      );
      if (!isOn) {
        await disableReminder(reminder.id);
        return;
      }
      const { data: result } = await enableReminder(reminder);
      if (result === 'elapsed') {
        onEdit(reminder.id);
      } else if (result && result !== 'scheduled') {
        showResultToast(result, t(`reminders.results.${result}`));
      }
    },
    [dispatch, enableReminder, disableReminder, onEdit, t],
  );
}
