import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getAxisMaximum } from '../../../domain/statistics';
import type { RangeTotals } from '../../../services/statistics';
import { COMPACT_FONT_SCALE, createThemedStyles, fonts, useTheme } from '../../../theme';
import { useReportFormatter } from '../hooks/useReportFormatter';

/** The bars of one month, from left to right. */
export const BAR_SERIES = [
  { kind: 'income', color: 'barNormal' },
  { kind: 'expense', color: 'barOver' },
] as const;

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 42;
const AXIS_FONT_SIZE = 11.5;
const BAR_GAP = 3;
/** Keeps a small amount visible beside a huge one. */
const MIN_BAR_HEIGHT = 3;

interface MonthBarsProps {
  /** At least one has income or expense. */
  months: RangeTotals[];
  selectedMonth: RangeTotals | undefined;
  onSelect(month: RangeTotals): void;
}

export function MonthBars({ months, selectedMonth, onSelect }: MonthBarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatCompactUnits, formatMoney, formatMonth, formatPattern } = useReportFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const axisScale = Math.min(fontScale, COMPACT_FONT_SCALE);
  const axisWidth = AXIS_WIDTH * axisScale;

  const columnWidth = plotWidth / months.length;
  const barWidth = Math.round(columnWidth * 0.3);
  const monthGap = columnWidth - 2 * barWidth - BAR_GAP;
  const axisMaximum = getAxisMaximum(
    Math.max(...months.flatMap(({ income, expense }) => [income, expense])),
  );
  const axisLabels = [0, axisMaximum / 2, axisMaximum].map(formatCompactUnits);
  const getBarHeight = (amount: number): number =>
    amount === 0 ? 0 : Math.max((amount / axisMaximum) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  const bars = months.flatMap(month =>
    BAR_SERIES.map(({ kind, color }) => ({
      value: getBarHeight(month[kind]),
      frontColor: colors[color],
      spacing: kind === 'income' ? BAR_GAP : monthGap,
    })),
  );

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        {plotWidth > 0 && (
          <BarChart
            data={bars}
            width={plotWidth - monthGap / 2}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            noOfSections={axisLabels.length - 1}
            barWidth={barWidth}
            barBorderTopLeftRadius={5}
            barBorderTopRightRadius={5}
            // The library sets this padding on two nested views, so the axis width carries the inset.
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelTexts={axisLabels}
            yAxisLabelWidth={axisWidth + monthGap / 2}
            yAxisTextStyle={[styles.axisLabel, { fontSize: AXIS_FONT_SIZE * axisScale }]}
            allowFontScaling={false}
            yAxisThickness={0}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            rulesType="solid"
            disablePress
            disableScroll
          />
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={t('statistics.recentMonthsTitle')}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        style={[styles.columns, { left: axisWidth }]}
      >
        {months.map(month => (
          <Touchable
            key={month.range.start}
            label={t('statistics.monthSummary', {
              month: formatMonth(month.range),
              income: formatMoney(month.income),
              expense: formatMoney(month.expense),
            })}
            role="radio"
            aria-checked={month === selectedMonth}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <Text
              variant="caption"
              weight={month === selectedMonth ? 'bold' : 'medium'}
              color={month === selectedMonth ? 'text' : 'textSubtle'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatPattern(month.range.start, 'MMM')}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { height: PLOT_HEIGHT + 36, overflow: 'hidden' },
  axisLabel: { fontFamily: fonts.medium, color: colors.textSubtle },
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
}));
