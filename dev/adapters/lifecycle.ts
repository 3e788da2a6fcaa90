import type { Lifecycle, LifecycleState } from '../../src/adapters/system';
import type { SimulatedDevice } from '../device';

export function createPreviewLifecycle({ foregroundEvents }: SimulatedDevice): Lifecycle {
  let state: LifecycleState = 'active';
  foregroundEvents.subscribe(isForeground => {
    state = isForeground ? 'active' : 'background';
  });
  document.addEventListener('visibilitychange', () => foregroundEvents.emit(!document.hidden));
  return {
    getState: () => state,
    subscribe: listener => foregroundEvents.subscribe(() => listener(state)),
  };
}
