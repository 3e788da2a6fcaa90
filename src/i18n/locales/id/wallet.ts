import type * as en from '../en';

export const wallet: typeof en.wallet = {};
