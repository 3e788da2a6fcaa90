import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { HOUR_MS, toLocalTimestamp } from '../domain/localTime';

/**
 * Returns the current instant. It is refreshed on resume and at each local multiple of
 * `intervalMs`, such as every minute or every midnight. No timer runs in the background.
 */
export function useCurrentTime(intervalMs: number): number {
  const { clock, lifecycle } = useAdapters();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefresh(): void {
      const remainingMs = intervalMs - (toLocalTimestamp(clock.getCurrentTime()) % intervalMs);
      // A daylight-saving change can shorten the interval by an hour, so a long wait ends that much early.
      timer = setTimeout(
        refreshTime,
        remainingMs > 2 * HOUR_MS ? remainingMs - HOUR_MS : remainingMs,
      );
    }

    function refreshTime(): void {
      setCurrentTime(clock.getCurrentTime());
      scheduleRefresh();
    }

    scheduleRefresh();
    const unsubscribe = lifecycle.subscribe(state => {
      clearTimeout(timer);
      if (state === 'active') {
        refreshTime();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return currentTime;
}
