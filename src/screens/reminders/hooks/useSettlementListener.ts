import { useEffect, useEffectEvent, useRef } from 'react';
import { useCountSettlementsQuery } from '../../../state/api/billsApi';

/** Calls `listener` after a bill is paid or skipped, and after either is undone, on any screen. */
export function useSettlementListener(listener: () => void): void {
  const { data: settlementCount } = useCountSettlementsQuery();
  const previousCountRef = useRef(settlementCount);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    if (previousCountRef.current !== undefined) {
      notifyListener();
    }
    previousCountRef.current = settlementCount;
  }, [settlementCount]);
}
