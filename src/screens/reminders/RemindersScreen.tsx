import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { useGetNotificationStatusQuery } from '../../state/api/notificationsApi';
import { useGetReminderOverviewQuery, type ReminderOverview } from '../../state/api/remindersApi';
import { spacing } from '../../theme';
import { NextReminderPanel } from './components/NextReminderPanel';
import { ReminderList } from './components/ReminderList';
import { findRestriction, RestrictionBanner } from './components/RestrictionBanner';

function NoReminders({ hasPast }: { hasPast: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="alarm-outline"
      badgeIcon={hasPast ? 'checkmark' : 'notifications'}
      title={t(hasPast ? 'reminders.noUpcomingTitle' : 'reminders.emptyTitle')}
      message={t(hasPast ? 'reminders.noUpcomingMessage' : 'reminders.emptyMessage')}
      action={{
        label: t('app.primaryActions.Reminders'),
        icon: 'add',
        onPress: () => navigation.navigate('ReminderEditor'),
      }}
      isCompact={hasPast}
    />
  );
}

function ListHeader({ upcoming }: Pick<ReminderOverview, 'upcoming'>): ReactElement | null {
  const { data: status } = useGetNotificationStatusQuery();
  const restriction = status && findRestriction(status);
  const needsNotifications = upcoming.some(
    ({ state, isAwaitingPermission }) => state !== 'disabled' || isAwaitingPermission,
  );
  if (upcoming.length === 0) {
    return <NoReminders hasPast />;
  }
  return restriction && needsNotifications ? (
    <View style={styles.banner}>
      <RestrictionBanner restriction={restriction} status={status} />
    </View>
  ) : null;
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overviewQuery = useGetReminderOverviewQuery();
  const overview = overviewQuery.data;

  const openEditor = useCallback(
    (reminderId: string) => navigation.navigate('ReminderEditor', { reminderId }),
    [navigation],
  );

  function renderContent(): ReactElement {
    if (!overview) {
      return <QueryFallback queries={[overviewQuery]} />;
    }
    if (overview.upcoming.length === 0 && overview.pastCount === 0) {
      return (
        <ScrollContent>
          <NoReminders hasPast={false} />
        </ScrollContent>
      );
    }
    return (
      <ReminderList
        overview={overview}
        header={<ListHeader upcoming={overview.upcoming} />}
        onEdit={openEditor}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('app.tabs.Reminders')}>
        {overview && <NextReminderPanel upcoming={overview.upcoming} onPress={openEditor} />}
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
});
