import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { showErrorToast } from '../../../components/modals/toasts';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { IconName } from '../../../types/icon';
import type { UnavailableStatus } from '../hooks/useCameraAccess';
import { HistoryButton } from './HistoryButton';

const BADGE_ICONS: Record<UnavailableStatus, IconName> = {
  asking: 'help',
  denied: 'lock-closed',
  missing: 'close',
  failed: 'alert',
};

interface CameraUnavailableProps {
  status: UnavailableStatus;
  onRetry(): void;
}

export function CameraUnavailable({ status, onRetry }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const { camera, logger } = useAdapters();

  async function handleOpenSettings(): Promise<void> {
    try {
      await camera.openSettings();
    } catch (error) {
      logger.logError(error);
      showErrorToast(t('scanner.settingsError'));
    }
  }

  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const actions = {
    asking: undefined,
    denied: { label: t('common.openSettings'), onPress: handleOpenSettings },
    missing: retryAction,
    failed: retryAction,
  };

  return (
    <Screen>
      <ScreenHeader title={t('tools.tiles.Scanner.title')} actions={<HistoryButton />} />
      <ScrollContent>
        <EmptyState
          icon="camera-outline"
          badgeIcon={BADGE_ICONS[status]}
          title={t(`scanner.camera.${status}.title`)}
          message={t(`scanner.camera.${status}.message`)}
          action={actions[status]}
        />
      </ScrollContent>
    </Screen>
  );
}
