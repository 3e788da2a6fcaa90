import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';

export function NoTransactions({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="receipt-outline"
      badgeIcon="cash"
      title={t('wallet.emptyTitle')}
      message={t('wallet.emptyMessage')}
      isCompact={isCompact}
      action={{
        icon: 'add',
        label: t('app.primaryActions.Wallet'),
        onPress: () => navigation.navigate('TransactionEditor'),
      }}
    />
  );
}
