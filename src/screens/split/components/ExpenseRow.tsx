import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { CalculatedSplit } from '../../../types/split';
import type { Transaction } from '../../../types/transaction';

interface ExpenseRowProps {
  split: CalculatedSplit;
  expense?: Transaction | null;
  onCreate(): void;
}

/** Offers to record the user's share. Once it is recorded, the row opens that expense instead. */
export function ExpenseRow({ split, expense, onCreate }: ExpenseRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();

  if (!expense && split.shares[0]?.amount === 0) {
    return null;
  }
  return (
    <RowGroup>
      {expense ? (
        <ListRow
          icon="checkmark-done"
          title={t('split.expenseSaved')}
          subtitle={formatMoney(expense.amount)}
          hasChevron
          onPress={() => navigation.navigate('TransactionEditor', { transactionId: expense.id })}
        />
      ) : (
        <ListRow icon="wallet" title={t('split.saveExpense')} hasChevron onPress={onCreate} />
      )}
    </RowGroup>
  );
}
