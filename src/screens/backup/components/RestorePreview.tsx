import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../../components/layout/FormContent';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Dialog } from '../../../components/modals/Dialog';
import { Button } from '../../../components/ui/Button';
import { countBackupRecords } from '../../../domain/backup/backupFile';
import { toLocalTimestamp } from '../../../domain/localTime';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useCountRecordsQuery } from '../../../state/api/backupApi';
import type { Backup } from '../../../types/backup';
import { BackupFirstRow } from './BackupFirstRow';
import { RecordComparison } from './RecordComparison';

interface RestorePreviewProps {
  fileName: string;
  backup: Backup;
  onConfirm(backup: Backup): void;
}

export function RestorePreview({ fileName, backup, onConfirm }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const countsQuery = useCountRecordsQuery();
  const dialog = useDisclosure();
  const localCreatedAt = toLocalTimestamp(backup.createdAt);
  const dateTexts = { date: formatDate(localCreatedAt), time: formatTime(localCreatedAt) };

  if (!countsQuery.data) {
    return <QueryFallback queries={[countsQuery]} />;
  }
  return (
    <>
      <FormContent footer={<Button label={t('backup.restore.action')} onPress={dialog.open} />}>
        <RowGroup>
          <ListRow
            icon="document"
            title={t('backup.restore.createdAt', dateTexts)}
            subtitle={fileName}
          />
        </RowGroup>
        <RecordComparison
          currentCounts={countsQuery.data}
          backupCounts={countBackupRecords(backup)}
        />
        <BackupFirstRow />
      </FormContent>
      <Dialog
        {...dialog.props}
        title={t('backup.restore.confirmTitle')}
        message={t('backup.restore.confirmMessage', dateTexts)}
        confirmLabel={t('backup.restore.confirm')}
        isDestructive
        onConfirm={() => onConfirm(backup)}
      />
    </>
  );
}
