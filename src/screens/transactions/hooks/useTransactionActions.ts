import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  showSuccessToast,
  showUndoToast,
  showWarningToast,
} from '../../../components/modals/toasts';
import type { SaveTransactionInput, TransactionWithFee } from '../../../services/transactions';
import {
  useDeleteTransactionMutation,
  useRestoreTransactionMutation,
  useSaveTransactionMutation,
} from '../../../state/api/transactionsApi';
import { useAppDispatch } from '../../../state/hooks';
import { updateDisplay } from '../../../state/slices/displaySlice';

interface TransactionActions {
  /** True once a save or deletion has succeeded. */
  isFinished: boolean;
  saveRecord(input: SaveTransactionInput, isNew: boolean): Promise<void>;
  deleteRecord(stored: TransactionWithFee): Promise<void>;
}

export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [saveTransaction] = useSaveTransactionMutation();
  const [deleteTransaction] = useDeleteTransactionMutation();
  const [restoreTransaction] = useRestoreTransactionMutation();
  const [isFinished, setIsFinished] = useState(false);

  async function saveRecord(input: SaveTransactionInput, isNew: boolean): Promise<void> {
    const { data: result } = await saveTransaction(input);
    if (result?.status === 'billAlreadyPaid') {
      showWarningToast(t('transactions.billAlreadyPaid'));
    } else if (result) {
      if (isNew) {
        dispatch(updateDisplay({ lastWalletId: input.record.walletId }));
      }
      showSuccessToast(t(`transactions.saved.${input.record.type}`));
      setIsFinished(true);
    }
  }

  async function deleteRecord(stored: TransactionWithFee): Promise<void> {
    const { error } = await deleteTransaction(stored.record.id);
    if (!error) {
      showUndoToast(t('transactions.deleted'), () => restoreTransaction(stored));
      setIsFinished(true);
    }
  }

  return { isFinished, saveRecord, deleteRecord };
}
