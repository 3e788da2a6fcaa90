import type { ScreenRegistry } from '../../types/navigation';
import { SettingsScreen } from './SettingsScreen';

export interface SettingsParamList {
  Settings: undefined;
  About: undefined;
}

export const settingsScreens: ScreenRegistry<SettingsParamList> = {
  Settings: () => SettingsScreen,
};
