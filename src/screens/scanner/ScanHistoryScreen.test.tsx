import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { flushFrames, pressButton, renderApp } from '../../../test/renderApp';
import { createScan, listScanValues, openScanHistory } from '../../../test/scanner';

const WIFI_VALUE = 'WIFI:T:WPA;S:Kopi Sudut;P:kopisusu88;;';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await createScan(adapters, { value: 'Table 12', scannedAt: 1000 });
  await createScan(adapters, { value: WIFI_VALUE, scannedAt: 2000 });
  await renderApp(adapters);
  await openScanHistory();
});

test('masks a Wi-Fi password in the list and in the sheet', async () => {
  await pressButton(/^Kopi Sudut/);

  expect(screen.getByText('••••••••')).toBeOnTheScreen();
  expect(screen.queryByText(/kopisusu88/, { includeHiddenElements: true })).toBeNull();
});

test('reveals a Wi-Fi password on request', async () => {
  await pressButton(/^Kopi Sudut/);

  await pressButton('Show password');

  expect(screen.getByText('kopisusu88')).toBeOnTheScreen();
});

test('deletes a scan with the swipe action', async () => {
  fireEvent(screen.getByRole('button', { name: /^Table 12/ }), 'accessibilityAction');
  await flushFrames();

  expect(screen.queryByText('Table 12')).toBeNull();
  expect(await listScanValues(adapters)).toEqual([WIFI_VALUE]);
});

test('restores a deleted scan to its position with Undo', async () => {
  await pressButton(/^Table 12/);
  await pressButton('Delete from history');

  await pressButton('Undo');

  expect(await listScanValues(adapters)).toEqual([WIFI_VALUE, 'Table 12']);
});

test('clears the history after a confirmation', async () => {
  await pressButton('Clear history');
  await pressButton('Delete all scans');

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('keeps the history when clearing is cancelled', async () => {
  await pressButton('Clear history');
  await pressButton('Cancel');

  expect(await listScanValues(adapters)).toHaveLength(2);
});
