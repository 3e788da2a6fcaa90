import maxBy from 'lodash-es/maxBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getDayRange } from '../../../domain/localTime';
import { countDays, isInRange, listCalendarWeeks } from '../../../domain/periods';
import { getShadeLevel, MAX_SHADE_LEVEL } from '../../../domain/statistics';
import type { MonthReport } from '../../../services/statistics';
import {
  applyOpacity,
  COMPACT_FONT_SCALE,
  createThemedStyles,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import type { TransactionFilter } from '../../../types/transaction';
import { useReportFormatter } from '../hooks/useReportFormatter';
import { ChartCard } from './ChartCard';
import { JustifiedRow } from './JustifiedRow';

const CELL_PADDING = 2;

interface CalendarCardProps {
  report: MonthReport;
  onOpenHistory(filter: TransactionFilter): void;
}

export function CalendarCard({ report, onOpenHistory }: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { today, formatMoney, formatPattern, formatWeekdayDate } = useReportFormatter();
  const { range, dailyExpenses, comparison } = report;
  const weeks = listCalendarWeeks(range);
  const amounts = dailyExpenses.map(({ amount }) => amount);
  const highest = maxBy(dailyExpenses, 'amount');
  const dailyAverage = comparison.current.expense / countDays(comparison.current.range);
  const colorsByLevel = [
    colors.surfaceMuted,
    ...[0.14, 0.32, 0.52].map(opacity => applyOpacity(colors.barOver, opacity)),
    colors.danger,
  ];

  function renderDay(day: number): ReactElement {
    const amount = dailyExpenses.find(expense => expense.day === day)?.amount ?? 0;
    const level = getShadeLevel(amount, amounts);
    const shadedTextColor = level === MAX_SHADE_LEVEL ? 'onDanger' : 'text';
    return (
      <Touchable
        key={day}
        label={`${formatWeekdayDate(day)}, ${t('budgets.amountSpent', { amount: formatMoney(amount) })}`}
        onPress={() => onOpenHistory({ range: getDayRange(day) })}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            { backgroundColor: colorsByLevel[level] },
            day === today && styles.today,
          ]}
        >
          <Text
            variant="caption"
            weight={amount > 0 ? 'bold' : 'medium'}
            color={amount > 0 ? shadedTextColor : 'textSubtle'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {new Date(day).getUTCDate()}
          </Text>
        </View>
      </Touchable>
    );
  }

  const averageText = dailyAverage > 0 && (
    <Text variant="caption" color="textSubtle">
      {t('statistics.perDay', { amount: formatMoney(dailyAverage) })}
    </Text>
  );

  return (
    <ChartCard title={t('statistics.calendarTitle')} trailing={averageText}>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(day => (
            <Text
              key={day}
              variant="caption"
              color="textSubtle"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.weekday}
            >
              {formatPattern(day, 'ddd')}
            </Text>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(day =>
              isInRange(day, range) ? renderDay(day) : <View key={day} style={styles.cell} />,
            )}
          </View>
        ))}
      </View>
      {highest && (
        <JustifiedRow>
          <Text variant="caption" color="textMuted">
            {t('statistics.highestDay', {
              amount: formatMoney(highest.amount),
              date: formatPattern(highest.day, 'D MMM'),
            })}
          </Text>
          <View aria-hidden style={styles.legend}>
            <Text variant="caption" color="textSubtle">
              {t('statistics.lowSpending')}
            </Text>
            {colorsByLevel.slice(1).map(backgroundColor => (
              <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
            ))}
            <Text variant="caption" color="textSubtle">
              {t('statistics.highSpending')}
            </Text>
          </View>
        </JustifiedRow>
      )}
    </ChartCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { marginHorizontal: -CELL_PADDING },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs },
  cell: { flex: 1, height: sizes.touchTarget, padding: CELL_PADDING },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  today: { borderWidth: 1.5, borderColor: colors.text },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
