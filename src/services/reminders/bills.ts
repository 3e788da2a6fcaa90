import sortBy from 'lodash-es/sortBy';
import type { SqlExecutor } from '../../adapters/database';
import { moveSettlement } from '../../database/repositories/bills';
import { listBillReminders } from '../../database/repositories/reminders';
import {
  BILL_NOTICE_DAYS,
  hasBill,
  listDueDates,
  parseLocalDate,
  rescheduleBill,
  type BillTerm,
} from '../../domain/bills';
import { DAY_MS, toLocalDate } from '../../domain/localTime';
import type {
  BillReminder,
  DueBill,
  PayableBill,
  Reminder,
  ReminderSchedule,
} from '../../types/reminder';

export function toPayableBill({ id, title, bill }: BillReminder, dueDate: string): PayableBill {
  const { amount, categoryId, walletId } = bill;
  return { reminderId: id, title, amount, categoryId, walletId, dueDate };
}

/** Returns one entry for each bill that is overdue or due soon, earliest first. */
export async function listDueBills(executor: SqlExecutor, today: string): Promise<DueBill[]> {
  const lastDate = toLocalDate(parseLocalDate(today) + BILL_NOTICE_DAYS * DAY_MS, 0);
  const reminders = await listBillReminders(executor);

  const dueBills = reminders.flatMap(reminder => {
    const [dueDate, ...laterDates] = listDueDates(reminder, lastDate, reminder.settledDates);
    const laterDueCount = laterDates.filter(date => date <= today).length;
    return dueDate ? { ...toPayableBill(reminder, dueDate), laterDueCount } : [];
  });
  return sortBy(dueBills, 'dueDate', 'title');
}

/** Returns the term of a bill that is being saved, and moves its payments and skips to the new dates. */
export async function applyBillSchedule(
  transaction: SqlExecutor,
  stored: Reminder | null,
  schedule: ReminderSchedule,
  now: number,
): Promise<BillTerm> {
  if (stored === null || !hasBill(stored)) {
    return { startDate: toLocalDate(now), carriedDates: [] };
  }
  const { moves, ...term } = rescheduleBill(stored, schedule, stored.settledDates, now);
  for (const move of moves) {
    await moveSettlement(transaction, stored.id, move);
  }
  return term;
}
