export type AuthenticationResult = 'success' | 'cancelled' | 'noScreenLock' | 'failed';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  passcodeLabel: string;
}

export interface Authenticator {
  /** Prompts for biometrics, or for the device credential when none are enrolled. Never rejects. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Keeps the app's content out of the system's list of recent apps. */
  setRecentsPreviewHidden(isHidden: boolean): void;
}
