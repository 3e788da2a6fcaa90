import type * as en from '../en';

export const tools: typeof en.tools = {};
