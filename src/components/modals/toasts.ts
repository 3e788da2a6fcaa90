import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'warning' | 'error' | 'undo';

const VISIBILITY_MS: Record<ToastKind, number> = {
  success: 2500,
  warning: 5000,
  error: 5000,
  undo: 5000,
};

export interface ToastContent {
  kind: ToastKind;
  message: string;
  onUndo?(): void;
}

let latestToast: ToastContent | undefined;

function presentToast(kind: ToastKind, message: string, onUndo?: () => void): void {
  latestToast = { kind, message, onUndo };
  Toast.show({ type: 'message', visibilityTime: VISIBILITY_MS[kind], props: latestToast });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  presentToast('success', message);
}

export function showWarningToast(message: string): void {
  presentToast('warning', message);
}

export function showErrorToast(message: string): void {
  presentToast('error', message);
}

/** A newer toast replaces this one without notice, so delete first and restore in `onUndo`. */
export function showUndoToast(message: string, onUndo: () => void): void {
  presentToast('undo', message, onUndo);
}

export function hideSuccessToast(): void {
  if (latestToast?.kind === 'success') {
    Toast.hide();
  }
}

/** Hides the toast that offers `onUndo`, but not a newer one. */
export function hideUndoToast(onUndo: () => void): void {
  if (latestToast?.onUndo === onUndo) {
    Toast.hide();
  }
}
