import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormContent } from '../../components/layout/FormContent';
import { ProgressState } from '../../components/layout/ProgressState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { showErrorToast, showSuccessToast } from '../../components/modals/toasts';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile';
import { PALETTE } from '../../domain/palette';
import { useLongTask } from '../../hooks/useLongTask';
import { exportBackup, type BackupDestination } from '../../services/backup/exportBackup';
import { baseApi } from '../../state/api/baseApi';
import { useAppDispatch, useSettings } from '../../state/hooks';
import { RecordCountCard } from './components/RecordCountCard';
import { useLastBackupLabel } from './hooks/useLastBackupLabel';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const hasBackup = useSettings().lastBackupAt !== null;
  const lastBackupLabel = useLastBackupLabel();
  const { percent, runTask } = useLongTask();

  async function handleExport(destination: BackupDestination): Promise<void> {
    const result = await runTask(
      onProgress => exportBackup(adapters, destination, onProgress),
      t('backup.error'),
    );
    if (result?.data === 'tooLarge') {
      showErrorToast(t('backup.tooLarge', { maximum: MAX_BACKUP_MEGABYTES }));
    } else if (result?.data === 'saved' || result?.data === 'shared') {
      dispatch(baseApi.util.invalidateTags(['Settings']));
      showSuccessToast(t(`backup.${result.data}`));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      {percent === null ? (
        <FormContent
          footer={
            <>
              <Button
                icon="download-outline"
                label={t('backup.save')}
                onPress={() => handleExport('save')}
              />
              <Button
                variant="tonal"
                icon="share-social-outline"
                label={t('backup.share')}
                onPress={() => handleExport('share')}
              />
            </>
          }
        >
          <RowGroup>
            <ListRow
              icon={hasBackup ? 'shield-checkmark' : 'shield-outline'}
              iconTint={hasBackup ? PALETTE.green : PALETTE.grey}
              title={lastBackupLabel}
              subtitle={t('backup.hint')}
            />
          </RowGroup>
          <Banner
            icon="lock-open"
            title={t('backup.notEncryptedTitle')}
            message={t('backup.notEncryptedMessage')}
          />
          <RecordCountCard title={t('backup.contents')} />
        </FormContent>
      ) : (
        <ProgressState
          icon="archive-outline"
          title={t('backup.progress')}
          message={t('backup.keepOpen')}
          percent={percent}
        />
      )}
    </Screen>
  );
}
