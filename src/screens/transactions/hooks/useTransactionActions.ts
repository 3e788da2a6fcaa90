import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showUndoToast, showWarningToast } from '../../../components/modals/toasts';
import type { SaveTransactionInput, TransactionWithFee } from '../../../services/transactions';
import {
  useDeleteTransactionMutation,
  useRestoreTransactionMutation,
  useSaveTransactionMutation,
} from '../../../state/api/transactionsApi';
import { useAppDispatch } from '../../../state/hooks';
import { updateDisplay } from '../../../state/slices/displaySlice';
import { useSaveConfirmation } from './useSaveConfirmation';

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
  const confirmSave = useSaveConfirmation();
  const [isFinished, setIsFinished] = useState(false);
  const hasStartedRef = useRef(false);

  // A repeated save crosses no budget threshold, so its toast would replace the first one's warning.
  async function runOnce(write: () => Promise<boolean>): Promise<void> {
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    const hasSucceeded = await write();
    hasStartedRef.current = hasSucceeded;
    setIsFinished(hasSucceeded);
  }

  async function trySave(input: SaveTransactionInput, isNew: boolean): Promise<boolean> {
    const { data: result } = await saveTransaction(input);
    if (result?.status === 'billAlreadyPaid') {
      showWarningToast(t('transactions.billAlreadyPaid'));
    } else if (result) {
      // After a cash withdrawal, the next purchase is not paid from the bank.
      if (isNew && input.record.type !== 'transfer') {
        dispatch(updateDisplay({ lastWalletId: input.record.walletId }));
      }
      confirmSave(input.record, result.crossedBudget);
    }
    return result?.status === 'saved';
  }

  async function tryDelete(stored: TransactionWithFee): Promise<boolean> {
    const { error } = await deleteTransaction(stored.record.id);
    if (!error) {
      showUndoToast(t('transactions.deleted'), () => restoreTransaction(stored));
    }
    return !error;
  }

  return {
    isFinished,
    saveRecord: (input, isNew) => runOnce(() => trySave(input, isNew)),
    deleteRecord: stored => runOnce(() => tryDelete(stored)),
  };
}
