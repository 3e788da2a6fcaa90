import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Dialog } from '../../../components/modals/Dialog';
import { showErrorToast } from '../../../components/modals/toasts';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { Banner } from '../../../components/ui/Banner';
import type { LinkPayload } from '../../../types/scan';

interface OpenLinkDialogProps extends OverlayProps {
  link: LinkPayload;
  onConfirm(): void;
}

export function OpenLinkDialog({
  link,
  onConfirm,
  ...dialogProps
}: OpenLinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const { links, logger } = useAdapters();
  const isEncrypted = link.url.startsWith('https:');

  async function handleConfirm(): Promise<void> {
    onConfirm();
    try {
      await links.openUrl(link.url);
    } catch (error) {
      logger.logError(error);
      showErrorToast(t('scanner.link.openError'));
    }
  }

  return (
    <Dialog
      {...dialogProps}
      title={t('scanner.link.confirmTitle')}
      message={t('scanner.link.confirmMessage')}
      confirmLabel={t('scanner.link.confirm')}
      onConfirm={handleConfirm}
    >
      <Banner
        icon={isEncrypted ? 'globe-outline' : 'lock-open-outline'}
        tone={isEncrypted ? 'neutral' : 'warning'}
        title={link.host}
        message={isEncrypted ? undefined : t('scanner.link.unencrypted')}
      />
    </Dialog>
  );
}
