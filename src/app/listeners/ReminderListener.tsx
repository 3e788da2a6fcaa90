import { useCallback, useEffect, useRef } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { isNavigationEvent } from '../../adapters/notifications';
import { useNotificationNavigation } from '../../screens/reminders/hooks/useNotificationNavigation';
import { useSettlementListener } from '../../screens/reminders/hooks/useSettlementListener';
import { handleNotificationEvent } from '../../services/reminders/notificationEvents';
import {
  reconcileReminders,
  resetNotifications,
} from '../../services/reminders/reconcileReminders';
import { baseApi } from '../../state/api/baseApi';
import { useAppDispatch, useSettings } from '../../state/hooks';

/**
 * Reconciles on launch, on resume, after a notification event, when a bill is settled or due again,
 * and when the notification text changes.
 */
export function ReminderListener(): null {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const requestNavigation = useNotificationNavigation();
  const { lockEnabled, language, currencySymbol, decimals } = useSettings();
  const wasLockEnabledRef = useRef(lockEnabled);

  // These tasks are not mutations: the user did not start them, so a failure shows no toast.
  const refreshAfter = useCallback(
    async (task: Promise<void>) => {
      await task.catch(adapters.logger.logError);
      dispatch(baseApi.util.invalidateTags(['Reminder', 'NotificationStatus']));
    },
    [adapters, dispatch],
  );

  useSettlementListener(() => refreshAfter(reconcileReminders(adapters)));

  useEffect(() => {
    const isNewlyPrivate = lockEnabled && !wasLockEnabledRef.current;
    wasLockEnabledRef.current = lockEnabled;
    refreshAfter(isNewlyPrivate ? resetNotifications(adapters) : reconcileReminders(adapters));
  }, [adapters, refreshAfter, lockEnabled, language, currencySymbol, decimals]);

  useEffect(
    () =>
      adapters.lifecycle.subscribe(state => {
        if (state === 'active') {
          refreshAfter(reconcileReminders(adapters));
        }
      }),
    [adapters, refreshAfter],
  );

  useEffect(
    () =>
      adapters.notifications.subscribe(event => {
        refreshAfter(handleNotificationEvent(adapters, event));
        if (isNavigationEvent(event)) {
          requestNavigation(event);
        }
      }),
    [adapters, refreshAfter, requestNavigation],
  );

  return null;
}
