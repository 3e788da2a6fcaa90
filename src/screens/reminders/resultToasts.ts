import { showErrorToast, showSuccessToast, showWarningToast } from '../../components/modals/toasts';

const RESULT_TOASTS = {
  scheduled: showSuccessToast,
  billUpdated: showSuccessToast,
  permissionDenied: showWarningToast,
  schedulingFailed: showErrorToast,
};

export function showResultToast(result: keyof typeof RESULT_TOASTS, message: string): void {
  RESULT_TOASTS[result](message);
}
