import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { FormContent } from '../../../components/layout/FormContent';
import { ProgressState } from '../../../components/layout/ProgressState';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { Button } from '../../../components/ui/Button';
import { hasRequiredColumns } from '../../../domain/csv/columns';
import { detectConventions, hasUndecidedConvention } from '../../../domain/csv/conventions';
import { detectMapping } from '../../../domain/csv/detectMapping';
import { toCurrencyCode } from '../../../domain/money';
import type { LongTask } from '../../../hooks/useLongTask';
import { applyImportPlan } from '../../../services/csv/applyImportPlan';
import { baseApi } from '../../../state/api/baseApi';
import { useAppDispatch, useSettings } from '../../../state/hooks';
import type { CsvTable, ImportOptions, ImportPlan } from '../../../types/csv';
import type { Wallet } from '../../../types/wallet';
import { useCountValues } from '../hooks/useCountValues';
import { useImportPlan } from '../hooks/useImportPlan';
import { ColumnRows } from './ColumnRows';
import { ImportOptionRows } from './ImportOptionRows';
import { ImportQuestion } from './ImportQuestion';
import { PlanDetails } from './PlanDetails';
import { PlanSummary } from './PlanSummary';

interface ImportReviewProps {
  table: CsvTable;
  /** The active wallets. There is always at least one. */
  wallets: Wallet[];
  importTask: LongTask;
  onImported(transactionCount: number): void;
}

export function ImportReview({
  table,
  wallets,
  importTask,
  onImported,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const { currencySymbol } = useSettings();
  const getCountValues = useCountValues();
  const [options, setOptions] = useState<ImportOptions>(() => ({
    mapping: detectMapping(table),
    defaultWalletName: wallets[0]?.name ?? '',
    currencyCode: toCurrencyCode(currencySymbol),
    isDateFilledDown: false,
  }));
  const request = useMemo(
    () => ({ table, options, conventions: detectConventions(table, options) }),
    [table, options],
  );
  const hasQuestion =
    !hasRequiredColumns(options.mapping) || hasUndecidedConvention(request.conventions);
  const { plan, isPlanning, percent, isError } = useImportPlan(hasQuestion ? null : request);
  const importableCount = plan?.exceededLimit === null ? plan.transactions.length : 0;

  function changeOptions(changes: Partial<ImportOptions>): void {
    setOptions(currentOptions => ({ ...currentOptions, ...changes }));
  }

  function startImport(confirmedPlan: ImportPlan): void {
    importTask.runTask(async onProgress => {
      await applyImportPlan(adapters, confirmedPlan, onProgress);
      dispatch(baseApi.util.invalidateTags(['Transaction', 'Wallet', 'Category']));
      onImported(confirmedPlan.transactions.length);
    }, t('csv.import.error'));
  }

  function getActionLabel(): string {
    if (isPlanning) {
      return t('csv.import.checking', { percent });
    }
    return importableCount === 0
      ? t('csv.import.action')
      : t('csv.import.countAction', getCountValues(importableCount));
  }

  if (importTask.percent !== null) {
    return (
      <ProgressState
        icon="download"
        title={t('csv.import.progress')}
        message={t('common.keepOpen')}
        percent={importTask.percent}
      />
    );
  }
  return (
    <FormContent
      footer={
        <Button
          label={getActionLabel()}
          isLoading={isPlanning}
          isDisabled={importableCount === 0}
          onPress={() => plan && startImport(plan)}
        />
      }
    >
      {hasQuestion && <ImportQuestion request={request} onChange={changeOptions} />}
      {!hasQuestion && plan === null && (
        <QueryFallback queries={[{ isError, refetch: () => changeOptions({}) }]} />
      )}
      {plan && <PlanSummary plan={plan} />}
      {plan?.exceededLimit === null && <PlanDetails plan={plan} />}
      <ImportOptionRows request={request} plan={plan} wallets={wallets} onChange={changeOptions} />
      <ColumnRows
        table={table}
        mapping={options.mapping}
        onChange={mapping => changeOptions({ mapping })}
      />
    </FormContent>
  );
}
