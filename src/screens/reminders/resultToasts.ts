import { showErrorToast, showSuccessToast, showWarningToast } from '../../components/modals/toasts';
import type { SchedulingResult } from '../../types/reminder';

const RESULT_TOASTS = {
  scheduled: showSuccessToast,
  permissionDenied: showWarningToast,
  schedulingFailed: showErrorToast,
};

export function showResultToast(result: SchedulingResult, message: string): void {
  RESULT_TOASTS[result](message);
}
