import {
  getFilterTotals,
  getPeriodTotals,
  listTransactionPage,
  type FilterTotals,
  type PeriodTotals,
} from '../../database/repositories/history';
import {
  FIRST_PAGE_POSITION,
  getHistoryPage,
  type HistoryPage,
  type PagePosition,
} from '../../database/repositories/historyPages';
import type { LocalRange, TransactionFilter, TransactionSummary } from '../../types/transaction';
import { baseApi, createQueryFn } from './baseApi';

const LATEST_TRANSACTION_COUNT = 8;
const HISTORY_PAGE_SIZE = 50;

/** A write refetches every cached page, so this bounds its cost at any scroll depth. */
export const MAX_HISTORY_PAGE_COUNT = 6;

export const historyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPeriodTotals: build.query<PeriodTotals, LocalRange>({
      queryFn: createQueryFn(({ database }, range) => getPeriodTotals(database, range)),
      providesTags: ['Transaction'],
    }),
    listLatestTransactions: build.query<TransactionSummary[], void>({
      queryFn: createQueryFn(({ database }) =>
        listTransactionPage(database, {}, null, LATEST_TRANSACTION_COUNT),
      ),
      providesTags: ['Transaction', 'Wallet', 'Category'],
    }),
    getFilterTotals: build.query<FilterTotals, TransactionFilter>({
      queryFn: createQueryFn(({ database }, filter) => getFilterTotals(database, filter)),
      providesTags: ['Transaction', 'Category'],
      keepUnusedDataFor: 0,
    }),
    listHistory: build.infiniteQuery<HistoryPage, TransactionFilter, PagePosition>({
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        getHistoryPage(database, queryArg, pageParam, HISTORY_PAGE_SIZE),
      ),
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_POSITION,
        maxPages: MAX_HISTORY_PAGE_COUNT,
        getPreviousPageParam: firstPage => firstPage.previousPosition,
        getNextPageParam: lastPage => lastPage.nextPosition,
      },
      providesTags: ['Transaction', 'Wallet', 'Category'],
      // Kept pages would reopen the list in the middle of the history.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetPeriodTotalsQuery,
  useListLatestTransactionsQuery,
  useGetFilterTotalsQuery,
  useListHistoryInfiniteQuery,
} = historyApi;
