import { deleteTransaction } from '../../database/repositories/transactions';
import {
  findTransactionWithFee,
  restoreTransaction,
  saveTransaction,
  type SaveTransactionInput,
  type SaveTransactionResult,
  type TransactionWithFee,
} from '../../services/transactions';
import { baseApi, createQueryFn } from './baseApi';
import { splitsApi } from './splitsApi';

export const transactionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // No tags: the editor reads its record once, and a save or deletion must not replace the open form.
    findTransaction: build.query<TransactionWithFee | null, string>({
      queryFn: createQueryFn(({ database }, id) => findTransactionWithFee(database, id)),
      keepUnusedDataFor: 0,
    }),
    saveTransaction: build.mutation<SaveTransactionResult, SaveTransactionInput>({
      queryFn: createQueryFn(saveTransaction),
      // Until the split is read again, its screen would show the editor, which blocks a Back press.
      async onQueryStarted({ record, source }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result && source?.kind === 'split') {
          const saved = { split: { ...source.split, expenseId: record.id }, expense: record };
          dispatch(splitsApi.util.updateQueryData('findSplit', source.split.id, () => saved));
        }
      },
      invalidatesTags: (_result, _error, { feeAmount, source }) => [
        'Transaction',
        // A fee creates the category Fees again if it was deleted.
        feeAmount > 0 ? 'Category' : null,
        source?.kind === 'checklist' ? 'Note' : null,
        source?.kind === 'split' ? 'Split' : null,
      ],
    }),
    deleteTransaction: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, id) => deleteTransaction(database, id)),
      invalidatesTags: ['Transaction'],
    }),
    restoreTransaction: build.mutation<void, TransactionWithFee>({
      queryFn: createQueryFn(restoreTransaction),
      invalidatesTags: ['Transaction'],
    }),
  }),
});

export const {
  useFindTransactionQuery,
  useSaveTransactionMutation,
  useDeleteTransactionMutation,
  useRestoreTransactionMutation,
} = transactionsApi;
