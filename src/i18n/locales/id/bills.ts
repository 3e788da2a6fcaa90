import type * as en from '../en';

export const bills: typeof en.bills = {};
