import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { TransactionRow } from '../../../components/lists/TransactionRow';
import type { TransactionSummary } from '../../../types/transaction';
import { useOpenTransaction } from '../hooks/useOpenTransaction';
import { FirstTransactionCard } from './FirstTransactionCard';

interface LatestTransactionsProps {
  transactions: TransactionSummary[];
}

export function LatestTransactions({ transactions }: LatestTransactionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTransaction = useOpenTransaction();
  if (transactions.length === 0) {
    return <FirstTransactionCard />;
  }
  return (
    <>
      <SectionTitle
        variant="major"
        title={t('wallet.recent')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('History') }}
      />
      <RowGroup>
        {transactions.map(transaction => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            onPress={openTransaction}
          />
        ))}
      </RowGroup>
    </>
  );
}
