import { upsertReminder } from '../src/database/repositories/reminders';
import { HOUR_MS, toLocalDate } from '../src/domain/localTime';
import { toMinorUnits } from '../src/domain/money';
import { buildReminder } from '../src/domain/reminders';
import { reconcileReminders } from '../src/services/reminders/reconcileReminders';
import { createId } from '../src/utils/createId';

/** Allows notifications, then inserts and schedules a reminder; by default once, an hour from now. */
export async function createReminder(adapters, fields = {}) {
  const fireAt = adapters.clock.getCurrentTime() + HOUR_MS;
  const reminder = buildReminder({ id: createId(), title: 'Dentist', fireAt, ...fields });
  adapters.notifications.status.permission = 'granted';
  await upsertReminder(adapters.database, reminder);
  await reconcileReminders(adapters);
  return reminder;
}

/** Inserts a reminder with a bill; by default the monthly "Rent" of 1,500,000, set up today. */
export function createBillReminder(adapters, { bill, ...fields } = {}) {
  return createReminder(adapters, {
    title: 'Rent',
    repeat: 'monthly',
    ...fields,
    bill: {
      amount: toMinorUnits(1_500_000),
      categoryId: null,
      walletId: null,
      startDate: toLocalDate(adapters.clock.getCurrentTime()),
      carriedDates: [],
      ...bill,
    },
  });
}

/** Moves the fake clock to a local date and time, without running timers. */
export function setLocalTime({ clock }, localTime) {
  clock.advanceTime(Date.parse(localTime) - clock.getCurrentTime());
}

/** Returns the times of the scheduler's triggers, in order. */
export function listTriggerTimes({ notifications }) {
  return [...notifications.triggers.values()]
    .map(({ fireAt }) => new Date(fireAt))
    .sort((first, second) => first - second);
}
