import { DAY_MS, toLocalTimestamp } from '../../domain/localTime';
import type { ReminderOverview } from '../../state/api/remindersApi';
import type { ListedReminder } from '../../types/reminder';

const DAY_GROUPS = ['today', 'tomorrow', 'later'] as const;
type DayGroup = (typeof DAY_GROUPS)[number];

export type ReminderListItem = { key: string } & (
  | { type: 'heading'; group: DayGroup; isFirst: boolean }
  | { type: 'pastToggle' }
  | {
      type: 'row';
      reminder: ListedReminder;
      group: DayGroup | 'past';
      isFirst: boolean;
      isLast: boolean;
    }
);

function getDayGroup({ notifyAt }: ListedReminder, today: number): DayGroup {
  const dayIndex = Math.floor((toLocalTimestamp(notifyAt) - today) / DAY_MS);
  return DAY_GROUPS[Math.max(0, dayIndex)] ?? 'later';
}

function toRows(reminders: ListedReminder[], group: DayGroup | 'past'): ReminderListItem[] {
  return reminders.map((reminder, index) => ({
    type: 'row',
    // The two queries refresh separately, so one reminder can briefly be both upcoming and past.
    key: `${group}:${reminder.id}`,
    reminder,
    group,
    isFirst: index === 0,
    isLast: index === reminders.length - 1,
  }));
}

/** Flattens the day groups and the Past section for a virtualised list. */
export function buildListItems(
  { upcoming, pastCount }: ReminderOverview,
  past: ListedReminder[],
  today: number,
): ReminderListItem[] {
  const items: ReminderListItem[] = [];
  for (const group of DAY_GROUPS) {
    const reminders = upcoming.filter(reminder => getDayGroup(reminder, today) === group);
    if (reminders.length > 0) {
      items.push({ type: 'heading', key: group, group, isFirst: items.length === 0 });
      items.push(...toRows(reminders, group));
    }
  }
  return pastCount > 0
    ? [...items, { type: 'pastToggle', key: 'past' }, ...toRows(past, 'past')]
    : items;
}
