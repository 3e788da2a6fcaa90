import type { ScreenRegistry } from '../../types/navigation';
import { ScanHistoryScreen } from './ScanHistoryScreen';
import { ScannerScreen } from './ScannerScreen';

export interface ScannerParamList {
  Scanner: undefined;
  ScanHistory: undefined;
}

export const scannerScreens: ScreenRegistry<ScannerParamList> = {
  Scanner: () => ScannerScreen,
  ScanHistory: () => ScanHistoryScreen,
};
