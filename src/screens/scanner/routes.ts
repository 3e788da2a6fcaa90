import type { ScreenRegistry } from '../../types/navigation';

export interface ScannerParamList {
  Scanner: undefined;
  ScanHistory: undefined;
}

export const scannerScreens: ScreenRegistry<ScannerParamList> = {};
