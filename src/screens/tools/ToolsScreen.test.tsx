import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { pressButton, renderApp, selectTab } from '../../../test/renderApp';
import { createScan } from '../../../test/scanner';
import { createSplit } from '../../../test/splits';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function renderTools() {
  await renderApp(adapters);
  await selectTab('Tools');
}

test('shows an empty state on a fresh install', async () => {
  await renderTools();

  expect(screen.getByText('Nothing recent yet')).toBeOnTheScreen();
});

test('opens a recent scan with its Wi-Fi password masked', async () => {
  await createScan(adapters, { value: 'WIFI:S:Kopi Sudut;P:kopisusu88;;' });
  await renderTools();

  await pressButton('Kopi Sudut, Wi-Fi · Today');

  expect(screen.getByRole('button', { name: 'Show password' })).toBeOnTheScreen();
});

test('lists the five newest splits and scans together', async () => {
  for (const scannedAt of [1, 2, 3, 5, 6]) {
    await createScan(adapters, { value: `Entry ${scannedAt}`, scannedAt });
  }
  await createSplit(adapters, { title: 'Entry 4', createdAt: 4 });

  await renderTools();

  const titles = screen.getAllByText(/^Entry/).map(element => element.props.children);
  expect(titles).toEqual(['Entry 6', 'Entry 5', 'Entry 4', 'Entry 3', 'Entry 2']);
});
