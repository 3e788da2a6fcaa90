import Big from 'big.js';
import sumBy from 'lodash-es/sumBy';
import type { Category } from '../types/category';
import type { Decimals } from '../types/settings';
import { getRoundingStep } from './money';

/** In ascending order of severity. */
const BUDGET_LEVELS = ['normal', 'warning', 'over'] as const;
export type BudgetLevel = (typeof BUDGET_LEVELS)[number];

const WARNING_PERCENT = 80;

export interface BudgetUsage {
  spent: number;
  limit: number;
}

/** An expense category in one month. `limit` is null when no budget applies. */
export interface CategoryBudget extends Category {
  spent: number;
  limit: number | null;
}

export type ActiveBudget = CategoryBudget & BudgetUsage;

export function hasLimit(budget: CategoryBudget): budget is ActiveBudget {
  return budget.limit !== null;
}

/** Returns a whole percentage that agrees with the level: 79.9 is 79, and any overspend is at least 101. */
export function getBudgetPercent({ spent, limit }: BudgetUsage): number {
  const percent = Big(spent).times(100).div(limit).round(0, Big.roundDown).toNumber();
  return spent > limit ? Math.max(percent, 101) : percent;
}

export function getBudgetLevel(usage: BudgetUsage): BudgetLevel {
  if (usage.spent > usage.limit) {
    return 'over';
  }
  return getBudgetPercent(usage) >= WARNING_PERCENT ? 'warning' : 'normal';
}

export function sumBudgets(budgets: BudgetUsage[]): BudgetUsage {
  return { spent: sumBy(budgets, 'spent'), limit: sumBy(budgets, 'limit') };
}

/** Rounds down, so that spending the allowance on each day stays within `remainingAmount`. */
export function calculateDailyAllowance(
  remainingAmount: number,
  dayCount: number,
  decimals: Decimals,
): number {
  const step = getRoundingStep(decimals);
  return Math.floor(remainingAmount / (dayCount * step)) * step;
}

/** Finds the budget whose level is more severe in `budgetsAfter` than in `budgetsBefore`. */
export function findCrossedBudget(
  budgetsBefore: ActiveBudget[],
  budgetsAfter: ActiveBudget[],
): ActiveBudget | null {
  const getSeverity = (usage: BudgetUsage): number => BUDGET_LEVELS.indexOf(getBudgetLevel(usage));
  const crossedBudget = budgetsAfter.find(after =>
    budgetsBefore.some(
      before => before.id === after.id && getSeverity(before) < getSeverity(after),
    ),
  );
  return crossedBudget ?? null;
}
