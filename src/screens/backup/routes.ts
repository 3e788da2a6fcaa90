import type { ScreenRegistry } from '../../types/navigation';
import { BackupScreen } from './BackupScreen';
import { EraseScreen } from './EraseScreen';
import { RestoreScreen } from './RestoreScreen';

export interface BackupParamList {
  Backup: undefined;
  Restore: undefined;
  Erase: undefined;
}

export const backupScreens: ScreenRegistry<BackupParamList> = {
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  Erase: () => EraseScreen,
};
