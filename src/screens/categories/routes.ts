import type { ScreenRegistry } from '../../types/navigation';

export interface CategoriesParamList {
  Categories: undefined;
}

export const categoriesScreens: ScreenRegistry<CategoriesParamList> = {};
