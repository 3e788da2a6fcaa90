import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';

/**
 * Calls `listener`, which must be stable, when the screen loses focus or the app leaves the
 * foreground. In the background Android suspends timers, and either platform may end the process.
 */
export function useLeaveListener(listener: () => unknown): void {
  const { lifecycle } = useAdapters();

  useEffect(
    () => lifecycle.subscribe(state => state !== 'active' && listener()),
    [lifecycle, listener],
  );

  useFocusEffect(useCallback(() => () => listener(), [listener]));
}
