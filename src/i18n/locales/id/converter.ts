import type * as en from '../en';

export const converter: typeof en.converter = {};
