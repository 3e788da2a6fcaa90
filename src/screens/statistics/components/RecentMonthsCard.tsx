import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { RangeTotals } from '../../../services/statistics';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useReportFormatter } from '../hooks/useReportFormatter';
import { ChartCard } from './ChartCard';
import { JustifiedRow } from './JustifiedRow';
import { BAR_SERIES, MonthBars } from './MonthBars';

function MonthFigures({ range, income, expense }: RangeTotals): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatMonth, formatSignedMoney } = useReportFormatter();
  const figures = [
    { label: t('common.transactionTypes.income'), text: formatMoney(income), color: 'income' },
    { label: t('common.transactionTypes.expense'), text: formatMoney(expense), color: 'expense' },
    { label: t('wallet.net'), text: formatSignedMoney(income - expense), color: 'text' },
  ] as const;

  return (
    <View accessible style={styles.figures}>
      <Text variant="caption" weight="bold">
        {formatMonth(range)}
      </Text>
      {figures.map(({ label, text, color }) => (
        <JustifiedRow key={label}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="label" color={color} isNumeric>
            {text}
          </Text>
        </JustifiedRow>
      ))}
    </View>
  );
}

export function RecentMonthsCard({ months }: { months: RangeTotals[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pressedMonth, setPressedMonth] = useState<RangeTotals>();
  // A new report has new objects, which returns the selection to its last month.
  const selectedMonth = months.find(month => month === pressedMonth) ?? months.at(-1);

  const legend = (
    <WrapRow>
      {BAR_SERIES.map(({ kind, color }) => (
        <View key={kind} style={styles.legendEntry}>
          <Icon name="ellipse" size={10} color={color} />
          <Text variant="caption" color="textSubtle">
            {t(`transactions.types.${kind}`)}
          </Text>
        </View>
      ))}
    </WrapRow>
  );

  return (
    <ChartCard title={t('statistics.recentMonthsTitle')} trailing={legend}>
      <MonthBars months={months} selectedMonth={selectedMonth} onSelect={setPressedMonth} />
      {selectedMonth && <MonthFigures {...selectedMonth} />}
    </ChartCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figures: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
