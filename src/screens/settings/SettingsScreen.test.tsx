import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import {
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../test/renderApp';

async function openSetting(name) {
  const adapters = await renderApp();
  await pressButton('Settings');
  await pressButton(name);
  return adapters;
}

test('uses the device language at first launch', async () => {
  await renderApp(createFakeAdapters({ language: 'id' }));

  expect(screen.getByRole('tab', { name: 'Dompet' })).toBeOnTheScreen();
});

test('keeps the selected language after a restart', async () => {
  const adapters = await openSetting(/^Language/);

  await selectOption('Bahasa Indonesia');
  await restartApp(adapters);

  expect(screen.getByRole('tab', { name: 'Dompet' })).toBeOnTheScreen();
});

test('keeps the selected appearance after a restart', async () => {
  const adapters = await openSetting(/^Appearance/);

  await selectOption('Dark');
  await restartApp(adapters);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});

test('formats amounts with the saved symbol and decimals', async () => {
  await openSetting(/^Currency/);

  await enterText('Currency symbol', '$');
  await selectOption('2 decimals');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Currency, $1,234.00' })).toBeOnTheScreen();
});

test('refuses a blank currency symbol inline', async () => {
  await openSetting(/^Currency/);

  await enterText('Currency symbol', ' ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a symbol, such as Rp');
});

test('reports a failed write and keeps the input', async () => {
  const adapters = await openSetting(/^Currency/);
  adapters.database.failWrites();

  await enterText('Currency symbol', '$');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Currency symbol')).toHaveDisplayValue('$');
});

test('saves the month start day', async () => {
  await openSetting(/^Month starts on/);

  await selectOption('Day 25');

  expect(screen.getByRole('button', { name: 'Month starts on, Day 25' })).toBeOnTheScreen();
});
