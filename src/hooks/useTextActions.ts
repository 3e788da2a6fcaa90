import { useTranslation } from 'react-i18next';
import { useAdapters } from '../adapters/AdaptersContext';
import { showErrorToast, showSuccessToast } from '../components/modals/toasts';

interface TextActions {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
}

/** Copy and share, with their confirmation and error toasts. */
export function useTextActions(): TextActions {
  const { t } = useTranslation();
  const { clipboard, logger, share } = useAdapters();
  return {
    copyText(text) {
      clipboard.writeText(text);
      showSuccessToast(t('common.copied'));
    },
    async shareText(text) {
      try {
        await share.shareText(text);
      } catch (error) {
        logger.logError(error);
        showErrorToast(t('common.shareError'));
      }
    },
  };
}
