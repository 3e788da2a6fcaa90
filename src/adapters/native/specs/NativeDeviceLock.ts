import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isDeviceSecure(): Promise<boolean>;
  /** Shows the platform lock screen. Resolves with false when the user cancels. */
  confirmDeviceCredential(title: string): Promise<boolean>;
  setRecentsPreviewHidden(isHidden: boolean): void;
}

/** Implemented by DeviceLockModule.kt. Null on iOS. */
export default TurboModuleRegistry.get<Spec>('DeviceLock');
