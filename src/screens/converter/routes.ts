import type { ScreenRegistry } from '../../types/navigation';

export interface ConverterParamList {
  Converter: undefined;
}

export const converterScreens: ScreenRegistry<ConverterParamList> = {};
