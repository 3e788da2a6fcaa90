import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { showErrorToast } from '../components/modals/toasts';
import type { ProgressListener } from '../types/progress';

export interface LongTask {
  /** From 0 to 100 while a task runs, and otherwise null. */
  percent: number | null;
  /**
   * Resolves with the task's result as `data`. Resolves with null when another task is running, or
   * when `task` rejects: that fault is logged, and `errorMessage` is shown as a toast.
   */
  runTask<Result>(
    task: (onProgress: ProgressListener) => Promise<Result>,
    errorMessage: string,
  ): Promise<{ data: Result } | null>;
}

/** Runs one task at a time, outside Redux, and keeps the screen open until the task settles. */
export function useLongTask(): LongTask {
  const { logger } = useAdapters();
  const navigation = useNavigation();
  const [percent, setPercent] = useState<number | null>(null);
  const isRunningRef = useRef(false);

  usePreventRemove(percent !== null, ({ data }) => {
    // The caller may navigate as soon as the task settles, before `percent` is rendered as null.
    if (!isRunningRef.current) {
      navigation.dispatch(data.action);
    }
  });

  const runTask: LongTask['runTask'] = async (task, errorMessage) => {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    setPercent(0);
    try {
      return { data: await task(fraction => setPercent(Math.floor(fraction * 100))) };
    } catch (error) {
      logger.logError(error);
      showErrorToast(errorMessage);
      return null;
    } finally {
      isRunningRef.current = false;
      setPercent(null);
    }
  };

  return { percent, runTask };
}
