import { confirmErase, openSettingsRow, pickBackup, saveBackup } from '../support/backup';
import { expect, test } from '../support/fixtures';

function listScheduledReminders(app) {
  return app.page.evaluate(() =>
    window.previewControls.adapters.database.execute(
      'SELECT id FROM reminders WHERE notificationId IS NOT NULL',
    ),
  );
}

test('back up, erase and restore gives the same data after a restart', async ({ app }) => {
  await app.launch({ hasSampleData: true });
  // The launch reconciliation still changes reminder rows after the first screen renders.
  await expect.poll(() => listScheduledReminders(app)).not.toEqual([]);
  await openSettingsRow(app, 'backup.title');
  const backupText = await saveBackup(app);
  await expect(app.getByText('Backup saved')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Erase all data');
  await confirmErase(app);
  await expect(app.getByText('No notes yet')).toBeVisible();

  await openSettingsRow(app, 'backup.restore.title');
  await pickBackup(app, backupText);
  await app.pressButton('Restore this backup');
  await app.pressButton('Replace and restore');
  await app.pressButton('Done');
  await app.restart();

  await openSettingsRow(app, 'backup.title');
  expect(JSON.parse(await saveBackup(app)).tables).toEqual(JSON.parse(backupText).tables);
});
