export interface NoteReminder {
  reminderId: string;
  /** The next occurrence, such as "Sat 07:00". */
  timeLabel: string;
  /** Such as "Weekly"; null for a one-time reminder. */
  repeatLabel: string | null;
}

const NO_REMINDERS = new Map<string, NoteReminder>();

/** Returns the next enabled reminder of each note that has one, by note id. */
export function useNoteReminders(): ReadonlyMap<string, NoteReminder> {
  return NO_REMINDERS;
}
