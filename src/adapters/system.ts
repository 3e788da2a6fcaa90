import type { Language } from '../types/settings';

export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Locale {
  /** Returns the supported language that best matches the device's preferences. */
  getDeviceLanguage(): Language;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Display {
  hideSplashScreen(): void;
  /** Applies the scheme to native views such as the keyboard and the date picker. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface Share {
  /** Opens the system share sheet. Resolves also when the user cancels. */
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Hands `url` to the system browser. Rejects when no app can open it. */
  openUrl(url: string): Promise<void>;
  /** Returns the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Vibration {
  vibrate(): void;
}

export interface Logger {
  logError(error: unknown): void;
}
