import type { ScreenRegistry } from '../../types/navigation';
import { StatisticsScreen } from './StatisticsScreen';

export interface StatisticsParamList {
  Statistics: { section?: 'statistics' | 'budgets' } | undefined;
}

export const statisticsScreens: ScreenRegistry<StatisticsParamList> = {
  Statistics: () => StatisticsScreen,
};
