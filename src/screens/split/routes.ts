import type { ScreenRegistry } from '../../types/navigation';
import type { SplitRecord } from '../../types/split';
import { SplitEditorScreen } from './SplitEditorScreen';
import { SplitHistoryScreen } from './SplitHistoryScreen';
import { SplitScreen } from './SplitScreen';

export interface SplitParamList {
  Split: { splitId?: string } | undefined;
  SplitEditor: { split: SplitRecord };
  SplitHistory: undefined;
}

export const splitScreens: ScreenRegistry<SplitParamList> = {
  Split: () => SplitScreen,
  SplitEditor: () => SplitEditorScreen,
  SplitHistory: () => SplitHistoryScreen,
};
