import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ProgressState } from '../../components/layout/ProgressState';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useLongTask } from '../../hooks/useLongTask';
import { readCsvFile } from '../../services/csv/readCsvFile';
import { useListWalletsQuery } from '../../state/api/walletsApi';
import type { CsvRefusal, CsvTable } from '../../types/csv';
import type { ProgressListener } from '../../types/progress';
import { createId } from '../../utils/createId';
import { FilePanel } from './components/FilePanel';
import { ImportReview } from './components/ImportReview';
import { ImportDone, ImportIntro, ImportRefusal } from './components/ImportSteps';

type ImportStep =
  | { name: 'intro' }
  | { name: 'refusal'; refusal: CsvRefusal }
  | { name: 'review'; id: string; fileName: string; table: CsvTable }
  | { name: 'done'; transactionCount: number };

export function CsvImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const walletsQuery = useListWalletsQuery();
  const readTask = useLongTask();
  const importTask = useLongTask();
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });

  async function pickAndReadFile(onProgress: ProgressListener): Promise<void> {
    const file = await files.pickFile();
    if (file !== null) {
      setStep({ name: 'intro' });
      const result = await readCsvFile(file, onProgress);
      setStep(
        'refusalCause' in result
          ? { name: 'refusal', refusal: result }
          : { name: 'review', id: createId(), fileName: file.name, table: result },
      );
    }
  }

  function handleChooseFile(): void {
    readTask.runTask(pickAndReadFile, t('csv.import.readError'));
  }

  function renderBody(): ReactElement {
    // The review stays mounted while the picker is open, so that cancelling keeps its answers.
    if (readTask.percent !== null && step.name !== 'review') {
      return (
        <ProgressState
          icon="document-text"
          title={t('csv.import.reading')}
          message={t('csv.import.readingMessage')}
          percent={readTask.percent}
        />
      );
    }
    switch (step.name) {
      case 'intro':
        return <ImportIntro onChooseFile={handleChooseFile} />;
      case 'refusal':
        return <ImportRefusal refusal={step.refusal} onChooseFile={handleChooseFile} />;
      case 'done':
        return <ImportDone transactionCount={step.transactionCount} />;
      case 'review':
        return walletsQuery.data ? (
          <ImportReview
            key={step.id}
            table={step.table}
            wallets={walletsQuery.data.filter(wallet => !wallet.archived)}
            importTask={importTask}
            onImported={transactionCount => setStep({ name: 'done', transactionCount })}
          />
        ) : (
          <QueryFallback queries={[walletsQuery]} />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('csv.import.title')}>
        {step.name === 'review' && importTask.percent === null && (
          <FilePanel
            fileName={step.fileName}
            rowCount={step.table.records.length}
            onChooseFile={handleChooseFile}
          />
        )}
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
