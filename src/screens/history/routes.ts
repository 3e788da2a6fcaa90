import type { ScreenRegistry } from '../../types/navigation';
import type { TransactionFilter } from '../../types/transaction';
import { HistoryScreen } from './HistoryScreen';

export interface HistoryParamList {
  History: { filter?: TransactionFilter; isSearchFocused?: boolean } | undefined;
}

export const historyScreens: ScreenRegistry<HistoryParamList> = {
  History: () => HistoryScreen,
};
