import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../../components/layout/FormContent';
import { EmptyState } from '../../../components/ui/EmptyState';

interface EmptyHistoryProps {
  isFiltered: boolean;
  onClearFilter(): void;
}

export function EmptyHistory({ isFiltered, onClearFilter }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // FormContent lets the action scroll above the keyboard of the search field.
  return (
    <FormContent>
      {isFiltered ? (
        <EmptyState
          icon="receipt-outline"
          badgeIcon="search"
          title={t('history.noResultsTitle')}
          message={t('history.noResultsMessage')}
          action={{ label: t('history.clearFilters'), onPress: onClearFilter }}
        />
      ) : (
        <EmptyState
          icon="receipt-outline"
          badgeIcon="cash"
          title={t('wallet.emptyTitle')}
          message={t('wallet.emptyMessage')}
          action={{
            icon: 'add',
            label: t('app.primaryActions.Wallet'),
            onPress: () => navigation.navigate('TransactionEditor'),
          }}
        />
      )}
    </FormContent>
  );
}
