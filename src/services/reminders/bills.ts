import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import type { SqlExecutor } from '../../adapters/database';
import {
  listSettledDates,
  listSettlements,
  moveSettlement,
} from '../../database/repositories/bills';
import { listBillReminders } from '../../database/repositories/reminders';
import {
  BILL_NOTICE_DAYS,
  hasBill,
  listDueDates,
  parseLocalDate,
  rescheduleBill,
  toLocalDate,
  type BillTerm,
} from '../../domain/bills';
import { DAY_MS } from '../../domain/localTime';
import type {
  BillDetails,
  BillReminder,
  DueBill,
  PayableBill,
  Reminder,
  ReminderSchedule,
} from '../../types/reminder';

function toPayableBill(
  { id, title }: Reminder,
  { amount, categoryId, walletId }: BillDetails,
  dueDate: string,
): PayableBill {
  return { reminderId: id, title, amount, categoryId, walletId, dueDate };
}

/** Returns one entry for each bill that is overdue or due soon, earliest first. */
export async function listDueBills(executor: SqlExecutor, today: string): Promise<DueBill[]> {
  const lastDate = toLocalDate(parseLocalDate(today) + BILL_NOTICE_DAYS * DAY_MS, 0);
  const reminders = await listBillReminders(executor);
  const settlements = groupBy(await listSettlements(executor), 'reminderId');

  const dueBills = reminders.flatMap(reminder => {
    const settledDates = settlements[reminder.id]?.map(({ dueDate }) => dueDate) ?? [];
    const [dueDate, ...laterDates] = difference(listDueDates(reminder, lastDate), settledDates);
    const laterDueCount = laterDates.filter(date => date <= today).length;
    return dueDate ? { ...toPayableBill(reminder, reminder.bill, dueDate), laterDueCount } : [];
  });
  return sortBy(dueBills, 'dueDate', 'title');
}

/** Returns the latest occurrence on or before `lastDate`, or null when it is settled. */
export async function findPayableBill(
  executor: SqlExecutor,
  reminder: BillReminder,
  lastDate: string,
): Promise<PayableBill | null> {
  const dueDate = listDueDates(reminder, lastDate).at(-1);
  const settledDates = await listSettledDates(executor, reminder.id);
  return dueDate && !settledDates.includes(dueDate)
    ? toPayableBill(reminder, reminder.bill, dueDate)
    : null;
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
  const settledDates = await listSettledDates(transaction, stored.id);
  const { moves, ...term } = rescheduleBill(stored, schedule, settledDates, now);
  for (const move of moves) {
    await moveSettlement(transaction, stored.id, move);
  }
  return term;
}
