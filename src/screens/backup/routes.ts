import type { ScreenRegistry } from '../../types/navigation';

export interface BackupParamList {
  Backup: undefined;
  Restore: undefined;
  Erase: undefined;
}

export const backupScreens: ScreenRegistry<BackupParamList> = {};
