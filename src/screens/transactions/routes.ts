import type { ScreenRegistry } from '../../types/navigation';
import type { TransactionPrefill } from '../../types/transaction';

export interface TransactionsParamList {
  TransactionEditor: { transactionId?: string; prefill?: TransactionPrefill } | undefined;
}

export const transactionsScreens: ScreenRegistry<TransactionsParamList> = {};
