import type { Adapters } from '../adapters/Adapters';
import { listCategoryBudgets } from '../database/repositories/budgets';
import { getPeriodTotals, type PeriodTotals } from '../database/repositories/history';
import { listCategoryTotals, listDailyExpenses } from '../database/repositories/statistics';
import type { CategoryBudget } from '../domain/budgets';
import {
  getComparisonRanges,
  getMonthRange,
  listMonthsUpTo,
  type MonthKey,
} from '../domain/periods';
import type { CategoryKind } from '../types/category';
import type { CategoryTotal, DailyExpense } from '../types/statistics';
import type { LocalRange } from '../types/transaction';

const RECENT_MONTH_COUNT = 6;

export interface MonthReportRequest {
  month: MonthKey;
  monthStartDay: number;
  /** Local timestamp of the start of the current day. */
  today: number;
}

export interface RangeTotals extends PeriodTotals {
  range: LocalRange;
}

export interface MonthReport {
  month: MonthKey;
  range: LocalRange;
  categoryTotals: Record<CategoryKind, CategoryTotal[]>;
  comparison: { current: RangeTotals; previous: RangeTotals };
  /** Oldest first, ending with `month`. */
  recentMonths: RangeTotals[];
  dailyExpenses: DailyExpense[];
  budgets: CategoryBudget[];
}

export async function getMonthReport(
  { database }: Pick<Adapters, 'database'>,
  { month, monthStartDay, today }: MonthReportRequest,
): Promise<MonthReport> {
  async function getRangeTotals(totalsRange: LocalRange): Promise<RangeTotals> {
    return { range: totalsRange, ...(await getPeriodTotals(database, totalsRange)) };
  }

  const range = getMonthRange(month, monthStartDay);
  const comparisonRanges = getComparisonRanges(month, monthStartDay, today);
  const recentRanges = listMonthsUpTo(month, RECENT_MONTH_COUNT).map(recentMonth =>
    getMonthRange(recentMonth, monthStartDay),
  );
  const [expense, income, current, previous, recentMonths, dailyExpenses, budgets] =
    await Promise.all([
      listCategoryTotals(database, 'expense', range),
      listCategoryTotals(database, 'income', range),
      getRangeTotals(comparisonRanges.current),
      getRangeTotals(comparisonRanges.previous),
      Promise.all(recentRanges.map(getRangeTotals)),
      listDailyExpenses(database, range),
      listCategoryBudgets(database, month, monthStartDay),
    ]);
  return {
    month,
    range,
    categoryTotals: { expense, income },
    comparison: { current, previous },
    recentMonths,
    dailyExpenses,
    budgets,
  };
}
