export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];

/** The repeats that a system trigger supports. */
export type TriggerRepeat = Exclude<Repeat, 'monthly' | 'yearly'>;

export interface ReminderSchedule {
  /** The first occurrence, from which every later one is derived. */
  fireAt: number;
  /** UTC offset in which `fireAt` was chosen. A repeat keeps that local time in every zone. */
  utcOffsetMinutes: number;
  repeat: Repeat;
}

export interface BillDetails {
  /** Minor units. */
  amount: number;
  categoryId: string | null;
  walletId: string | null;
}

/** Dates are local, as YYYY-MM-DD. */
export interface Bill extends BillDetails {
  /** Occurrences before this date are not due. */
  startDate: string;
  /** Overdue or settled dates of an earlier schedule that the current one does not include. */
  carriedDates: string[];
}

export interface Reminder extends ReminderSchedule {
  id: string;
  title: string;
  state: 'scheduled' | 'fired' | 'disabled';
  /** True when a denied permission disabled the reminder, so that a grant enables it again. */
  isAwaitingPermission: boolean;
  snoozedUntil: number | null;
  noteId: string | null;
  /** Id of the reminder's earliest trigger. */
  notificationId: string | null;
  bill: Bill | null;
  /** Due dates of the bill that are paid or skipped. Derived from the transactions and skips. */
  settledDates: string[];
}

export interface BillReminder extends Reminder {
  bill: Bill;
}

/** What the editor submits. `fireAt` is the anchor in the current time zone. */
export interface ReminderInput extends Pick<
  Reminder,
  'id' | 'title' | 'fireAt' | 'repeat' | 'noteId'
> {
  bill: BillDetails | null;
}

/** A reminder as a list shows it. */
export interface ListedReminder extends Reminder {
  /** The next notification, or `fireAt` when none remains. */
  notifyAt: number;
  /** False also while the linked note is in Recently deleted. */
  hasNote: boolean;
}

export interface BillOccurrence {
  reminderId: string;
  dueDate: string;
}

export interface PayableBill extends BillOccurrence, BillDetails {
  title: string;
}

/** The earliest unsettled occurrence of a bill. */
export interface DueBill extends PayableBill {
  /** Further occurrences that are overdue or due today. */
  laterDueCount: number;
}

export type SchedulingResult = 'scheduled' | 'permissionDenied' | 'schedulingFailed';
