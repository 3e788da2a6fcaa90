import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  pressButton,
  renderApp,
  restartApp,
  runAndFlush,
  suspendApp,
} from '../../../test/renderApp';
import { listScanValues, openScanner, scanCode } from '../../../test/scanner';
import { updateSettings } from '../../database/repositories/settings';

let adapters;
let camera;

beforeEach(async () => {
  adapters = await renderApp();
  camera = adapters.camera;
});

describe('access', () => {
  test('explains the camera while the system asks for it', async () => {
    Object.assign(camera, { permission: 'denied', promptResult: new Promise(() => {}) });

    await openScanner();

    expect(screen.getByText('Allow the camera to scan')).toBeOnTheScreen();
  });

  test('starts the camera when the prompt is accepted', async () => {
    Object.assign(camera, { permission: 'denied', promptResult: 'granted' });

    await openScanner();

    expect(camera.isActive()).toBe(true);
  });

  test('does not prompt again on resume', async () => {
    camera.permission = 'denied';
    await openScanner();

    await suspendApp(adapters, 1000);

    expect(camera.requestCount).toBe(1);
  });

  test('starts the camera on return from allowing it in settings', async () => {
    camera.permission = 'denied';
    await openScanner();

    camera.permission = 'granted';
    await suspendApp(adapters, 1000);

    expect(camera.isActive()).toBe(true);
  });

  test('explains a phone without a camera', async () => {
    camera.device = null;

    await openScanner();

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  test('starts the camera again with Retry after an error', async () => {
    await openScanner();
    await runAndFlush(camera.emitError);

    await pressButton('Retry');

    expect(camera.isActive()).toBe(true);
  });

  test('offers no torch on a phone without one', async () => {
    camera.device = { hasTorch: false };

    await openScanner();

    expect(screen.queryByRole('button', { name: 'Turn on flashlight' })).toBeNull();
  });
});

describe('camera', () => {
  beforeEach(openScanner);

  test.each([
    ['a result is shown', () => scanCode(adapters, 'hello')],
    ['another screen is shown', () => pressButton('Scan history')],
    [
      'the app is in the background',
      () => runAndFlush(() => adapters.lifecycle.setState('background')),
    ],
  ])('stops while %s', async (_title, coverCamera) => {
    await coverCamera();

    expect(camera.isActive()).toBe(false);
  });

  test('turns the torch on', async () => {
    await pressButton('Turn on flashlight');

    expect(camera.isTorchOn()).toBe(true);
  });

  test('keeps scanning when the torch fails', async () => {
    await pressButton('Turn on flashlight');

    await runAndFlush(camera.emitTorchError);

    expect(screen.getByRole('alert')).toHaveTextContent(/flashlight isn’t available/);
    expect(camera.isTorchOn()).toBe(false);
    expect(camera.isActive()).toBe(true);
  });
});

test('keeps the camera stopped under the lock screen', async () => {
  await updateSettings(adapters.database, { lockEnabled: true });
  await restartApp(adapters);
  await openScanner();

  adapters.authenticator.result = 'cancelled';
  await suspendApp(adapters, 61_000);

  expect(camera.isActive()).toBe(false);
});

describe('detection', () => {
  beforeEach(openScanner);

  test('vibrates and saves once for a burst of frames', async () => {
    await runAndFlush(() => ['first', 'first', 'second'].forEach(value => camera.emitCode(value)));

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
    await openScanner();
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

  test('reopens the result from the row below the frame', async () => {
    await pressButton('hello, Text · Today');

    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  });
});
