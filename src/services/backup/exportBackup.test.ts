import noop from 'lodash-es/noop';
import { createBackupText, createPopulatedAdapters } from '../../../test/backup';
import { createSeededAdapters } from '../../../test/factories';
import { INITIAL_TIME } from '../../../test/fakes/system';
import { insertScan } from '../../database/repositories/scans';
import { getSettings } from '../../database/repositories/settings';
import { exportBackup } from './exportBackup';

test('names the file after the local date and time', async () => {
  const adapters = await createSeededAdapters();

  await exportBackup(adapters, 'share', noop);

  expect(adapters.files.sharedFiles).toMatchObject([
    { name: 'bekal-backup-2027-01-08-0941.json', mimeType: 'application/json' },
  ]);
});

test('writes the version, the date and the settings without the lock', async () => {
  const text = await createBackupText(await createPopulatedAdapters());

  expect(JSON.parse(text)).toMatchObject({
    format: 'bekal-backup',
    version: 1,
    createdAt: INITIAL_TIME,
    tables: {
      settings: {
        columns: ['id', 'currencySymbol', 'decimals', 'language', 'monthStartDay'],
        rows: [[1, '€', 2, 'en', 25]],
      },
    },
  });
});

test('is unaffected by a write that arrives between two batches', async () => {
  const adapters = await createPopulatedAdapters();
  let onProgress;
  const firstBatch = new Promise(resolve => (onProgress = resolve));
  const deletion = firstBatch.then(() => adapters.database.execute('DELETE FROM scans'));

  await Promise.all([exportBackup(adapters, 'save', onProgress), deletion]);

  expect(JSON.parse(adapters.files.savedFiles[0].text).tables.scans.rows).toHaveLength(1);
});

test.each(['save', 'share'])(
  'records no date when the %s dialog is cancelled',
  async destination => {
    const adapters = await createSeededAdapters();
    adapters.files.isCancelling = true;

    await exportBackup(adapters, destination, noop);

    expect(await getSettings(adapters.database)).toMatchObject({ lastBackupAt: null });
  },
);

test('succeeds when the database accepts no writes', async () => {
  const adapters = await createSeededAdapters();
  adapters.database.failWrites();

  expect(await exportBackup(adapters, 'save', noop)).toBe('saved');
});

test('writes no file whose UTF-8 size restore would refuse', async () => {
  const adapters = await createSeededAdapters();
  const value = '€'.repeat(1_000_000);
  for (let index = 0; index < 34; index += 1) {
    await insertScan(adapters.database, { id: `${index}`, format: 'QR_CODE', value, scannedAt: 0 });
  }

  expect(await exportBackup(adapters, 'save', noop)).toBe('tooLarge');
  expect(adapters.files.savedFiles).toHaveLength(0);
});
