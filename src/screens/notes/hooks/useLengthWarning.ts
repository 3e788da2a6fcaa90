import { useTranslation } from 'react-i18next';
import { showWarningToast } from '../../../components/modals/toasts';
import type { LengthViolation } from '../../../domain/notes';
import { useFormatter } from '../../../i18n/FormatterContext';

/** Returns the function that says why an edit was refused. */
export function useLengthWarning(): (violation: LengthViolation) => void {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  return ({ field, maxLength, excessLength }) =>
    showWarningToast(
      t(`notes.tooLong.${field}`, {
        maximum: formatDecimal(String(maxLength)),
        excess: formatDecimal(String(excessLength)),
      }),
    );
}
