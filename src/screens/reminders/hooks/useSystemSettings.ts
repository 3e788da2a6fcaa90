import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import type { NotificationStatus, SystemSetting } from '../../../adapters/notifications';
import { showErrorToast } from '../../../components/modals/toasts';
import { useRequestNotificationPermissionMutation } from '../../../state/api/notificationsApi';

/** Returns a function that opens the system page or dialog in which a setting is changed. */
export function useSystemSettings({
  permission,
}: NotificationStatus): (setting: SystemSetting) => Promise<void> {
  const { t } = useTranslation();
  const { logger, notifications } = useAdapters();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  return async function openSetting(setting) {
    // iOS has no notification settings for an app that has never asked.
    if (setting === 'permission' && permission === 'undetermined') {
      await requestPermission();
      return;
    }
    try {
      await notifications.openSettings(setting);
    } catch (error) {
      logger.logError(error);
      showErrorToast(t('reminders.settingsError'));
    }
  };
}
