import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable callback, so that a memoised `TransactionRow` does not re-render. */
export function useOpenTransaction(): (transactionId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    transactionId => navigation.navigate('TransactionEditor', { transactionId }),
    [navigation],
  );
}
