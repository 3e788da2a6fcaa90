import type * as en from '../en';

export const statistics: typeof en.statistics = {};
