import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import { calculateChangePercent } from '../../../domain/statistics';
import type { RangeTotals } from '../../../services/statistics';
import { spacing } from '../../../theme';
import type { CategoryKind } from '../../../types/category';
import { useReportFormatter } from '../hooks/useReportFormatter';

/** A larger change does not fit the badge, and the two amounts above it state it exactly. */
const MAX_BADGE_PERCENT = 999;

// Below these widths, in dp at the default text size, the column moves under the doughnut.
const MIN_COLUMN_WIDTH = 104;
const MIN_CHARACTER_WIDTH = 8;

function ChangeBadge({
  kind,
  changePercent,
}: {
  kind: CategoryKind;
  changePercent: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatWholePercent } = useReportFormatter();
  if (changePercent === 0) {
    return <Badge tone="neutral" label={t('statistics.change.same')} />;
  }
  const isIncrease = changePercent > 0;
  const isFavorable = kind === 'income' ? isIncrease : !isIncrease;
  const percent =
    changePercent > MAX_BADGE_PERCENT
      ? `>${formatWholePercent(MAX_BADGE_PERCENT)}`
      : formatWholePercent(Math.abs(changePercent));
  return (
    <Badge
      tone={isFavorable ? 'positive' : 'warning'}
      icon={isIncrease ? 'trending-up' : 'trending-down'}
      label={t(isIncrease ? 'statistics.change.more' : 'statistics.change.less', { percent })}
    />
  );
}

interface MonthComparisonProps {
  kind: CategoryKind;
  current: RangeTotals;
  previous: RangeTotals;
}

export function MonthComparison({ kind, current, previous }: MonthComparisonProps): ReactElement {
  const { today, formatMoney, formatShortRange } = useReportFormatter();
  const { fontScale } = useWindowDimensions();
  const hasStarted = current.range.start <= today;
  const changePercent = hasStarted ? calculateChangePercent(current[kind], previous[kind]) : null;
  const periods = [
    { totals: current, variant: 'title', color: 'text' },
    { totals: previous, variant: 'row', color: 'textMuted' },
  ] as const;
  const characterCount = formatMoney(Math.max(current[kind], previous[kind])).length;
  const minWidth = Math.max(MIN_COLUMN_WIDTH, characterCount * MIN_CHARACTER_WIDTH);

  return (
    <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>
      {periods.map(({ totals, variant, color }) => {
        const rangeText = formatShortRange(totals.range);
        const amountText = formatMoney(totals[kind]);
        return (
          <View
            key={variant}
            accessible
            role="group"
            aria-label={`${rangeText}, ${amountText}`}
            style={styles.period}
          >
            <Text variant="caption" color="textSubtle">
              {rangeText}
            </Text>
            <FittedAmount variant={variant} color={color}>
              {amountText}
            </FittedAmount>
          </View>
        );
      })}
      {changePercent !== null && <ChangeBadge kind={kind} changePercent={changePercent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
  period: { alignSelf: 'stretch' },
});
