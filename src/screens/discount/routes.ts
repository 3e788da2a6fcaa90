import type { ScreenRegistry } from '../../types/navigation';

export interface DiscountParamList {
  Discount: undefined;
}

export const discountScreens: ScreenRegistry<DiscountParamList> = {};
