import { createSeededAdapters } from '../../../test/factories';
import { buildReminder } from '../../domain/reminders';
import { listPastReminders, PAST_PAGE_SIZE, upsertReminder } from './reminders';

test('pages through past reminders that share one time without a gap or a repeat', async () => {
  const { clock, database } = await createSeededAdapters();
  const now = clock.getCurrentTime();
  const ids = Array.from({ length: PAST_PAGE_SIZE + 2 }, (_, index) => `reminder-${index}`);
  for (const id of ids) {
    await upsertReminder(database, buildReminder({ id, title: 'Dentist', fireAt: now }));
  }

  const firstPage = await listPastReminders(database, now, null);
  const secondPage = await listPastReminders(database, now, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
});
