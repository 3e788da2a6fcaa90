import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import { calculateDailyAllowance, type BudgetUsage } from '../../../domain/budgets';
import { countRemainingDays } from '../../../domain/periods';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { LocalRange } from '../../../types/transaction';
import { BudgetBar } from './BudgetBar';
import { JustifiedRow } from './JustifiedRow';

interface BudgetSummaryCardProps {
  /** The sum of the month's budgets. */
  usage: BudgetUsage;
  range: LocalRange;
}

export function BudgetSummaryCard({ usage, range }: BudgetSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, today, formatMoney } = useFormatter();
  const remainingAmount = usage.limit - usage.spent;
  const remainingDayCount = countRemainingDays(range, today);
  const isOver = remainingAmount < 0;
  const hasDaysLeft = remainingDayCount > 0;
  const remainderTitle = t(hasDaysLeft ? 'budgets.leftToSpend' : 'budgets.leftUnspent');

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="caption" color="textSubtle">
          {isOver ? t('budgets.overBudget') : remainderTitle}
        </Text>
        <JustifiedRow>
          <View style={styles.amount}>
            <FittedAmount variant="display" color={isOver ? 'danger' : 'text'}>
              {formatMoney(Math.abs(remainingAmount))}
            </FittedAmount>
          </View>
          {hasDaysLeft && remainingAmount > 0 && (
            <Badge
              label={t('statistics.perDay', {
                amount: formatMoney(
                  calculateDailyAllowance(remainingAmount, remainingDayCount, moneyFormat.decimals),
                ),
              })}
            />
          )}
        </JustifiedRow>
      </View>
      <BudgetBar label={t('budgets.allBudgets')} usage={usage} />
      <JustifiedRow>
        <Text variant="caption" color="textSubtle">
          {t('budgets.spentOfLimit', {
            spent: formatMoney(usage.spent),
            limit: formatMoney(usage.limit),
          })}
        </Text>
        {hasDaysLeft && (
          <Text variant="caption" color="textSubtle">
            {t('budgets.daysLeft', { count: remainingDayCount })}
          </Text>
        )}
      </JustifiedRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  amount: { flexGrow: 1, flexBasis: 170 },
});
