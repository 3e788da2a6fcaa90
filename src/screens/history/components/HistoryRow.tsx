import { memo, type ReactElement } from 'react';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { TransactionRow } from '../../../components/lists/TransactionRow';
import { useOpenTransaction } from '../../wallet/hooks/useOpenTransaction';
import type { RowItem } from '../historyItems';

export const HistoryRow = memo(function HistoryRowView({
  transaction,
  isFirst,
  isLast,
}: Omit<RowItem, 'kind' | 'key'>): ReactElement {
  const openTransaction = useOpenTransaction();
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <TransactionRow transaction={transaction} isGroupedByDay onPress={openTransaction} />
    </GroupedRow>
  );
});
