import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';

/** Starts on a tab. `titleKey` is the translation key of the row's title. */
export async function openSettingsRow(app: AppDriver, titleKey) {
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(new RegExp(`^${app.t(titleKey)}`));
}

/** Starts on the backup screen, and returns the text of the downloaded file. */
export async function saveBackup(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(app.t('common.save'));
  return readFile(await (await download).path(), 'utf8');
}

export async function pickBackup(app: AppDriver, text, buttonKey = 'backup.restore.pick') {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t(buttonKey));
  const file = {
    name: 'bekal-backup-2027-01-08-0941.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await chooser).setFiles(file);
}

export async function confirmErase(app: AppDriver) {
  const word = app.t('backup.erase.word');
  await app.enterText(app.t('backup.erase.confirmation', { word }), word);
  await app.pressButton(app.t('backup.erase.action'));
}
