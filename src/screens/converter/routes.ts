import type { ScreenRegistry } from '../../types/navigation';
import { ConverterScreen } from './ConverterScreen';

export interface ConverterParamList {
  Converter: undefined;
}

export const converterScreens: ScreenRegistry<ConverterParamList> = {
  Converter: () => ConverterScreen,
};
