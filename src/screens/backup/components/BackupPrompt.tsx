import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Banner } from '../../../components/ui/Banner';
import { isBackupDue } from '../../../domain/backup/backupPrompt';
import { DAY_MS } from '../../../domain/localTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFindFirstRecordTimeQuery } from '../../../state/api/backupApi';
import { useAppDispatch, useAppSelector, useSettings } from '../../../state/hooks';
import { updateDisplay } from '../../../state/slices/displaySlice';
import { useLastBackupLabel } from '../hooks/useLastBackupLabel';

export function BackupPrompt({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useCurrentTime(DAY_MS);
  const { lastBackupAt } = useSettings();
  const lastBackup = useLastBackupLabel();
  const dismissedAt = useAppSelector(state => state.display.backupPromptDismissedAt);
  const { data: firstRecordAt = null } = useFindFirstRecordTimeQuery();

  if (!isBackupDue({ firstRecordAt, lastBackupAt, dismissedAt }, now)) {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        icon="archive"
        title={t('backup.prompt.title')}
        message={t('backup.prompt.message', { lastBackup })}
        action={{ label: t('backup.prompt.action'), onPress: () => navigation.navigate('Backup') }}
        onDismiss={() =>
          dispatch(updateDisplay({ backupPromptDismissedAt: clock.getCurrentTime() }))
        }
      />
    </View>
  );
}
