import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../renderApp';
import { openScanner, scanCode } from '../scanner';

test('check 9: a denied camera gets an explanation and a button that opens settings', async () => {
  const { camera } = await renderApp();
  camera.permission = 'denied';

  await openScanner();
  await pressButton('Open settings');

  expect(screen.getByText(/Allow the camera to scan QR codes and barcodes/)).toBeOnTheScreen();
  expect(camera.openSettingsCount).toBe(1);
});

test('check 10: a QR link gets a sheet with the open action', async () => {
  const adapters = await renderApp();
  await openScanner();

  await scanCode(adapters, 'https://example.com/menu');

  expect(screen.getByText('https://example.com/menu')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open link' })).toBeOnTheScreen();
});

test('check 10: a QR link gets a history entry', async () => {
  const adapters = await renderApp();
  await openScanner();
  await scanCode(adapters, 'https://example.com/menu');

  await pressButton('Close');
  await pressButton('Scan history');

  expect(screen.getByRole('heading', { name: 'Scan history' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'example.com, Link · Today' })).toBeOnTheScreen();
});
