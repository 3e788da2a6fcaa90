import type { PayableBill } from '../../types/reminder';
import type { TransactionPrefill } from '../../types/transaction';

export function toBillPrefill(bill: PayableBill): TransactionPrefill {
  return {
    amount: bill.amount,
    note: bill.title,
    categoryId: bill.categoryId,
    walletId: bill.walletId ?? undefined,
    source: { kind: 'bill', reminderId: bill.reminderId, dueDate: bill.dueDate },
  };
}
