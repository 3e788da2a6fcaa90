import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { HOUR_MS, toLocalTimestamp } from '../domain/localTime';
import { startForegroundTimer } from './startForegroundTimer';

/**
 * Returns the current instant. It is refreshed on resume and at each local multiple of
 * `intervalMs`, such as every minute or every midnight. No timer runs in the background or while
 * `isPaused`.
 */
export function useCurrentTime(intervalMs: number, isPaused = false): number {
  const { clock, lifecycle } = useAdapters();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
  const [wasPaused, setWasPaused] = useState(isPaused);

  if (isPaused !== wasPaused) {
    setWasPaused(isPaused);
    setCurrentTime(clock.getCurrentTime());
  }

  useEffect(() => {
    function getDelayMs(): number {
      const remainingMs = intervalMs - (toLocalTimestamp(clock.getCurrentTime()) % intervalMs);
      // A daylight-saving change can shorten the interval by an hour, so a long wait ends that much early.
      return remainingMs > 2 * HOUR_MS ? remainingMs - HOUR_MS : remainingMs;
    }

    return isPaused
      ? undefined
      : startForegroundTimer(lifecycle, getDelayMs, () => setCurrentTime(clock.getCurrentTime()));
  }, [clock, lifecycle, intervalMs, isPaused]);

  return currentTime;
}
