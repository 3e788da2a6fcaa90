import type * as en from '../en';

export const budgets: typeof en.budgets = {};
