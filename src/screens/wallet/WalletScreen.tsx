import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { getMonthKey, getMonthRange } from '../../domain/periods';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  useGetPeriodTotalsQuery,
  useListLatestTransactionsQuery,
} from '../../state/api/historyApi';
import { useListWalletBalancesQuery } from '../../state/api/walletsApi';
import { useSettings } from '../../state/hooks';
import { BackupPrompt } from '../backup/components/BackupPrompt';
import { UpcomingBills } from '../reminders/components/UpcomingBills';
import { useEditorPrefetch } from '../transactions/hooks/useEditorPrefetch';
import { AmountMaskScope } from './components/AmountMaskScope';
import { LatestTransactions } from './components/LatestTransactions';
import { MonthSummary } from './components/MonthSummary';
import { Shortcuts } from './components/Shortcuts';
import { TotalBalance } from './components/TotalBalance';
import { WalletCards } from './components/WalletCards';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useFormatter();
  const { monthStartDay } = useSettings();
  const monthRange = getMonthRange(getMonthKey(today, monthStartDay), monthStartDay);
  const walletsQuery = useListWalletBalancesQuery();
  const totalsQuery = useGetPeriodTotalsQuery(monthRange);
  const transactionsQuery = useListLatestTransactionsQuery();
  const queries = [walletsQuery, totalsQuery, transactionsQuery];
  const hasError = queries.some(query => query.isError);
  useEditorPrefetch();

  // In a short window the month scrolls with the content, which the header would otherwise crowd out.
  const isMonthOnHeader = !useIsShortWindow();
  const monthSummary = (
    <MonthSummary
      range={monthRange}
      totals={totalsQuery.currentData}
      isOnHeader={isMonthOnHeader}
    />
  );

  return (
    <AmountMaskScope>
      <Screen>
        <TabHeader
          title={t('app.tabs.Wallet')}
          actions={
            <IconButton
              variant="header"
              icon="search"
              label={t('wallet.search')}
              onPress={() => navigation.navigate('History', { isSearchFocused: true })}
            />
          }
        >
          <TotalBalance />
          {isMonthOnHeader && monthSummary}
        </TabHeader>
        <ScrollContent>
          {walletsQuery.data && transactionsQuery.data && !hasError ? (
            <>
              {!isMonthOnHeader && monthSummary}
              <Shortcuts />
              <BackupPrompt />
              <WalletCards wallets={walletsQuery.data} />
              <UpcomingBills />
              <LatestTransactions transactions={transactionsQuery.data} />
            </>
          ) : (
            <QueryFallback queries={queries} />
          )}
        </ScrollContent>
      </Screen>
    </AmountMaskScope>
  );
}
