import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressState } from '../../components/layout/ProgressState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile';
import type { RestoreRefusal } from '../../types/backup';
import type { ScreenProps } from '../../types/navigation';
import { RestorePreview } from './components/RestorePreview';
import { useRestore } from './hooks/useRestore';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const { step, percent, pickBackup, confirmRestore } = useRestore();

  function describeRefusal(refusal: RestoreRefusal): string {
    return t(`backup.restore.refusals.${refusal.reason}.message`, {
      maximum: MAX_BACKUP_MEGABYTES,
      section: refusal.reason === 'invalidRows' ? t(`backup.tables.${refusal.tableName}`) : '',
    });
  }

  function renderBody(): ReactElement {
    if (percent !== null) {
      const isRestoring = step.name === 'preview';
      return (
        <ProgressState
          icon={isRestoring ? 'refresh' : 'document-text-outline'}
          title={t(isRestoring ? 'backup.restore.progress' : 'backup.restore.reading')}
          message={t('common.keepOpen')}
          percent={percent}
        />
      );
    }
    if (step.name === 'preview') {
      return (
        <RestorePreview fileName={step.fileName} backup={step.backup} onConfirm={confirmRestore} />
      );
    }
    return (
      <ScrollContent>
        {step.name === 'start' && (
          <EmptyState
            icon="archive-outline"
            badgeIcon="refresh"
            title={t('backup.restore.startTitle')}
            message={t('backup.restore.startMessage', { maximum: MAX_BACKUP_MEGABYTES })}
            action={{
              label: t('backup.restore.pick'),
              icon: 'folder-open-outline',
              onPress: pickBackup,
            }}
          />
        )}
        {step.name === 'refused' && (
          <EmptyState
            icon="document-outline"
            badgeIcon="alert"
            title={t(`backup.restore.refusals.${step.refusal.reason}.title`)}
            message={`${describeRefusal(step.refusal)} ${t('backup.restore.unchanged')}`}
            action={{ label: t('backup.restore.pickAnother'), onPress: pickBackup }}
          />
        )}
        {step.name === 'done' && (
          <EmptyState
            icon="shield-checkmark-outline"
            badgeIcon="sparkles"
            title={t('backup.restore.doneTitle')}
            message={t('backup.restore.doneMessage')}
            action={{ label: t('common.done'), onPress: navigation.popToTop }}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.restore.title')} />
      {renderBody()}
    </Screen>
  );
}
