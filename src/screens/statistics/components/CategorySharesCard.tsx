import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { addSharePercents } from '../../../domain/statistics';
import type { MonthReport } from '../../../services/statistics';
import { spacing } from '../../../theme';
import { CATEGORY_KINDS, type CategoryKind } from '../../../types/category';
import type { TransactionFilter } from '../../../types/transaction';
import { CategoryDoughnut } from './CategoryDoughnut';
import { CategoryRanking } from './CategoryRanking';
import { ChartCard } from './ChartCard';
import { MonthComparison } from './MonthComparison';

interface CategorySharesCardProps {
  report: MonthReport;
  onOpenHistory(filter: TransactionFilter): void;
}

export function CategorySharesCard({
  report,
  onOpenHistory,
}: CategorySharesCardProps): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const shares = addSharePercents(report.categoryTotals[kind]);
  const openCategory = (categoryId: string): void =>
    onOpenHistory({ range: report.range, categoryId });

  const kindChips = (
    <WrapRow role="radiogroup" style={styles.chips}>
      {CATEGORY_KINDS.map(value => (
        <Chip
          key={value}
          role="radio"
          label={t(`transactions.types.${value}`)}
          isSelected={value === kind}
          onPress={() => setKind(value)}
        />
      ))}
    </WrapRow>
  );

  return (
    <ChartCard title={t(`statistics.categoryTitle.${kind}`)} trailing={kindChips}>
      <WrapRow style={styles.overview}>
        <CategoryDoughnut kind={kind} shares={shares} onSelect={openCategory} />
        <MonthComparison kind={kind} {...report.comparison} />
      </WrapRow>
      {shares.length > 0 ? (
        <CategoryRanking shares={shares} onSelect={openCategory} />
      ) : (
        <Text color="textSubtle" align="center">
          {t(`statistics.noTransactions.${kind}`)}
        </Text>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, maxWidth: '100%' },
  overview: { justifyContent: 'center', gap: spacing.lg },
});
