import type { NavigatorScreenParams } from '@react-navigation/native';
import { backupScreens, type BackupParamList } from '../../screens/backup/routes';
import { categoriesScreens, type CategoriesParamList } from '../../screens/categories/routes';
import { converterScreens, type ConverterParamList } from '../../screens/converter/routes';
import { csvScreens, type CsvParamList } from '../../screens/csv/routes';
import { discountScreens, type DiscountParamList } from '../../screens/discount/routes';
import { historyScreens, type HistoryParamList } from '../../screens/history/routes';
import { notesScreens, type NotesParamList } from '../../screens/notes/routes';
import { remindersScreens, type RemindersParamList } from '../../screens/reminders/routes';
import { scannerScreens, type ScannerParamList } from '../../screens/scanner/routes';
import { settingsScreens, type SettingsParamList } from '../../screens/settings/routes';
import { splitScreens, type SplitParamList } from '../../screens/split/routes';
import { statisticsScreens, type StatisticsParamList } from '../../screens/statistics/routes';
import { transactionsScreens, type TransactionsParamList } from '../../screens/transactions/routes';
import { walletScreens, type WalletParamList } from '../../screens/wallet/routes';
import type { ScreenRegistry, TabParamList } from '../../types/navigation';
import { HomeTabs } from './HomeTabs';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        BackupParamList,
        CategoriesParamList,
        ConverterParamList,
        CsvParamList,
        DiscountParamList,
        HistoryParamList,
        NotesParamList,
        RemindersParamList,
        ScannerParamList,
        SettingsParamList,
        SplitParamList,
        StatisticsParamList,
        TransactionsParamList,
        WalletParamList {
      Home: NavigatorScreenParams<TabParamList> | undefined;
    }
  }
}

export const stackScreens: ScreenRegistry<ReactNavigation.RootParamList> = {
  Home: () => HomeTabs,
  ...backupScreens,
  ...categoriesScreens,
  ...converterScreens,
  ...csvScreens,
  ...discountScreens,
  ...historyScreens,
  ...notesScreens,
  ...remindersScreens,
  ...scannerScreens,
  ...settingsScreens,
  ...splitScreens,
  ...statisticsScreens,
  ...transactionsScreens,
  ...walletScreens,
};
