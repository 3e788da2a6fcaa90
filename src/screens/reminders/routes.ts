import type { ScreenRegistry } from '../../types/navigation';
import { NotificationStatusScreen } from './NotificationStatusScreen';
import { ReminderEditorScreen } from './ReminderEditorScreen';

export interface RemindersParamList {
  ReminderEditor: { reminderId?: string; noteId?: string; title?: string } | undefined;
  NotificationStatus: undefined;
}

export const remindersScreens: ScreenRegistry<RemindersParamList> = {
  ReminderEditor: () => ReminderEditorScreen,
  NotificationStatus: () => NotificationStatusScreen,
};
