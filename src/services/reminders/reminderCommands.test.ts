import { createNote, createSeededAdapters } from '../../../test/factories';
import { createReminder, listTriggerTimes, setLocalTime } from '../../../test/reminderFactories';
import { purgeNote, setNoteDeletedAt } from '../../database/repositories/notes';
import { findReminder } from '../../database/repositories/reminders';
import { handleNotificationEvent } from './notificationEvents';
import { reconcileReminders } from './reconcileReminders';
import { deleteReminder, disableReminder, restoreReminder, saveReminder } from './reminderCommands';

const INPUT = {
  id: 'rent',
  title: 'Rent',
  fireAt: Date.parse('2027-01-08T10:00'),
  repeat: 'none',
  noteId: null,
  bill: null,
};

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const findStored = () => findReminder(adapters.database, INPUT.id);

/** Leaves a monthly reminder with later triggers, a snooze and a displayed notification. */
async function createSnoozedReminder() {
  await saveReminder(adapters, { ...INPUT, repeat: 'monthly' });
  setLocalTime(adapters, '2027-02-08T10:00');
  const [notificationId] = adapters.notifications.displayed.keys();
  await handleNotificationEvent(adapters, { type: 'snooze', notificationId });
}

test('stores the notificationId of the scheduled trigger', async () => {
  await saveReminder(adapters, INPUT);

  const { notificationId } = await findStored();
  expect([...adapters.notifications.triggers.keys()]).toEqual([notificationId]);
});

test('sets the seconds to zero', async () => {
  await saveReminder(adapters, { ...INPUT, fireAt: Date.parse('2027-01-08T10:00:42.500') });

  expect(listTriggerTimes(adapters)).toEqual([new Date('2027-01-08T10:00')]);
});

test('refuses a past one-time reminder before asking for permission', async () => {
  const result = await saveReminder(adapters, { ...INPUT, fireAt: Date.parse('2027-01-08T09:41') });

  expect(result).toBe('elapsed');
  expect(adapters.notifications.status.permission).toBe('undetermined');
});

test('refuses a time that passes while the permission dialog is open', async () => {
  adapters.notifications.requestPermission = async () => {
    setLocalTime(adapters, '2027-01-08T10:01');
    return 'granted';
  };

  expect(await saveReminder(adapters, INPUT)).toBe('elapsed');
  expect(await findStored()).toBeNull();
});

test('keeps the past anchor of a repeat', async () => {
  const fireAt = Date.parse('2026-10-31T09:00');

  await saveReminder(adapters, { ...INPUT, fireAt, repeat: 'monthly' });

  expect(await findStored()).toMatchObject({ fireAt, state: 'scheduled' });
});

test('keeps the old trigger when the write of an edit fails', async () => {
  await saveReminder(adapters, INPUT);
  adapters.database.failWrites();

  await expect(
    saveReminder(adapters, { ...INPUT, fireAt: Date.parse('2027-01-09T10:00') }),
  ).rejects.toThrow('SQLITE_IOERR');

  expect(listTriggerTimes(adapters)).toEqual([new Date('2027-01-08T10:00')]);
});

test('cancels the triggers already created when a later one fails', async () => {
  const { notifications } = adapters;
  const { schedule } = notifications;
  notifications.schedule = (...parameters) => {
    notifications.isScheduleFailing = notifications.triggers.size === 3;
    return schedule(...parameters);
  };

  expect(await saveReminder(adapters, { ...INPUT, repeat: 'monthly' })).toBe('schedulingFailed');
  expect(listTriggerTimes(adapters)).toEqual([]);
});

test.each([
  ['disabling', disableReminder],
  ['deleting', deleteReminder],
])(
  '%s cancels every trigger, the snooze and the displayed notification',
  async (_name, command) => {
    await createSnoozedReminder();

    await command(adapters, INPUT.id);

    expect(adapters.notifications.triggers.size).toBe(0);
    expect(adapters.notifications.displayed.size).toBe(0);
  },
);

test('editing leaves only the new trigger', async () => {
  await createSnoozedReminder();

  await saveReminder(adapters, { ...INPUT, fireAt: Date.parse('2027-03-01T08:00') });

  expect(listTriggerTimes(adapters)).toEqual([new Date('2027-03-01T08:00')]);
  expect(adapters.notifications.displayed.size).toBe(0);
});

test('leaves no trigger when a deletion starts during a reconciliation', async () => {
  await saveReminder(adapters, { ...INPUT, repeat: 'monthly' });
  let deletion;
  adapters.notifications.configure = () => {
    deletion = deleteReminder(adapters, INPUT.id);
    return new Promise(setImmediate);
  };

  await reconcileReminders(adapters);
  await deletion;

  expect(listTriggerTimes(adapters)).toEqual([]);
});

test('restores a reminder whose note was purged in the meantime', async () => {
  const note = await createNote(adapters, { title: 'Lease' });
  await createReminder(adapters, { id: INPUT.id, noteId: note.id });
  const deleted = await deleteReminder(adapters, INPUT.id);
  await setNoteDeletedAt(adapters.database, note.id, adapters.clock.getCurrentTime());
  await purgeNote(adapters.database, note.id);

  await restoreReminder(adapters, deleted);

  expect(await findStored()).toMatchObject({ noteId: null, state: 'scheduled' });
});

test('re-creates the alarm of an edited reminder whose cancelled trigger is still listed', async () => {
  const { notifications } = adapters;
  await saveReminder(adapters, INPUT);
  const staleIds = await notifications.listTriggerIds();
  notifications.listTriggerIds = async () => staleIds;

  await saveReminder(adapters, { ...INPUT, title: 'Pay the rent' });

  expect([...notifications.triggers.values()]).toMatchObject([{ title: 'Pay the rent' }]);
});
