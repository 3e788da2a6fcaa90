import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import {
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';
import { pressDigits } from '../../../test/transactionEditor';

async function openConverter(categoryName) {
  await selectTab('Tools');
  await pressButton(/^Unit Converter/);
  await selectTab(categoryName);
}

async function renderConverter(categoryName, digits = '') {
  const adapters = await renderApp();
  await openConverter(categoryName);
  await pressDigits(digits);
  return adapters;
}

test('converts 1 until a key is pressed', async () => {
  await renderConverter('Length');

  expect(screen.getByLabelText('Result, 2.54 cm')).toBeOnTheScreen();
});

test('lists the value in the other units, with the size of ons', async () => {
  await renderConverter('Weight', '2');

  expect(screen.getByRole('button', { name: 'Gram, 2,000 g' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ons (100 g), 20 ons' })).toBeOnTheScreen();
});

test('converts to a listed unit when it is pressed', async () => {
  await renderConverter('Weight', '2');

  await pressButton('Gram, 2,000 g');

  expect(screen.getByLabelText('Result, 2,000 g')).toBeOnTheScreen();
});

test('swaps the units and keeps the value', async () => {
  await renderConverter('Temperature', '50');

  await pressButton('Swap units');

  expect(screen.getByLabelText('Value, 50 °F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Result, 10 °C')).toBeOnTheScreen();
});

test('enters a negative temperature with the sign key', async () => {
  await renderConverter('Temperature');

  await pressButton('Change sign');
  await pressDigits('10');

  expect(screen.getByLabelText('Result, 14 °F')).toBeOnTheScreen();
});

test('shows an error and no result below absolute zero, and keeps the input', async () => {
  await renderConverter('Temperature', '274');

  await pressButton('Change sign');

  expect(screen.getByRole('alert')).toHaveTextContent(/absolute zero, −273.15 °C/);
  expect(screen.getByLabelText('Result, —')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value, −274 °C')).toBeOnTheScreen();
});

test('never rewrites 1,05 while it is typed in Indonesian', async () => {
  await renderApp(createFakeAdapters({ language: 'id' }));
  await selectTab('Alat');
  await pressButton(/^Konversi Satuan/);
  const displayedTexts = [];

  for (const key of '1,05') {
    await pressButton(key);
    displayedTexts.push(screen.getByLabelText(/^Nilai/).props.children);
  }

  expect(displayedTexts).toEqual(['1', '1,', '1,0', '1,05']);
});

test('copies the result without grouping', async () => {
  const { clipboard } = await renderConverter('Length', '1001');

  await pressButton('Copy result');

  expect(await clipboard.readText()).toBe('2542.54');
});

test('remembers the units of each category after a restart', async () => {
  const adapters = await renderConverter('Length');
  await pressButton(/^Convert from/);
  await selectOption('Mile (mi)');
  await pressButton(/^Convert to/);
  await selectOption('Millimetre (mm)');
  await selectTab('Volume');

  await restartApp(adapters);
  await openConverter('Length');

  expect(screen.getByLabelText('Result, 1,609,340 mm')).toBeOnTheScreen();
});
