import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useLongTask } from '../../../hooks/useLongTask';
import { readBackup } from '../../../services/backup/readBackup';
import { restoreBackup } from '../../../services/backup/restoreBackup';
import { useAppDispatch } from '../../../state/hooks';
import { reloadAllQueries } from '../../../state/reloadAllQueries';
import type { Backup, RestoreRefusal } from '../../../types/backup';
import type { ProgressListener } from '../../../types/progress';

type RestoreStep =
  | { name: 'start' }
  | { name: 'refused'; refusal: RestoreRefusal }
  | { name: 'preview'; fileName: string; backup: Backup }
  | { name: 'done' };

interface Restore {
  step: RestoreStep;
  /** The progress of reading a file, or in the preview step of restoring it. Null while idle. */
  percent: number | null;
  pickBackup(): void;
  confirmRestore(backup: Backup): void;
}

/** The steps of a restore. The parsed file can be tens of megabytes, so it stays out of Redux. */
export function useRestore(): Restore {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const { percent, runTask } = useLongTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });

  async function previewFile(onProgress: ProgressListener): Promise<void> {
    const file = await adapters.files.pickFile();
    if (file) {
      const parsed = await readBackup(adapters.database, file, onProgress);
      setStep(
        'refusal' in parsed
          ? { name: 'refused', ...parsed }
          : { name: 'preview', fileName: file.name, ...parsed },
      );
    }
  }

  async function replaceData(backup: Backup, onProgress: ProgressListener): Promise<void> {
    const refusal = await restoreBackup(adapters, backup, onProgress);
    await reloadAllQueries(dispatch);
    setStep(refusal ? { name: 'refused', refusal } : { name: 'done' });
  }

  return {
    step,
    percent,
    pickBackup: () => runTask(previewFile, t('backup.restore.readError')),
    confirmRestore: backup =>
      runTask(onProgress => replaceData(backup, onProgress), t('backup.restore.error')),
  };
}
