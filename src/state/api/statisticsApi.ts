import type { BudgetChange } from '../../database/repositories/budgets';
import { saveBudget } from '../../services/budgets';
import {
  getMonthReport,
  type MonthReport,
  type MonthReportRequest,
} from '../../services/statistics';
import { baseApi, createQueryFn } from './baseApi';

export const statisticsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMonthReport: build.query<MonthReport, MonthReportRequest>({
      queryFn: createQueryFn(getMonthReport),
      providesTags: ['Transaction', 'Category', 'Budget'],
    }),
    saveBudget: build.mutation<void, BudgetChange>({
      queryFn: createQueryFn(saveBudget),
      invalidatesTags: ['Budget'],
    }),
  }),
});

export const { useGetMonthReportQuery, useSaveBudgetMutation } = statisticsApi;
