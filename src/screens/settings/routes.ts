import type { ScreenRegistry } from '../../types/navigation';
import { AboutScreen } from './AboutScreen';
import { LicensesScreen } from './LicensesScreen';
import { SettingsScreen } from './SettingsScreen';

export interface SettingsParamList {
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
}

export const settingsScreens: ScreenRegistry<SettingsParamList> = {
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
  Licenses: () => LicensesScreen,
};
