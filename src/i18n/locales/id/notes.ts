import type * as en from '../en';

export const notes: typeof en.notes = {};
