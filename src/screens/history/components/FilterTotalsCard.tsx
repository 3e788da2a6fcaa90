import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MISSING_AMOUNT_TEXT } from '../../../components/lists/AmountLine';
import { Card } from '../../../components/ui/Card';
import type { FilterTotals } from '../../../database/repositories/history';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { TransactionType } from '../../../types/transaction';
import { FigureRow, type Figure } from '../../wallet/components/FigureRow';

/** Shows dashes while `totals` is loading, so that the rows below it do not move. */
export function FilterTotalsCard({ totals }: { totals: FilterTotals | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal } = useFormatter();
  const hasOnlyTransfers = totals?.income === 0 && totals.expense === 0;
  const types: TransactionType[] = hasOnlyTransfers ? ['transfer'] : ['income', 'expense'];
  const figures: Figure[] = [
    ...types.map(type => ({
      label: t(`common.transactionTypes.${type}`),
      value: totals ? formatMoney(totals[type]) : MISSING_AMOUNT_TEXT,
      color: type,
    })),
    {
      label: t('history.entries'),
      value: totals ? formatDecimal(String(totals.transactionCount)) : MISSING_AMOUNT_TEXT,
      color: 'text',
    },
  ];
  return (
    <Card style={styles.card}>
      <FigureRow figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm + 2 },
});
