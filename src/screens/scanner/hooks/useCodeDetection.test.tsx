import { screen } from '@testing-library/react-native';
import { advanceClock, pressButton, renderApp, runAndFlush } from '../../../../test/renderApp';
import { listScanValues, openScanner, scanCode } from '../../../../test/scanner';

let adapters;

beforeEach(async () => {
  adapters = await renderApp();
  await openScanner();
});

describe('detection', () => {
  test('vibrates and saves once for a burst of frames', async () => {
    await runAndFlush(() =>
      ['first', 'first', 'second'].forEach(value => adapters.camera.emitCode(value)),
    );

    expect(adapters.vibration.vibrationCount).toBe(1);
    expect(await listScanValues(adapters)).toEqual(['first']);
  });

  test('shows the result when it cannot be saved', async () => {
    adapters.database.failWrites();

    await scanCode(adapters, 'hello');

    expect(screen.getByText('hello')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });
});

describe('after a sheet that was open for 10 s closes', () => {
  beforeEach(async () => {
    await scanCode(adapters, 'hello');
    await advanceClock(adapters, 10_000);
    await pressButton('Close');
  });

  async function scanAfter(delayMs, value) {
    await advanceClock(adapters, delayMs);
    await scanCode(adapters, value);
  }

  test('ignores the same value within 2 s', async () => {
    await scanAfter(1999, 'hello');

    expect(await listScanValues(adapters)).toEqual(['hello']);
  });

  test('accepts the same value after 2 s', async () => {
    await scanAfter(2000, 'hello');

    expect(await listScanValues(adapters)).toEqual(['hello', 'hello']);
  });

  test('counts the 2 s from the last detection', async () => {
    await scanAfter(1500, 'hello');
    await scanAfter(1500, 'hello');

    expect(await listScanValues(adapters)).toEqual(['hello']);
  });

  test('accepts another value at once', async () => {
    await scanCode(adapters, 'another');

    expect(await listScanValues(adapters)).toEqual(['another', 'hello']);
  });

  test('shows each of two codes that stay in view once', async () => {
    await scanCode(adapters, 'another');
    await advanceClock(adapters, 10_000);
    await pressButton('Close');

    await scanCode(adapters, 'hello');

    expect(await listScanValues(adapters)).toEqual(['another', 'hello']);
  });

  test('drops the row below the frame when the history is cleared', async () => {
    await pressButton('Scan history');
    await pressButton('Clear history');
    await pressButton('Delete all scans');

    await pressButton('Back');

    expect(screen.getByText('Point at a QR code or barcode')).toBeOnTheScreen();
    expect(screen.queryByText('hello')).not.toBeOnTheScreen();
  });

  test('reopens the result from the row below the frame', async () => {
    await pressButton('hello, Text · Today');

    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  });
});
