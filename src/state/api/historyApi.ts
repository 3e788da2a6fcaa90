import {
  getFilterTotals,
  getPeriodTotals,
  listTransactionPage,
  type FilterTotals,
  type HistoryCursor,
  type PeriodTotals,
} from '../../database/repositories/history';
import { getHistoryPage, type HistoryPage } from '../../database/repositories/historyPages';
import type { LocalRange, TransactionFilter, TransactionSummary } from '../../types/transaction';
import { baseApi, createQueryFn } from './baseApi';

const LATEST_TRANSACTION_COUNT = 8;
const HISTORY_PAGE_SIZE = 50;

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
    listHistory: build.infiniteQuery<HistoryPage, TransactionFilter, HistoryCursor | null>({
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        getHistoryPage(database, queryArg, pageParam, HISTORY_PAGE_SIZE),
      ),
      // No `maxPages`: dropping a page makes FlashList render every mounted row twice, mid-scroll.
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      providesTags: ['Transaction', 'Wallet', 'Category'],
      // A write refetches every cached page, so the pages are released with the screen.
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
