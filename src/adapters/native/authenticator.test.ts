import { Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';
import { createNativeAuthenticator } from './authenticator';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel', passcodeLabel: 'Use passcode' };

const isSensorAvailable = jest.spyOn(Biometrics.prototype, 'isSensorAvailable');
const simplePrompt = jest.spyOn(Biometrics.prototype, 'simplePrompt');

beforeEach(() => {
  isSensorAvailable.mockResolvedValue({ available: true });
  simplePrompt.mockResolvedValue({ success: false });
});

describe('iOS', () => {
  const authenticate = () => createNativeAuthenticator(null).authenticate(PROMPT);

  test.each([
    [true, 'success'],
    [false, 'cancelled'],
  ])('maps a prompt that resolves with success=%s to %s', async (success, expected) => {
    simplePrompt.mockResolvedValue({ success });

    expect(await authenticate()).toBe(expected);
  });

  test.each([
    [-5, 'noScreenLock'],
    [-1004, 'failed'],
  ])('maps LAError code %i to %s', async (code, expected) => {
    isSensorAvailable.mockResolvedValue({
      available: false,
      error: `Error Domain=com.apple.LocalAuthentication Code=${code} "…"`,
    });
    simplePrompt.mockRejectedValue(new Error('biometric_error'));

    expect(await authenticate()).toBe(expected);
  });
});

describe('Android', () => {
  function authenticateOnAndroid({ apiLevel, isDeviceSecure = true }) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const deviceLock = {
      isDeviceSecure: async () => isDeviceSecure,
      confirmDeviceCredential: async () => true,
    };
    return createNativeAuthenticator(deviceLock).authenticate(PROMPT);
  }

  test('reports a phone without a screen lock', async () => {
    expect(await authenticateOnAndroid({ apiLevel: 34, isDeviceSecure: false })).toBe(
      'noScreenLock',
    );
  });

  test('uses the credential screen on API 29 without enrolled biometrics', async () => {
    isSensorAvailable.mockResolvedValue({ available: false });

    expect(await authenticateOnAndroid({ apiLevel: 29 })).toBe('success');
  });

  test('uses the credential screen on API 29 after a biometric lockout', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts'));

    expect(await authenticateOnAndroid({ apiLevel: 29 })).toBe('success');
  });

  test.each([29, 30])('does not prompt again after a cancellation on API %i', async apiLevel => {
    expect(await authenticateOnAndroid({ apiLevel })).toBe('cancelled');
  });
});
