import { useEffect, useReducer } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { DAY_MS } from '../domain/localTime';
import { startForegroundTimer } from './startForegroundTimer';

/** Returns whether `instant` is in the future, and renders again when it passes. */
export function useIsInFuture(instant: number): boolean {
  const { clock, lifecycle } = useAdapters();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isInFuture = instant > clock.getCurrentTime();

  useEffect(() => {
    function getDelayMs(): number | null {
      const remainingMs = instant - clock.getCurrentTime();
      // A delay beyond 32 bits, which is 25 days, overflows.
      return remainingMs > 0 ? Math.min(remainingMs, DAY_MS) : null;
    }

    return isInFuture ? startForegroundTimer(lifecycle, getDelayMs, requestRender) : undefined;
  }, [clock, lifecycle, instant, isInFuture]);

  return isInFuture;
}
