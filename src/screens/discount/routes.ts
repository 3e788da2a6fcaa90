import type { ScreenRegistry } from '../../types/navigation';
import { DiscountScreen } from './DiscountScreen';

export interface DiscountParamList {
  Discount: undefined;
}

export const discountScreens: ScreenRegistry<DiscountParamList> = {
  Discount: () => DiscountScreen,
};
