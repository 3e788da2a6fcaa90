import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormAmountField } from '../../../components/forms/FormAmountField';
import { FormSheet, SheetForm } from '../../../components/modals/FormSheet';
import { SheetActions } from '../../../components/modals/SheetActions';
import { showSuccessToast, showUndoToast } from '../../../components/modals/toasts';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { readValidAmount, toAmountInput } from '../../../domain/amountInput';
import type { CategoryBudget } from '../../../domain/budgets';
import type { MonthKey } from '../../../domain/periods';
import { useSaveBudgetMutation } from '../../../state/api/statisticsApi';
import { spacing } from '../../../theme';
import type { LocalRange } from '../../../types/transaction';
import { useReportFormatter } from '../hooks/useReportFormatter';

/** Carries its month, so that a rollover while the sheet is open does not move the change. */
export interface EditedBudget extends CategoryBudget {
  month: MonthKey;
  range: LocalRange;
}

interface BudgetSheetProps extends OverlayProps {
  budget: EditedBudget;
}

function BudgetForm({ budget, onClose }: Omit<BudgetSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatMonth } = useReportFormatter();
  const [saveBudget] = useSaveBudgetMutation();
  const initialText = budget.limit === null ? '' : toAmountInput(budget.limit, moneyFormat);
  const form = useForm({ mode: 'onTouched', defaultValues: { limitText: initialText } });
  const saveLimit = (limit: number | null): ReturnType<typeof saveBudget> =>
    saveBudget({ categoryId: budget.id, month: budget.month, limit });

  const handleSave = form.handleSubmit(async ({ limitText }) => {
    // Unedited text keeps the exact limit, also when the display rounds it.
    const { error } = await saveLimit(
      limitText === initialText ? budget.limit : readValidAmount(limitText, moneyFormat.decimals),
    );
    if (!error) {
      showSuccessToast(t('budgets.saved'));
      onClose();
    }
  });

  async function handleRemove(): Promise<void> {
    const { error } = await saveLimit(null);
    if (!error) {
      showUndoToast(t('budgets.removed'), () => saveLimit(budget.limit));
      onClose();
    }
  }

  const footer = (
    <SheetActions
      primary={{
        label: t('budgets.save'),
        isLoading: form.formState.isSubmitting,
        onPress: handleSave,
      }}
      deleteLabel={t('budgets.remove')}
      onDelete={budget.limit === null ? undefined : handleRemove}
    />
  );

  return (
    <SheetForm hasChanges={form.formState.isDirty} footer={footer}>
      <FormAmountField
        control={form.control}
        name="limitText"
        label={t('budgets.limit')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={handleSave}
      />
      <Text variant="caption" color="textSubtle">
        {t('budgets.carryHint', { month: formatMonth(budget.range) })}
      </Text>
    </SheetForm>
  );
}

export function BudgetSheet({ budget, isOpen, onClose }: BudgetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useReportFormatter();
  const heading = (
    <View style={styles.row}>
      <IconCircle icon={budget.icon} tint={budget.color} />
      <View style={styles.fill}>
        <Text variant="title" role="heading">
          {budget.name}
        </Text>
        <Text variant="caption" color="textSubtle">
          {t('budgets.amountSpent', { amount: formatMoney(budget.spent) })}
        </Text>
      </View>
    </View>
  );
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('budgets.sheetTitle', { category: budget.name })}
      heading={heading}
    >
      <BudgetForm budget={budget} onClose={onClose} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
