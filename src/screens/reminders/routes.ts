import type { ScreenRegistry } from '../../types/navigation';

export interface RemindersParamList {
  ReminderEditor: { reminderId?: string; noteId?: string; title?: string } | undefined;
  NotificationStatus: undefined;
}

export const remindersScreens: ScreenRegistry<RemindersParamList> = {};
