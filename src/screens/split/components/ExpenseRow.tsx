import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { CalculatedSplit } from '../../../types/split';
import type { Transaction } from '../../../types/transaction';

interface ExpenseRowProps {
  split: CalculatedSplit;
  expense?: Transaction | null;
  onCreate(): void;
}

const CreationRow = memoWithStableHandlers(function CreationRowView({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow icon="wallet" title={t('split.saveExpense')} hasChevron onPress={onPress} />
    </RowGroup>
  );
});

/** Offers to record the user's share. Once it is recorded, the row opens that expense instead. */
export function ExpenseRow({ split, expense, onCreate }: ExpenseRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const shareAmount = split.shares[0]?.amount ?? 0;

  /** Editing the split leaves its expense unchanged, so the two can differ. */
  function formatExpense({ amount }: Transaction): string {
    const expenseAmount = formatMoney(amount);
    return amount === shareAmount
      ? expenseAmount
      : t('split.expenseMismatch', { expenseAmount, shareAmount: formatMoney(shareAmount) });
  }

  if (!expense) {
    return shareAmount === 0 ? null : <CreationRow onPress={onCreate} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="checkmark-done"
        title={t('split.expenseSaved')}
        subtitle={formatExpense(expense)}
        hasChevron
        onPress={() => navigation.navigate('TransactionEditor', { transactionId: expense.id })}
      />
    </RowGroup>
  );
}
