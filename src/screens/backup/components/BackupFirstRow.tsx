import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { PALETTE } from '../../../domain/palette';
import { useLastBackupLabel } from '../hooks/useLastBackupLabel';

/** Offers a backup before an action that replaces all data. */
export function BackupFirstRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <RowGroup>
      <ListRow
        icon="archive"
        iconTint={PALETTE.cyan}
        title={t('backup.backUpFirst')}
        subtitle={lastBackupLabel}
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
    </RowGroup>
  );
}
