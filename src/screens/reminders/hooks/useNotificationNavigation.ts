import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import type { NotificationEvent } from '../../../adapters/notifications';
import { showWarningToast } from '../../../components/modals/toasts';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { findNotificationTarget } from '../../../services/reminders/notificationEvents';
import type { RootParamList } from '../../../types/navigation';
import { toBillPrefill } from '../billPrefill';

/** Returns a function that opens the target of the latest event once the app is unlocked. */
export function useNotificationNavigation(): (event: NotificationEvent) => void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const [pendingEvent, setPendingEvent] = useState<NotificationEvent | null>(null);

  // Pushing keeps an open form, which `navigate` would reuse with other parameters.
  function pushScreen<Name extends keyof RootParamList>(
    name: Name,
    params: RootParamList[Name],
  ): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  const openTarget = useEffectEvent(async (event: NotificationEvent) => {
    const target = await findNotificationTarget(adapters, event);
    switch (target?.kind) {
      case 'note':
        return pushScreen('NoteEditor', { noteId: target.noteId });
      case 'reminder':
        return pushScreen('ReminderEditor', { reminderId: target.reminderId });
      case 'bill':
        return pushScreen('TransactionEditor', { prefill: toBillPrefill(target.bill) });
      case 'settledBill':
        return showWarningToast(t('bills.alreadySettled'));
    }
  });

  useEffect(() => {
    if (pendingEvent !== null && !isLocked) {
      setPendingEvent(null);
      openTarget(pendingEvent).catch(adapters.logger.logError);
    }
  }, [adapters, pendingEvent, isLocked]);

  return setPendingEvent;
}
