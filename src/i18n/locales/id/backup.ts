import type * as en from '../en';

export const backup: typeof en.backup = {};
