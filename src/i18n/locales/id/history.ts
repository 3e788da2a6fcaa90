import type * as en from '../en';

export const history: typeof en.history = {};
