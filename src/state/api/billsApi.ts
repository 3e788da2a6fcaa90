import {
  countSettlements,
  deleteBillSkip,
  insertBillSkip,
} from '../../database/repositories/bills';
import { listDueBills } from '../../services/reminders/bills';
import type { BillOccurrence, DueBill } from '../../types/reminder';
import { baseApi, createQueryFn } from './baseApi';

export const billsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The argument is the current local date. */
    listDueBills: build.query<DueBill[], string>({
      queryFn: createQueryFn(({ database }, today) => listDueBills(database, today)),
      providesTags: ['Reminder', 'Transaction', 'Wallet'],
    }),
    countSettlements: build.query<number, void>({
      queryFn: createQueryFn(({ database }) => countSettlements(database)),
      providesTags: ['Reminder', 'Transaction'],
    }),
    skipBill: build.mutation<void, BillOccurrence>({
      queryFn: createQueryFn(({ database }, occurrence) => insertBillSkip(database, occurrence)),
      invalidatesTags: ['Reminder'],
    }),
    undoBillSkip: build.mutation<void, BillOccurrence>({
      queryFn: createQueryFn(({ database }, occurrence) => deleteBillSkip(database, occurrence)),
      invalidatesTags: ['Reminder'],
    }),
  }),
});

export const {
  useListDueBillsQuery,
  useCountSettlementsQuery,
  useSkipBillMutation,
  useUndoBillSkipMutation,
} = billsApi;
