import type { ProgressListener } from '../types/progress';

/** Returns a function that adds completed items and reports their fraction of `totalCount`. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): (itemCount: number) => void {
  let completedCount = 0;
  return itemCount => {
    completedCount += itemCount;
    onProgress(completedCount / totalCount);
  };
}
