import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import { isFiltered } from '../../../domain/transactions';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { TransactionFilter } from '../../../types/transaction';
import { useFilterOptions } from '../../history/hooks/useFilterOptions';
import { CountHeading } from './CountHeading';

function FilterBadges({ filter }: { filter: TransactionFilter }): ReactElement {
  const { formatRange } = useFormatter();
  const optionsByField = useFilterOptions();
  const selectedOptions = (['type', 'walletId', 'categoryId'] as const).flatMap(field =>
    optionsByField[field].filter(option => option.value === filter[field]),
  );
  return (
    <WrapRow>
      {filter.searchQuery ? <Badge icon="search" label={filter.searchQuery} /> : null}
      {filter.range && <Badge icon="calendar" label={formatRange(filter.range)} />}
      {selectedOptions.map(({ value, icon, title }) => (
        <Badge key={value} icon={icon} label={title} />
      ))}
    </WrapRow>
  );
}

interface ExportScopeProps {
  filter: TransactionFilter;
  transactionCount: number;
}

/** Says which transactions the file will hold. */
export function ExportScope({ filter, transactionCount }: ExportScopeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CountHeading
        caption={t(isFiltered(filter) ? 'csv.export.filtered' : 'csv.export.everything')}
        transactionCount={transactionCount}
      />
      {isFiltered(filter) && <FilterBadges filter={filter} />}
      <Text color="textMuted">{t('csv.export.columns')}</Text>
    </Card>
  );
}

export function ExportEmptyState({ filter }: { filter: TransactionFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = isFiltered(filter)
    ? {
        message: t('csv.export.noMatchMessage'),
        action: { label: t('csv.export.changeFilter'), onPress: navigation.goBack },
      }
    : {
        message: t('csv.export.emptyMessage'),
        action: {
          label: t('app.primaryActions.Wallet'),
          onPress: () => navigation.navigate('TransactionEditor'),
        },
      };
  return (
    <ScrollContent>
      <EmptyState
        {...content}
        icon="share-outline"
        badgeIcon="receipt"
        title={t('csv.export.emptyTitle')}
      />
    </ScrollContent>
  );
}
