import { useTranslation } from 'react-i18next';
import { showSuccessToast, showWarningToast } from '../../../components/modals/toasts';
import { getBudgetLevel, getBudgetPercent, type ActiveBudget } from '../../../domain/budgets';
import { toLocalTimestamp } from '../../../domain/localTime';
import { getMonthKey, getMonthRange } from '../../../domain/periods';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSettings } from '../../../state/hooks';
import type { Transaction } from '../../../types/transaction';

/** Returns the function that confirms a save, as a warning when it crossed a budget threshold. */
export function useSaveConfirmation(): (
  record: Transaction,
  crossedBudget: ActiveBudget | null,
) => void {
  const { t } = useTranslation();
  const { formatMoney, formatRange } = useFormatter();
  const { monthStartDay } = useSettings();

  function describeBudget(
    budget: ActiveBudget,
    { occurredAt, utcOffsetMinutes }: Transaction,
  ): string {
    const month = getMonthKey(toLocalTimestamp(occurredAt, utcOffsetMinutes), monthStartDay);
    const names = {
      category: budget.name,
      month: formatRange(getMonthRange(month, monthStartDay)),
    };
    return getBudgetLevel(budget) === 'over'
      ? t('budgets.overNotice', { ...names, amount: formatMoney(budget.spent - budget.limit) })
      : t('budgets.warningNotice', { ...names, percent: getBudgetPercent(budget) });
  }

  return function confirmSave(record, crossedBudget) {
    const message = t(`transactions.saved.${record.type}`);
    if (crossedBudget) {
      showWarningToast(`${message}. ${describeBudget(crossedBudget, record)}`);
    } else {
      showSuccessToast(message);
    }
  };
}
