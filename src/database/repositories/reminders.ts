import type { SqlExecutor, SqlValue } from '../../adapters/database';
import { hasBill } from '../../domain/bills';
import { getNotifyTime } from '../../domain/notifyTimes';
import type { BillReminder, ListedReminder, Reminder } from '../../types/reminder';
import { selectRow, updateRow, upsertRow, type SqlRow } from '../sql';

export const PAST_PAGE_SIZE = 50;

export type PastCursor = Pick<Reminder, 'fireAt' | 'id'>;

interface ReminderRow extends SqlRow<Omit<Reminder, 'bill' | 'settledDates'>> {
  billAmount: number | null;
  billCategoryId: string | null;
  billWalletId: string | null;
  billStartDate: string | null;
  billCarriedDates: string;
  settledDates: string;
}

const COLUMNS = `id, title, fireAt, utcOffsetMinutes, repeat, state, isAwaitingPermission, snoozedUntil,
  noteId, notificationId, billAmount, billCategoryId, billWalletId, billStartDate, billCarriedDates,
  (SELECT json_group_array(dueDate) FROM (
     SELECT billDueDate AS dueDate FROM transactions WHERE billReminderId = reminders.id
     UNION ALL SELECT dueDate FROM billSkips WHERE reminderId = reminders.id
   )) AS settledDates`;

/** Parameter 1 is the current time. */
const IS_UPCOMING = "(repeat <> 'none' OR max(fireAt, coalesce(snoozedUntil, fireAt)) > ?1)";

function toReminder(row: ReminderRow): Reminder {
  const bill =
    row.billAmount === null || row.billStartDate === null
      ? null
      : {
          amount: row.billAmount,
          categoryId: row.billCategoryId,
          walletId: row.billWalletId,
          startDate: row.billStartDate,
          carriedDates: JSON.parse(row.billCarriedDates),
        };
  return {
    id: row.id,
    title: row.title,
    fireAt: row.fireAt,
    utcOffsetMinutes: row.utcOffsetMinutes,
    repeat: row.repeat,
    state: row.state,
    isAwaitingPermission: row.isAwaitingPermission === 1,
    snoozedUntil: row.snoozedUntil,
    noteId: row.noteId,
    notificationId: row.notificationId,
    bill,
    // Payments outlive a bill that was removed from its reminder.
    settledDates: bill ? JSON.parse(row.settledDates) : [],
  };
}

async function selectReminders(
  executor: SqlExecutor,
  condition: string,
  parameters?: SqlValue[],
): Promise<Reminder[]> {
  const rows = await executor.execute<ReminderRow>(
    `SELECT ${COLUMNS} FROM reminders WHERE ${condition}`,
    parameters,
  );
  return rows.map(toReminder);
}

async function selectListedReminders(
  executor: SqlExecutor,
  clauses: string,
  now: number,
  parameters: SqlValue[] = [],
): Promise<ListedReminder[]> {
  const rows = await executor.execute<ReminderRow & { hasNote: number }>(
    `SELECT ${COLUMNS},
       EXISTS (SELECT 1 FROM notes WHERE notes.id = noteId AND deletedAt IS NULL) AS hasNote
     FROM reminders WHERE ${clauses}`,
    [now, ...parameters],
  );
  return rows.map(row => {
    const reminder = toReminder(row);
    return { ...reminder, hasNote: row.hasNote === 1, notifyAt: getNotifyTime(reminder, now) };
  });
}

export async function findReminder(executor: SqlExecutor, id: string): Promise<Reminder | null> {
  const [reminder] = await selectReminders(executor, 'id = ?', [id]);
  return reminder ?? null;
}

/** Returns the enabled reminders that have an occurrence or a snooze after `time`. */
export function listEnabledReminders(executor: SqlExecutor, time: number): Promise<Reminder[]> {
  return selectReminders(executor, `enabled AND ${IS_UPCOMING}`, [time]);
}

export async function listBillReminders(executor: SqlExecutor): Promise<BillReminder[]> {
  const reminders = await selectReminders(executor, 'billAmount IS NOT NULL');
  return reminders.filter(hasBill);
}

/** Returns the reminders that are not past, soonest first. */
export async function listUpcomingReminders(
  executor: SqlExecutor,
  now: number,
): Promise<ListedReminder[]> {
  const reminders = await selectListedReminders(executor, `${IS_UPCOMING} ORDER BY title`, now);
  return reminders.sort((first, second) => first.notifyAt - second.notifyAt);
}

/** Returns one page of elapsed one-time reminders, latest first. */
export function listPastReminders(
  executor: SqlExecutor,
  now: number,
  cursor: PastCursor | null,
): Promise<ListedReminder[]> {
  return selectListedReminders(
    executor,
    `NOT ${IS_UPCOMING} AND (?2 IS NULL OR (fireAt, id) < (?2, ?3))
     ORDER BY fireAt DESC, id DESC LIMIT ${PAST_PAGE_SIZE}`,
    now,
    [cursor?.fireAt ?? null, cursor?.id ?? null],
  );
}

export async function countPastReminders(executor: SqlExecutor, now: number): Promise<number> {
  const { rowCount } = await selectRow<{ rowCount: number }>(
    executor,
    `SELECT count(*) AS rowCount FROM reminders WHERE NOT ${IS_UPCOMING}`,
    [now],
  );
  return rowCount;
}

async function findExistingId(
  executor: SqlExecutor,
  table: string,
  id: string | null = null,
): Promise<string | null> {
  const rows = await executor.execute(`SELECT 1 FROM ${table} WHERE id = ?`, [id]);
  return rows.length > 0 ? id : null;
}

/** Drops a link whose record was deleted while the editor or the undo toast was open. */
export async function upsertReminder(
  executor: SqlExecutor,
  { bill, settledDates: _derivedDates, ...fields }: Reminder,
): Promise<void> {
  await upsertRow(executor, 'reminders', {
    ...fields,
    enabled: fields.state !== 'disabled',
    noteId: await findExistingId(executor, 'notes', fields.noteId),
    billAmount: bill?.amount ?? null,
    billCategoryId: await findExistingId(executor, 'categories', bill?.categoryId),
    billWalletId: await findExistingId(executor, 'wallets', bill?.walletId),
    billStartDate: bill?.startDate ?? null,
    billCarriedDates: JSON.stringify(bill?.carriedDates ?? []),
  });
}

export function updateReminder(
  executor: SqlExecutor,
  id: string,
  changes: Partial<Pick<Reminder, 'notificationId' | 'snoozedUntil'>>,
): Promise<void> {
  return updateRow(executor, 'reminders', id, changes);
}

export function updateReminderState(
  executor: SqlExecutor,
  id: string,
  state: Reminder['state'],
  isAwaitingPermission = false,
): Promise<void> {
  const enabled = state !== 'disabled';
  return updateRow(executor, 'reminders', id, {
    state,
    enabled,
    isAwaitingPermission,
    notificationId: null,
    ...(!enabled && { snoozedUntil: null }),
  });
}

/** Returns the one-time reminders whose time has passed while their state is still scheduled. */
export function listElapsedReminders(executor: SqlExecutor, now: number): Promise<Reminder[]> {
  return selectReminders(executor, "state = 'scheduled' AND repeat = 'none' AND fireAt <= ?", [
    now,
  ]);
}

export function listRemindersAwaitingPermission(
  executor: SqlExecutor,
  now: number,
): Promise<Reminder[]> {
  return selectReminders(executor, `isAwaitingPermission AND ${IS_UPCOMING}`, [now]);
}

export async function deleteReminderRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM reminders WHERE id = ?', [id]);
}
