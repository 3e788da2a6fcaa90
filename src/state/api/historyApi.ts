import {
  getPeriodTotals,
  listTransactionPage,
  type PeriodTotals,
} from '../../database/repositories/history';
import type { LocalRange, TransactionSummary } from '../../types/transaction';
import { baseApi, createQueryFn } from './baseApi';

const LATEST_TRANSACTION_COUNT = 8;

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
  }),
});

export const { useGetPeriodTotalsQuery, useListLatestTransactionsQuery } = historyApi;
