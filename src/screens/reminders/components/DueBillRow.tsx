import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { ListRow } from '../../../components/lists/ListRow';
import { showUndoToast } from '../../../components/modals/toasts';
import { Chip } from '../../../components/ui/Chip';
import { parseLocalDate } from '../../../domain/bills';
import { PALETTE } from '../../../domain/palette';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSkipBillMutation, useUndoBillSkipMutation } from '../../../state/api/billsApi';
import { sizes, spacing } from '../../../theme';
import type { DueBill } from '../../../types/reminder';
import { toBillPrefill } from '../billPrefill';
import { useBillOptions } from '../hooks/useBillOptions';

export function DueBillRow({ bill }: { bill: DueBill }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatMoney, formatRelativeDate, formatWeekdayDate } = useFormatter();
  const [skipBill] = useSkipBillMutation();
  const [undoBillSkip] = useUndoBillSkipMutation();
  const category = useBillOptions().categoryOptions.find(({ value }) => value === bill.categoryId);
  const dueDay = parseLocalDate(bill.dueDate);
  const isOverdue = dueDay < today;
  const details = [
    isOverdue && t('bills.overdue'),
    formatRelativeDate(dueDay, formatWeekdayDate),
    bill.laterDueCount > 0 && t('bills.moreDue', { total: bill.laterDueCount }),
  ];

  async function handleSkip(): Promise<void> {
    const { error } = await skipBill(bill);
    if (!error) {
      showUndoToast(t('bills.skipped'), () => undoBillSkip(bill));
    }
  }

  return (
    <>
      <ListRow
        icon={isOverdue ? 'alert-circle' : (category?.icon ?? 'receipt')}
        iconTint={isOverdue ? PALETTE.red : (category?.iconTint ?? PALETTE.amber)}
        title={bill.title}
        subtitle={details.filter(Boolean).join(' · ')}
        amount={formatMoney(bill.amount)}
        amountColor={isOverdue ? 'danger' : 'text'}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: bill.reminderId })}
      />
      <WrapRow style={styles.actions}>
        <Chip
          label={t('bills.skip')}
          accessibilityLabel={`${t('bills.skip')}, ${bill.title}`}
          onPress={handleSkip}
          style={styles.action}
        />
        <Chip
          label={t('bills.markPaid')}
          accessibilityLabel={`${t('bills.markPaid')}, ${bill.title}`}
          isSelected
          onPress={() => navigation.navigate('TransactionEditor', { prefill: toBillPrefill(bill) })}
          style={styles.action}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The top padding contains the chips' hit slop, which does not extend past a parent.
  actions: {
    marginTop: -spacing.xs,
    marginLeft: sizes.rowIcon + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1 },
});
