import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts/dist/PieChart';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import type { CategoryShare } from '../../../domain/statistics';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { COMPACT_FONT_SCALE, spacing, useTheme } from '../../../theme';
import type { CategoryKind } from '../../../types/category';
import { useReportFormatter } from '../hooks/useReportFormatter';

const INNER_RADIUS_RATIO = 0.68;

interface CategoryDoughnutProps {
  kind: CategoryKind;
  /** Largest first. */
  shares: CategoryShare[];
  onSelect(categoryId: string): void;
}

export function CategoryDoughnut({ kind, shares, onSelect }: CategoryDoughnutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCompactMoney, formatMoney, formatWholePercent } = useReportFormatter();
  const radius = useIsShortWindow() ? 62 : 76;
  const innerRadius = Math.round(radius * INNER_RADIUS_RATIO);
  const total = sumBy(shares, 'amount');
  const [largest] = shares;

  const slices = shares.map(({ id, amount, color }) => ({
    value: amount,
    color,
    onPress: () => onSelect(id),
  }));
  const summary = largest
    ? t(`statistics.categorySummary.${kind}`, {
        total: formatMoney(total),
        category: largest.name,
        share: formatWholePercent(largest.percent),
      })
    : t(`statistics.noTransactions.${kind}`);

  return (
    <View accessible role="img" aria-label={summary}>
      <PieChart
        donut
        data={largest ? slices : [{ value: 1, color: colors.border }]}
        radius={radius}
        innerRadius={innerRadius}
        innerCircleColor={colors.surface}
        innerCircleBorderWidth={0}
        strokeWidth={2}
        strokeColor={colors.surface}
      />
      <View style={[styles.center, { padding: radius - innerRadius + spacing.sm }]}>
        <Text
          variant="caption"
          color="textSubtle"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`statistics.total.${kind}`)}
        </Text>
        <FittedAmount variant="section" align="center">
          {formatCompactMoney(total)}
        </FittedAmount>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
});
