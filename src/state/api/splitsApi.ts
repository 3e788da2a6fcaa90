import {
  deleteSplit,
  findSplit,
  listSplitPage,
  updateSharePayment,
  upsertSplit,
  type SharePayment,
  type SplitCursor,
} from '../../database/repositories/splits';
import { findTransaction } from '../../database/repositories/transactions';
import type { SplitRecord } from '../../types/split';
import type { Transaction } from '../../types/transaction';
import { baseApi, createQueryFn } from './baseApi';

const PAGE_SIZE = 30;

export interface SplitWithExpense {
  split: SplitRecord;
  /** The user's share in the wallet, or null when it was never saved or has been deleted. */
  expense: Transaction | null;
}

export const splitsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecentSplits: build.query<SplitRecord[], number>({
      queryFn: createQueryFn(({ database }, count) => listSplitPage(database, null, count)),
      providesTags: ['Split'],
    }),
    listSplits: build.infiniteQuery<SplitRecord[], void, SplitCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(page) {
          const lastSplit = page[PAGE_SIZE - 1];
          return lastSplit && { createdAt: lastSplit.createdAt, id: lastSplit.id };
        },
      },
      queryFn: createQueryFn(({ database }, { pageParam }) =>
        listSplitPage(database, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Split'],
    }),
    findSplit: build.query<SplitWithExpense | null, string>({
      queryFn: createQueryFn(async ({ database }, id) => {
        const split = await findSplit(database, id);
        const expense = split?.expenseId ? await findTransaction(database, split.expenseId) : null;
        return split && { split, expense };
      }),
      providesTags: ['Split', 'Transaction'],
      keepUnusedDataFor: 0,
    }),
    saveSplit: build.mutation<void, SplitRecord>({
      queryFn: createQueryFn(({ database }, split) => upsertSplit(database, split)),
      invalidatesTags: ['Split'],
    }),
    saveSharePayment: build.mutation<void, SharePayment>({
      queryFn: createQueryFn(({ database }, payment) => updateSharePayment(database, payment)),
      invalidatesTags: ['Split'],
    }),
    deleteSplit: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, id) => deleteSplit(database, id)),
      invalidatesTags: ['Split'],
    }),
  }),
});

export const {
  useListRecentSplitsQuery,
  useListSplitsInfiniteQuery,
  useFindSplitQuery,
  useSaveSplitMutation,
  useSaveSharePaymentMutation,
  useDeleteSplitMutation,
} = splitsApi;
