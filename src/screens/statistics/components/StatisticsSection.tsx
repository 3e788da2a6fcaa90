import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../../components/Deferred';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { MonthReport } from '../../../services/statistics';
import type { TransactionFilter } from '../../../types/transaction';
import { useReportFormatter } from '../hooks/useReportFormatter';
import { CalendarCard } from './CalendarCard';
import { CategorySharesCard } from './CategorySharesCard';
import { RecentMonthsCard } from './RecentMonthsCard';

function StatisticsCards({ report }: { report: MonthReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useReportFormatter();
  const hasTransactions = report.recentMonths.some(({ income, expense }) => income + expense > 0);
  const openHistory = (filter: TransactionFilter): void =>
    navigation.navigate('History', { filter });

  return (
    <ScrollContent>
      {hasTransactions ? (
        <>
          <CategorySharesCard report={report} onOpenHistory={openHistory} />
          <Deferred isInitiallyHidden>
            <RecentMonthsCard months={report.recentMonths} />
            <CalendarCard report={report} onOpenHistory={openHistory} />
          </Deferred>
        </>
      ) : (
        <EmptyState
          icon="pie-chart-outline"
          badgeIcon="stats-chart"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage', { month: formatMonth(report.range) })}
          action={{
            label: t('app.primaryActions.Wallet'),
            icon: 'add',
            onPress: () => navigation.navigate('TransactionEditor'),
          }}
        />
      )}
    </ScrollContent>
  );
}

/** Memoised, so that the charts of the outgoing month are not drawn again while the next one loads. */
export const StatisticsSection = memo(StatisticsCards);
