import type { ScreenRegistry } from '../../types/navigation';
import type { TransactionPrefill } from '../../types/transaction';
import { TransactionEditorScreen } from './TransactionEditorScreen';

export interface TransactionsParamList {
  TransactionEditor: { transactionId?: string; prefill?: TransactionPrefill } | undefined;
}

export const transactionsScreens: ScreenRegistry<TransactionsParamList> = {
  TransactionEditor: () => TransactionEditorScreen,
};
