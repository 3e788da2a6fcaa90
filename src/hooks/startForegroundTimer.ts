import type { Lifecycle } from '../adapters/system';

/**
 * Calls `onTick` after each delay that `getDelayMs` returns, until that is null, and on every
 * resume. No timer runs in the background. Returns the function that stops it.
 */
export function startForegroundTimer(
  lifecycle: Lifecycle,
  getDelayMs: () => number | null,
  onTick: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const delayMs = getDelayMs();
    timer = delayMs === null ? undefined : setTimeout(handleTick, delayMs);
  }

  function handleTick(): void {
    onTick();
    scheduleTick();
  }

  scheduleTick();
  const unsubscribe = lifecycle.subscribe(state => {
    clearTimeout(timer);
    if (state === 'active') {
      handleTick();
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
