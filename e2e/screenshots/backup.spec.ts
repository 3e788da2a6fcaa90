import { DAY_MS } from '../../src/domain/localTime';
import { confirmErase, openSettingsRow, pickBackup, saveBackup } from '../support/backup';
import { test } from '../support/fixtures';

test('back up, erase and restore', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.advanceClock(31 * DAY_MS);
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.getByRole('button', app.t('backup.prompt.action')).waitFor();
  await captureScreen('backup-prompt');

  await openSettingsRow(app, 'backup.title');
  await captureScreen('backup');
  const backupText = await saveBackup(app);
  await captureScreen('backup-saved');

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('backup.erase.title'));
  await captureScreen('erase');
  await app.pressButton(app.t('backup.erase.action'));
  await captureScreen('erase-unconfirmed');
  await confirmErase(app);

  await openSettingsRow(app, 'backup.restore.title');
  await app.getByText(app.t('backup.erase.done')).waitFor({ state: 'hidden' });
  await captureScreen('restore');
  await pickBackup(app, backupText);
  await app.getByRole('button', app.t('backup.restore.action')).waitFor();
  await captureScreen('restore-preview');
  await app.pressButton(app.t('backup.restore.action'));
  await captureScreen('restore-confirmation');
  await app.pressButton(app.t('backup.restore.confirm'));
  await app.getByText(app.t('backup.restore.doneTitle')).waitFor();
  await captureScreen('restore-done');
});

test('refused files and progress', async ({ app, captureScreen }) => {
  const textsByReason = {
    foreign: 'date,amount',
    incomplete: '{"format":"bekal-backup",',
    newer: '{"format":"bekal-backup","version":99}',
    invalidRows: '{"format":"bekal-backup","version":1,"createdAt":0,"tables":{}}',
  };
  await app.launch();
  await app.pressButton(app.t('settings.title'));

  for (const [reason, text] of Object.entries(textsByReason)) {
    await app.pressButton(app.t('backup.restore.title'));
    await pickBackup(app, text);
    await app.getByText(app.t(`backup.restore.refusals.${reason}.title`)).waitFor();
    await captureScreen(`restore-${reason}`);
    await app.pressButton(app.t('common.back'));
  }

  // A transaction that never ends holds the connection, so reading the file stops partway.
  await app.pressButton(new RegExp(`^${app.t('backup.title')}`));
  const backupText = await saveBackup(app);
  await app.restart();
  await openSettingsRow(app, 'backup.restore.title');
  await app.page.evaluate(() => {
    window.previewControls.adapters.database.runTransaction(() => new Promise(() => {}));
  });
  await pickBackup(app, backupText);
  await captureScreen('restore-progress');
});

test('about', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressButton(app.t('settings.title'));
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.getByText(/^Bekal \d/).scrollIntoViewIfNeeded();
  await captureScreen('settings-data');
  await app.pressButton(app.t('about.title'));
  await captureScreen('about');
  await app.pressButton(app.t('about.licenses'));
  await captureScreen('licenses');
  await app.pressButton('Plus Jakarta Sans, OFL-1.1');
  await captureScreen('license-text');
});
