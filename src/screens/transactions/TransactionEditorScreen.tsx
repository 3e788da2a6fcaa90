import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useListCategoriesByUsageQuery } from '../../state/api/categoriesApi';
import { useFindTransactionQuery } from '../../state/api/transactionsApi';
import { useListWalletsQuery } from '../../state/api/walletsApi';
import type { ScreenProps } from '../../types/navigation';
import { TransactionEditor } from './components/TransactionEditor';

export function TransactionEditorScreen({ route }: ScreenProps<'TransactionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId, prefill = {} } = route.params ?? {};
  const walletsQuery = useListWalletsQuery();
  const categoriesQuery = useListCategoriesByUsageQuery();
  const storedQuery = useFindTransactionQuery(transactionId ?? skipToken);
  const stored = storedQuery.currentData;

  if (walletsQuery.data && categoriesQuery.data && (stored || transactionId === undefined)) {
    return (
      <TransactionEditor
        stored={stored ?? null}
        prefill={prefill}
        wallets={walletsQuery.data}
        categories={categoriesQuery.data}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader exit="close" title={t('transactions.title')} />
      {stored === null ? (
        <MissingRecord
          icon="receipt-outline"
          title={t('transactions.deleted')}
          message={t('transactions.missingMessage')}
        />
      ) : (
        <QueryFallback queries={[walletsQuery, categoriesQuery, storedQuery]} />
      )}
    </Screen>
  );
}
