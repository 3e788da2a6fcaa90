import { useSyncExternalStore } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';

/** True while the app's lifecycle state is "active". */
export function useIsForeground(): boolean {
  const { lifecycle } = useAdapters();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState) === 'active';
}
