import type * as en from '../en';

export const split: typeof en.split = {};
