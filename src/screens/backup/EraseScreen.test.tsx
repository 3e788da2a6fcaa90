import { screen } from '@testing-library/react-native';
import {
  confirmErase,
  createPopulatedAdapters,
  openSettingsRow,
  readAllRows,
} from '../../../test/backup';
import {
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';
import { updateSettings } from '../../database/repositories/settings';

test.each(['', 'ERAS', 'HAPUS'])('erases nothing after the confirmation "%s"', async text => {
  const adapters = await renderApp(await createPopulatedAdapters());
  const expectedRows = await readAllRows(adapters);
  await openSettingsRow('Erase all data');

  await confirmErase(text);

  expect(screen.getByRole('alert')).toHaveTextContent('Type the word ERASE to continue');
  expect(await readAllRows(adapters)).toEqual(expectedRows);
});

test('accepts the word in any case, with the space that a keyboard adds', async () => {
  await renderApp(await createPopulatedAdapters());
  await openSettingsRow('Erase all data');

  await confirmErase('erase ');

  expect(screen.getByText('All data erased')).toBeOnTheScreen();
});

test('returns to an empty Notes tab without the earlier search', async () => {
  await renderApp(await createPopulatedAdapters());
  await enterText('Search notes', 'groceries');
  await selectTab('Tools');
  await openSettingsRow('Erase all data');

  await confirmErase();

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('groceries')).toBeNull();
});

test('asks for the Indonesian word, then returns to the device language', async () => {
  const adapters = await createPopulatedAdapters();
  await updateSettings(adapters.database, { language: 'id' });
  await renderApp(adapters);
  await pressButton('Pengaturan');
  await pressButton('Hapus semua data');

  await enterText('Ketik HAPUS untuk konfirmasi', 'HAPUS');
  await pressButton('Hapus semuanya');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  expect(screen.getByText('All data erased')).toBeOnTheScreen();
});

test('clears the persisted display settings', async () => {
  const adapters = await renderApp();
  await openSettingsRow(/^Appearance/);
  await selectOption('Dark');
  await pressButton('Erase all data');

  await confirmErase();
  await restartApp(adapters);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Appearance, System' })).toBeOnTheScreen();
});

test('reports a failed erase and keeps the typed word', async () => {
  const adapters = await renderApp(await createPopulatedAdapters());
  await openSettingsRow('Erase all data');
  adapters.database.failWrites();

  await confirmErase();

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByLabelText('Type ERASE to confirm')).toHaveDisplayValue('ERASE');
});
