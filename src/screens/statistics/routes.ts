import type { ScreenRegistry } from '../../types/navigation';

export interface StatisticsParamList {
  Statistics: { section?: 'statistics' | 'budgets' } | undefined;
}

export const statisticsScreens: ScreenRegistry<StatisticsParamList> = {};
