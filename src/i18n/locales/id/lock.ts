import type * as en from '../en';

export const lock: typeof en.lock = {};
