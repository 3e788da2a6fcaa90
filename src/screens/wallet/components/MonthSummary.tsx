import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { PeriodTotals } from '../../../database/repositories/history';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { LocalRange, TransactionType } from '../../../types/transaction';
import { FigureRow, type Figure } from './FigureRow';

interface MonthSummaryProps {
  range: LocalRange;
  /** Undefined while loading. The panel keeps its height, so that the header does not jump. */
  totals: PeriodTotals | undefined;
  isOnHeader?: boolean;
}

export function MonthSummary({ range, totals, isOnHeader }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatSignedMoney, formatRange } = useFormatter();
  const Panel = isOnHeader ? HeaderPanel : Card;

  const openHistory = (type?: TransactionType): void =>
    navigation.navigate('History', { filter: { range, type } });

  const figures: Figure[] | undefined = totals && [
    ...(['income', 'expense'] as const).map(type => ({
      label: t(`common.transactionTypes.${type}`),
      value: formatMoney(totals[type]),
      color: type,
      onPress: () => openHistory(type),
    })),
    {
      label: t('wallet.net'),
      value: formatSignedMoney(totals.income - totals.expense),
      color: 'text',
      onPress: () => openHistory(),
    },
  ];

  return (
    <Panel style={styles.panel}>
      <Text variant="caption" weight="bold" color={isOnHeader ? 'onHeader' : 'text'} role="heading">
        {formatRange(range)}
      </Text>
      {figures && <FigureRow figures={figures} isOnHeader={isOnHeader} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    minHeight: 75,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
});
