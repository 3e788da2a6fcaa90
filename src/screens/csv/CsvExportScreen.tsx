import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormContent } from '../../components/layout/FormContent';
import { ProgressState } from '../../components/layout/ProgressState';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { PALETTE } from '../../domain/palette';
import { useLongTask } from '../../hooks/useLongTask';
import { createCsvFile } from '../../services/csv/createCsvFile';
import { useGetFilterTotalsQuery } from '../../state/api/historyApi';
import { CSV_SEPARATORS, type CsvSeparator } from '../../types/csv';
import type { ScreenProps } from '../../types/navigation';
import { ExportEmptyState, ExportScope } from './components/ExportScope';
import { RadioRows } from './components/RadioRows';

const SEPARATOR_ICONS = {
  comma: { icon: 'globe', iconTint: PALETTE.blue },
  semicolon: { icon: 'grid', iconTint: PALETTE.green },
} as const;

export function CsvExportScreen({ route }: ScreenProps<'CsvExport'>): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const filter = route.params?.filter ?? {};
  const totalsQuery = useGetFilterTotalsQuery(filter);
  const { percent, runTask } = useLongTask();
  const [separator, setSeparator] = useState<CsvSeparator>('comma');

  function startExport(transactionCount: number): void {
    runTask(async onProgress => {
      const file = await createCsvFile(adapters, { filter, separator }, rowCount =>
        onProgress(rowCount / transactionCount),
      );
      await adapters.files.shareFile(file);
    }, t('csv.export.error'));
  }

  function renderBody(): ReactElement {
    const transactionCount = totalsQuery.currentData?.transactionCount;
    if (percent !== null) {
      return (
        <ProgressState
          icon="share"
          title={t('csv.export.progress')}
          message={t('common.keepOpen')}
          percent={percent}
        />
      );
    }
    if (transactionCount === undefined) {
      return <QueryFallback queries={[totalsQuery]} />;
    }
    if (transactionCount === 0) {
      return <ExportEmptyState filter={filter} />;
    }
    return (
      <FormContent
        footer={
          <Button
            icon="share-outline"
            label={t('csv.export.action')}
            onPress={() => startExport(transactionCount)}
          />
        }
      >
        <ExportScope filter={filter} transactionCount={transactionCount} />
        <SectionTitle title={t('csv.export.separator')} />
        <RadioRows<CsvSeparator>
          options={CSV_SEPARATORS.map(value => ({
            ...SEPARATOR_ICONS[value],
            value,
            title: t(`csv.export.separators.${value}.title`),
            subtitle: t(`csv.export.separators.${value}.hint`),
          }))}
          selectedValue={separator}
          onSelect={setSeparator}
        />
        <Banner
          tone="positive"
          icon="information-circle"
          title={t('csv.export.privacyTitle')}
          message={t('csv.export.privacyMessage')}
        />
      </FormContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('csv.export.title')} />
      {renderBody()}
    </Screen>
  );
}
