import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationStatus } from '../../adapters/notifications';
import { FormContent } from '../../components/layout/FormContent';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { PALETTE } from '../../domain/palette';
import { TEST_DELAY_SECONDS } from '../../services/reminders/testNotification';
import {
  useGetNotificationStatusQuery,
  useScheduleTestNotificationMutation,
} from '../../state/api/notificationsApi';
import { Hint } from './components/Hint';
import { findRestriction, RestrictionBanner } from './components/RestrictionBanner';
import { useSystemSettings } from './hooks/useSystemSettings';
import { showResultToast } from './resultToasts';

function SystemSettingRows({ status }: { status: NotificationStatus }): ReactElement {
  const { t } = useTranslation();
  const openSetting = useSystemSettings(status);
  const isGranted = status.permission === 'granted';
  const formatAccess = (isAllowed: boolean): string =>
    t(isAllowed ? 'reminders.status.allowed' : 'reminders.status.notAllowed');

  return (
    <RowGroup>
      <ListRow
        icon="notifications"
        title={t('reminders.status.permission')}
        value={formatAccess(isGranted && !status.isChannelBlocked)}
        hasChevron
        onPress={() => openSetting(isGranted && status.isChannelBlocked ? 'channel' : 'permission')}
      />
      {status.hasExactAlarms !== null && (
        <ListRow
          icon="alarm"
          iconTint={PALETTE.blue}
          title={t('reminders.status.exactAlarms')}
          subtitle={t('reminders.status.exactAlarmsHint')}
          value={formatAccess(status.hasExactAlarms)}
          hasChevron
          onPress={() => openSetting('exactAlarms')}
        />
      )}
      {status.isBatteryRestricted !== null && (
        <ListRow
          icon="battery-half"
          iconTint={PALETTE.amber}
          title={t('reminders.status.battery')}
          subtitle={t('reminders.status.batteryHint')}
          value={t(
            status.isBatteryRestricted
              ? 'reminders.status.restricted'
              : 'reminders.status.unrestricted',
          )}
          hasChevron
          onPress={() => openSetting('battery')}
        />
      )}
      {status.hasPowerManager && (
        <ListRow
          icon="power"
          iconTint={PALETTE.violet}
          title={t('reminders.status.powerManager')}
          subtitle={t('reminders.status.powerManagerHint')}
          hasChevron
          onPress={() => openSetting('powerManager')}
        />
      )}
    </RowGroup>
  );
}

export function NotificationStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const statusQuery = useGetNotificationStatusQuery();
  const [scheduleTest, { isLoading }] = useScheduleTestNotificationMutation();
  const status = statusQuery.data;
  const restriction = status && findRestriction(status);

  async function handleTest(): Promise<void> {
    const { data: result } = await scheduleTest();
    if (result) {
      showResultToast(
        result,
        t(`reminders.status.testResults.${result}`, { seconds: TEST_DELAY_SECONDS }),
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('reminders.status.title')} />
      {status ? (
        <FormContent
          footer={
            <Button
              label={t('reminders.status.sendTest')}
              icon="paper-plane-outline"
              isLoading={isLoading}
              onPress={handleTest}
            />
          }
        >
          {restriction ? (
            <RestrictionBanner restriction={restriction} status={status} />
          ) : (
            <Banner
              tone="positive"
              icon="checkmark-circle"
              title={t('reminders.status.readyTitle')}
              message={t('reminders.status.readyMessage')}
            />
          )}
          <SectionTitle title={t('reminders.status.section')} />
          <SystemSettingRows status={status} />
          <Hint>{t('reminders.status.privacyHint')}</Hint>
        </FormContent>
      ) : (
        <QueryFallback queries={[statusQuery]} />
      )}
    </Screen>
  );
}
