import type * as en from '../en';

export const discount: typeof en.discount = {};
