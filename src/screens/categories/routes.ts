import type { ScreenRegistry } from '../../types/navigation';
import { CategoriesScreen } from './CategoriesScreen';

export interface CategoriesParamList {
  Categories: undefined;
}

export const categoriesScreens: ScreenRegistry<CategoriesParamList> = {
  Categories: () => CategoriesScreen,
};
