import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { pressButton, renderApp, selectTab } from '../../../test/renderApp';
import { createScan } from '../../../test/scanner';
import { upsertSplit } from '../../database/repositories/splits';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

function createSplit(fields) {
  const people = ['Me', 'Dewi'].map((name, index) => ({ id: name, name, ordinal: index + 1 }));
  const shares = people.map(({ id, name }) => ({ personId: id, name, amount: 500, paidAmount: 0 }));
  const extras = { servicePct: 0, taxPct: 0, tip: 0, deliveryFee: 0, voucherAmount: 0 };
  const bill = { mode: 'equal', subtotal: 1000, items: [], people, decimals: 0, ...extras };
  return upsertSplit(adapters.database, { id: 'split', ...bill, shares, ...fields });
}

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
  await createSplit({ title: 'Entry 4', createdAt: 4 });

  await renderTools();

  const titles = screen.getAllByText(/^Entry/).map(element => element.props.children);
  expect(titles).toEqual(['Entry 6', 'Entry 5', 'Entry 4', 'Entry 3', 'Entry 2']);
});
