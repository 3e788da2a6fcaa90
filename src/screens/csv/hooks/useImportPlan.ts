import { useEffect, useState } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { planImport, type ImportRequest } from '../../../services/csv/planImport';
import type { ImportPlan } from '../../../types/csv';

interface ImportPlanQuery {
  /** While `isPlanning`, the plan of the previous request, so that the layout does not jump. */
  plan: ImportPlan | null;
  isPlanning: boolean;
  percent: number;
  isError: boolean;
}

/** Plans `request` whenever it changes. The plan is too large for Redux, so it is component state. */
export function useImportPlan(request: ImportRequest | null): ImportPlanQuery {
  const { database, logger } = useAdapters();
  const [result, setResult] = useState<{ request: ImportRequest; plan: ImportPlan | null }>();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    if (request === null) {
      return;
    }
    let isCancelled = false;

    function handleProgress(fraction: number): void {
      if (isCancelled) {
        throw new Error('Import planning was cancelled');
      }
      setPercent(Math.floor(fraction * 100));
    }

    setPercent(0);
    planImport(database, request, handleProgress).then(
      plan => {
        if (!isCancelled) {
          setResult({ request, plan });
        }
      },
      error => {
        if (!isCancelled) {
          logger.logError(error);
          setResult({ request, plan: null });
        }
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [database, logger, request]);

  const isSettled = result?.request === request;
  const plan = request === null ? null : (result?.plan ?? null);
  return {
    plan,
    percent,
    isPlanning: request !== null && !isSettled,
    isError: isSettled && plan === null,
  };
}
