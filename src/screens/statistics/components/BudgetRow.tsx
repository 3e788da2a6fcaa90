import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import {
  getBudgetLevel,
  getBudgetPercent,
  type ActiveBudget,
  type BudgetLevel,
} from '../../../domain/budgets';
import { sizes, spacing, type ColorToken } from '../../../theme';
import { useReportFormatter } from '../hooks/useReportFormatter';
import { BudgetBar } from './BudgetBar';
import { JustifiedRow } from './JustifiedRow';

const TEXT_COLORS: Record<BudgetLevel, ColorToken> = {
  normal: 'primary',
  warning: 'warning',
  over: 'danger',
};

interface BudgetRowProps {
  budget: ActiveBudget;
  onPress(): void;
}

export function BudgetRow({ budget, onPress }: BudgetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnits, formatWholePercent } = useReportFormatter();
  const { name, icon, color, spent, limit } = budget;
  const level = getBudgetLevel(budget);
  const isOver = level === 'over';

  const percentText = formatWholePercent(getBudgetPercent(budget));
  const usageText = t('budgets.spentOfLimit', {
    spent: formatUnits(spent),
    limit: formatUnits(limit),
  });
  const remainderText = t(isOver ? 'budgets.amountOver' : 'budgets.amountLeft', {
    amount: formatUnits(Math.abs(limit - spent)),
  });

  return (
    <Touchable
      label={[name, percentText, usageText, remainderText].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle icon={icon} tint={color} size={sizes.rowIcon - 2} />
      <View style={styles.body}>
        <JustifiedRow>
          <Text variant="row" style={styles.name}>
            {name}
          </Text>
          <Text variant="label" weight="bold" color={TEXT_COLORS[level]} isNumeric>
            {percentText}
          </Text>
        </JustifiedRow>
        <BudgetBar label={name} usage={budget} />
        <JustifiedRow>
          <Text variant="caption" color="textSubtle">
            {usageText}
          </Text>
          <Text
            variant="caption"
            weight={isOver ? 'bold' : 'medium'}
            color={isOver ? 'danger' : 'textSubtle'}
          >
            {remainderText}
          </Text>
        </JustifiedRow>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  body: { flex: 1, gap: 5 },
  name: { flexGrow: 1, flexBasis: 120 },
});
