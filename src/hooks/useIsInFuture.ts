import { useCallback, useSyncExternalStore } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { DAY_MS } from '../domain/localTime';

/** Returns whether `instant` is in the future, and renders again when it passes. No timer runs in the background. */
export function useIsInFuture(instant: number): boolean {
  const { clock, lifecycle } = useAdapters();

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (instant <= clock.getCurrentTime()) {
        return () => {};
      }
      let timer: ReturnType<typeof setTimeout> | undefined;

      function checkTime(): void {
        const remainingMs = instant - clock.getCurrentTime();
        if (remainingMs > 0) {
          // A delay beyond 32 bits, which is 25 days, overflows.
          timer = setTimeout(checkTime, Math.min(remainingMs, DAY_MS));
        }
        onChange();
      }

      checkTime();
      const unsubscribe = lifecycle.subscribe(state => {
        clearTimeout(timer);
        if (state === 'active') {
          checkTime();
        }
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle, instant],
  );

  return useSyncExternalStore(subscribe, () => instant > clock.getCurrentTime());
}
