import type { ScreenRegistry } from '../../types/navigation';

export interface SplitParamList {
  Split: { splitId?: string } | undefined;
  SplitHistory: undefined;
}

export const splitScreens: ScreenRegistry<SplitParamList> = {};
