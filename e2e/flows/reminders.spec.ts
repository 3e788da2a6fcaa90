import { expect, test } from '../support/fixtures';

const MINUTE_MS = 60_000;

function listTriggerIds(app) {
  return app.page.evaluate(() => window.previewControls.adapters.notifications.listTriggerIds());
}

test('a reminder fires after a restart, is snoozed, and opens from its notification', async ({
  app,
}) => {
  await app.launch();
  await app.selectTab('Reminders');
  await app.pressPrimaryAction('Reminders');
  await app.enterText('Remind me to', 'Dentist');
  await app.pressButton('In 1 hour');
  await app.pressButton('Save reminder');
  await app.pressButton('Allow');
  await expect(app.getByRole('switch', 'Dentist')).toBeChecked();
  await app.restart();

  await app.advanceClock(60 * MINUTE_MS);
  await app.pressButton('Snooze 10 min');
  await expect(app.getByRole('button', /^Dentist.*Snoozed$/)).toBeVisible();
  // The row can show the snooze before it is scheduled, and a clock jump would then put it in the past.
  await expect.poll(() => listTriggerIds(app)).toHaveLength(1);
  await app.advanceClock(10 * MINUTE_MS);
  await app.pressButton('Open');

  await expect(app.getByRole('textbox', 'Remind me to')).toHaveValue('Dentist');
});
