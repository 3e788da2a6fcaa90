import type * as en from '../en';

export const csv: typeof en.csv = {};
