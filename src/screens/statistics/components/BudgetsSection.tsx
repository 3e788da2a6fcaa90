import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { hasLimit, sumBudgets, type CategoryBudget } from '../../../domain/budgets';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { MonthReport } from '../../../services/statistics';
import { COMPACT_FONT_SCALE } from '../../../theme';
import { BudgetRow } from './BudgetRow';
import { BudgetSheet, type EditedBudget } from './BudgetSheet';
import { BudgetSummaryCard } from './BudgetSummaryCard';

/** An icon replaces the text where that would leave too little width for the name and the amount. */
function SetBudgetHint(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return fontScale > COMPACT_FONT_SCALE ? (
    <Icon name="add-circle-outline" size={26} color="primary" />
  ) : (
    <Text variant="label" color="primary">
      {t('budgets.set')}
    </Text>
  );
}

export function BudgetsSection({ report }: { report: MonthReport }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const sheet = useDisclosure();
  const [editedBudget, setEditedBudget] = useState<EditedBudget>();
  const activeBudgets = report.budgets
    .filter(hasLimit)
    .sort((first, second) => second.spent / second.limit - first.spent / first.limit);
  const otherCategories = report.budgets.filter(budget => budget.limit === null);
  const hasBudgets = activeBudgets.length > 0;

  function openSheet(budget: CategoryBudget): void {
    setEditedBudget({ ...budget, month: report.month, range: report.range });
    sheet.open();
  }

  return (
    <ScrollContent>
      {hasBudgets ? (
        <>
          <BudgetSummaryCard usage={sumBudgets(activeBudgets)} range={report.range} />
          <RowGroup>
            {activeBudgets.map(budget => (
              <BudgetRow key={budget.id} budget={budget} onPress={() => openSheet(budget)} />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          isCompact
          icon="speedometer-outline"
          badgeIcon="flag"
          title={t('budgets.emptyTitle')}
          message={t('budgets.emptyMessage')}
        />
      )}
      {hasBudgets && otherCategories.length > 0 && (
        <SectionTitle title={t('budgets.withoutBudget')} />
      )}
      <RowGroup>
        {otherCategories.map(category => (
          <ListRow
            key={category.id}
            title={category.name}
            subtitle={t('budgets.amountSpent', { amount: formatMoney(category.spent) })}
            icon={category.icon}
            iconTint={category.color}
            accessibilityHint={t('budgets.set')}
            trailing={<SetBudgetHint />}
            onPress={() => openSheet(category)}
          />
        ))}
      </RowGroup>
      {editedBudget && <BudgetSheet {...sheet.props} budget={editedBudget} />}
    </ScrollContent>
  );
}
