import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Dialog } from './Dialog';
import type { OverlayProps } from './useOverlay';

export const DiscardDialog = memoWithStableHandlers(function DiscardDialogView({
  onDiscard,
  ...overlayProps
}: OverlayProps & { onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...overlayProps}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
    />
  );
});
