import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormContent } from '../../components/layout/FormContent';
import { ProgressState } from '../../components/layout/ProgressState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { WrapRow } from '../../components/layout/WrapRow';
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
import { useAppDispatch } from '../../state/hooks';
import { RecordCountCard } from './components/RecordCountCard';
import { useLastBackupLabel } from './hooks/useLastBackupLabel';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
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
            <WrapRow>
              <Button
                variant="tonal"
                icon="share-social-outline"
                label={t('common.share')}
                onPress={() => handleExport('share')}
                style={styles.action}
              />
              <Button
                icon="download-outline"
                label={t('common.save')}
                onPress={() => handleExport('save')}
                style={styles.action}
              />
            </WrapRow>
          }
        >
          <RowGroup>
            <ListRow
              icon="time"
              iconTint={PALETTE.cyan}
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
          message={t('common.keepOpen')}
          percent={percent}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
