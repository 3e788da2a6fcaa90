import { screen } from '@testing-library/react-native';
import {
  confirmErase,
  confirmRestore,
  createBackupText,
  createPopulatedAdapters,
  openSettingsRow,
  pickBackupFile,
  readAllRows,
} from '../../../test/backup';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { SimulatedFault } from '../../../test/fakes/SimulatedFault';
import { pressButton, renderApp } from '../../../test/renderApp';

/** Previews the backup of a populated phone on a phone that has the note "Call Ibu". */
async function openPreview() {
  const text = await createBackupText(await createPopulatedAdapters());
  const adapters = await createSeededAdapters();
  await createNote(adapters, { title: 'Call Ibu' });
  await renderApp(adapters);
  await pickBackupFile(adapters, text);
  return adapters;
}

test('back up, erase and restore gives identical rows and triggers', async () => {
  const adapters = await renderApp(await createPopulatedAdapters());
  await openSettingsRow('Erase all data');
  await pressButton(/^Back up this phone first/);
  await pressButton('Save');
  const expectedRows = await readAllRows(adapters);
  const expectedTriggers = new Map(adapters.notifications.triggers);
  await pressButton('Back');
  await confirmErase();
  expect(adapters.notifications.triggers).not.toEqual(expectedTriggers);

  await pickBackupFile(adapters, adapters.files.savedFiles[0].text);
  await confirmRestore();

  expect(await readAllRows(adapters)).toEqual(expectedRows);
  expect(adapters.notifications.triggers).toEqual(expectedTriggers);
});

test('compares the record counts, without recently deleted notes', async () => {
  await openPreview();

  expect(screen.getByText('Backup of 8 Jan, 09:41')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes: 1 now, 1 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Transactions: 0 now, 3 in the backup')).toBeOnTheScreen();
});

test('changes nothing when the confirmation is cancelled', async () => {
  const adapters = await openPreview();

  await pressButton('Restore this backup');
  await pressButton('Cancel');

  expect((await readAllRows(adapters)).notes).toMatchObject([{ title: 'Call Ibu' }]);
});

test('shows the restored records without a restart', async () => {
  await openPreview();

  await confirmRestore();
  await pressButton('Done');

  expect(screen.getByText('Groceries')).toBeOnTheScreen();
  expect(screen.queryByText('Call Ibu')).toBeNull();
});

test('switches to the language of the backup', async () => {
  const text = await createBackupText(await createSeededAdapters({ language: 'id' }));
  await pickBackupFile(await renderApp(), text);

  await confirmRestore();

  expect(screen.getByText('Datamu sudah kembali')).toBeOnTheScreen();
});

test('reports a failed write and keeps the preview', async () => {
  const adapters = await openPreview();
  adapters.database.failWrites();

  await confirmRestore();

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
});

test('reports a file that cannot be opened', async () => {
  const adapters = await renderApp();
  adapters.files.pickFile = () => Promise.reject(new SimulatedFault('ENOENT'));

  await pickBackupFile(adapters, '');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open that file/);
});

test('stays at the start when the picker is cancelled', async () => {
  await renderApp();
  await openSettingsRow('Restore from a backup');

  await pressButton('Choose a file');

  expect(screen.getByText('Bring your data back')).toBeOnTheScreen();
});

test.each([
  { expectedText: /at most 100 MB/, content: '', byteCount: 100_000_001 },
  { expectedText: /not a Bekal backup/, content: 'date,amount' },
  { expectedText: /file is incomplete/, content: '{"format":"bekal-backup","ver' },
  { expectedText: /newer version of Bekal/, content: '{"format":"bekal-backup","version":2}' },
  {
    expectedText: /“Settings” part has missing or invalid records/,
    content: '{"format":"bekal-backup","version":1,"createdAt":0,"tables":{}}',
  },
])('names the cause of a refusal: $expectedText', async ({ expectedText, content, byteCount }) => {
  await pickBackupFile(await renderApp(), content, byteCount);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
