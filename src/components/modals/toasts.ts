import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'warning' | 'error' | 'undo';

const VISIBILITY_MS: Record<ToastKind, number> = {
  success: 2500,
  warning: 5000,
  error: 5000,
  undo: 5000,
};

function presentToast(kind: ToastKind, message: string, onUndo?: () => void): void {
  Toast.show({
    type: 'message',
    visibilityTime: VISIBILITY_MS[kind],
    props: { kind, message, onUndo },
  });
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
