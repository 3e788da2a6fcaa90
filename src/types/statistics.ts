import type { Category } from './category';

export interface CategoryTotal extends Category {
  amount: number;
}

export interface DailyExpense {
  /** Local timestamp of the start of the day. */
  day: number;
  amount: number;
}
