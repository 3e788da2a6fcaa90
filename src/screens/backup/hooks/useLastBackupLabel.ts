import { useTranslation } from 'react-i18next';
import { DAY_MS, getDayRange, toLocalTimestamp } from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSettings } from '../../../state/hooks';

/** Returns "Last backup 3 days ago", in calendar days, or "No backup yet". */
export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { lastBackupAt } = useSettings();
  if (lastBackupAt === null) {
    return t('backup.lastBackup.never');
  }
  const dayCount = (today - getDayRange(toLocalTimestamp(lastBackupAt)).start) / DAY_MS;
  return dayCount > 0
    ? t('backup.lastBackup.daysAgo', { count: dayCount })
    : t('backup.lastBackup.today');
}
