import { startTransition, useEffect, useState } from 'react';

const BATCH_ROW_COUNT = 20;

/**
 * Returns how many rows to render: one batch at first, then one more after each commit. Input
 * interrupts a batch and discards only its work. After the last batch there is no limit.
 */
export function useRowLimit(rowCount: number): number {
  const [rowLimit, setRowLimit] = useState(BATCH_ROW_COUNT);

  useEffect(() => {
    startTransition(() => setRowLimit(rowLimit < rowCount ? rowLimit + BATCH_ROW_COUNT : Infinity));
  }, [rowLimit, rowCount]);

  return rowLimit;
}
