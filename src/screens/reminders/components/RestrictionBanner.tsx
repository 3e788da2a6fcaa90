import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationStatus } from '../../../adapters/notifications';
import { Banner } from '../../../components/ui/Banner';
import { useSystemSettings } from '../hooks/useSystemSettings';

type DeliveryRestriction = 'permission' | 'channel' | 'exactAlarms';

interface RestrictionBannerProps {
  restriction: DeliveryRestriction;
  status: NotificationStatus;
}

/** Returns the most serious setting that stops or delays notifications. */
export function findRestriction(status: NotificationStatus): DeliveryRestriction | null {
  if (status.permission !== 'granted') {
    return 'permission';
  }
  if (status.isChannelBlocked) {
    return 'channel';
  }
  return status.hasExactAlarms === false ? 'exactAlarms' : null;
}

export function RestrictionBanner({ restriction, status }: RestrictionBannerProps): ReactElement {
  const { t } = useTranslation();
  const openSetting = useSystemSettings(status);
  return (
    <Banner
      icon={restriction === 'exactAlarms' ? 'time' : 'notifications-off'}
      title={t(`reminders.restrictions.${restriction}.title`)}
      message={t(`reminders.restrictions.${restriction}.message`)}
      action={{
        label: t(
          status.permission === 'undetermined'
            ? 'reminders.allowNotifications'
            : 'common.openSettings',
        ),
        onPress: () => openSetting(restriction),
      }}
    />
  );
}
