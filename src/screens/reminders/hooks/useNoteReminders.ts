import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS, toLocalTimestamp } from '../../../domain/localTime';
import { hasNextNotification } from '../../../domain/notifyTimes';
import type { Formatter } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useGetReminderOverviewQuery } from '../../../state/api/remindersApi';

interface NoteReminder {
  reminderId: string;
  /** The next occurrence, such as "Sat 07:00". */
  timeLabel: string;
  /** Such as "Weekly"; null for a one-time reminder. */
  repeatLabel: string | null;
}

function formatOccurrence(notifyAt: number, formatter: Formatter): string {
  const localTime = toLocalTimestamp(notifyAt);
  const dayIndex = Math.floor((localTime - formatter.today) / DAY_MS);
  const day =
    dayIndex > 0 && dayIndex < 7
      ? formatter.formatPattern(localTime, 'ddd')
      : formatter.formatRelativeDate(localTime);
  return `${day} ${formatter.formatTime(localTime)}`;
}

/** Returns the next enabled reminder of each note that has one, by note id. */
export function useNoteReminders(): ReadonlyMap<string, NoteReminder> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { upcoming } = useGetReminderOverviewQuery(undefined, {
    selectFromResult: ({ data }) => ({ upcoming: data?.upcoming }),
  });

  return useMemo(() => {
    const noteReminders = new Map<string, NoteReminder>();
    for (const reminder of upcoming ?? []) {
      const { id, noteId, notifyAt, repeat } = reminder;
      if (noteId !== null && hasNextNotification(reminder) && !noteReminders.has(noteId)) {
        noteReminders.set(noteId, {
          reminderId: id,
          timeLabel: formatOccurrence(notifyAt, formatter),
          repeatLabel: repeat === 'none' ? null : t(`reminders.repeats.${repeat}`),
        });
      }
    }
    return noteReminders;
  }, [upcoming, formatter, t]);
}
