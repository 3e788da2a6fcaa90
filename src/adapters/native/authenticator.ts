import { Platform, Settings } from 'react-native';
import Biometrics from 'react-native-biometrics';
import type { AuthenticationPrompt, AuthenticationResult, Authenticator } from '../authenticator';
import AndroidDeviceLock, { type Spec as DeviceLock } from './specs/NativeDeviceLock';

/** Below this API level the library ignores `allowDeviceCredentials`. */
const MIN_API_LEVEL_WITH_CREDENTIAL_PROMPT = 30;

/** LAErrorPasscodeNotSet, in the description of the NSError that the library returns. */
const IOS_PASSCODE_NOT_SET = /\bCode=-5\b/;

const biometrics = new Biometrics({ allowDeviceCredentials: true });

async function showBiometricPrompt(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  const { success } = await biometrics.simplePrompt({
    promptMessage: prompt.message,
    cancelButtonText: prompt.cancelLabel,
    fallbackPromptMessage: prompt.passcodeLabel,
  });
  return success ? 'success' : 'cancelled';
}

async function authenticateOnIos(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  const { error = '' } = await biometrics.isSensorAvailable();
  return IOS_PASSCODE_NOT_SET.test(error) ? 'noScreenLock' : showBiometricPrompt(prompt);
}

async function authenticateOnAndroid(
  deviceLock: DeviceLock,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  if (!(await deviceLock.isDeviceSecure())) {
    return 'noScreenLock';
  }
  if (Number(Platform.Version) >= MIN_API_LEVEL_WITH_CREDENTIAL_PROMPT) {
    return showBiometricPrompt(prompt);
  }

  const showCredentialScreen = async (): Promise<AuthenticationResult> =>
    (await deviceLock.confirmDeviceCredential(prompt.message)) ? 'success' : 'cancelled';
  const { available } = await biometrics.isSensorAvailable();
  // The prompt rejects after too many attempts, and the credential is then the only way in.
  return available
    ? showBiometricPrompt(prompt).catch(showCredentialScreen)
    : showCredentialScreen();
}

export function createNativeAuthenticator(
  deviceLock: DeviceLock | null = AndroidDeviceLock,
): Authenticator {
  return {
    authenticate: prompt =>
      (deviceLock ? authenticateOnAndroid(deviceLock, prompt) : authenticateOnIos(prompt)).catch(
        () => 'failed',
      ),

    setRecentsPreviewHidden(isHidden) {
      if (deviceLock) {
        deviceLock.setRecentsPreviewHidden(isHidden);
      } else {
        // SceneDelegate.swift reads this key from UserDefaults.
        Settings.set({ isRecentsPreviewHidden: isHidden });
      }
    },
  };
}
