import type { ComponentType } from 'react';
import type { ScannedCode } from '../types/scan';

export type CameraPermission = 'granted' | 'denied';

export interface CameraViewProps {
  /** The camera streams and detects only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each readable code of every frame. */
  onDetect(code: ScannedCode): void;
  /** The camera has stopped working; mounting the view again retries. */
  onError(error: Error): void;
  /** The torch did not turn on. Scanning continues. */
  onTorchError(error: Error): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt, unless the system has stopped asking. */
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Describes the back camera, or returns null when the phone has none. */
  findDevice(): Promise<{ hasTorch: boolean } | null>;
  /** The live picture, which fills its parent. It needs the permission. */
  CameraView: ComponentType<CameraViewProps>;
}
