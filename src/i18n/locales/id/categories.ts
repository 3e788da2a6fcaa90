import type * as en from '../en';

export const categories: typeof en.categories = {};
