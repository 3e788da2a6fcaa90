import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  restartApp,
  runAndFlush,
  suspendApp,
} from '../../../test/renderApp';
import { openScanner, scanCode } from '../../../test/scanner';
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
