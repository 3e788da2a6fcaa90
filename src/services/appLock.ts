import type { Adapters } from '../adapters/Adapters';
import type { AuthenticationPrompt, AuthenticationResult } from '../adapters/authenticator';
import type { LifecycleState, Unsubscribe } from '../adapters/system';
import { createEmitter } from '../utils/createEmitter';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** "covered" hides the content in the background, so that none shows before a resume is evaluated. */
type LockStatus = 'unlocked' | 'covered' | 'locked';

interface AppLock {
  getStatus(): LockStatus;
  subscribe(listener: () => void): Unsubscribe;
  handleLifecycleChange(state: LifecycleState): void;
  /** Prompts, or joins the open prompt. Unlocks on success and on a phone that has no screen lock. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}

/** Tracks whether the user must authenticate. It starts locked; the caller applies the lock setting. */
export function createAppLock({ authenticator, clock, lifecycle }: Adapters): AppLock {
  const changeEvents = createEmitter<void>();
  let isLocked = true;
  let backgroundedAt: number | null = null;
  let openPrompt: Promise<AuthenticationResult> | null = null;

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'background') {
      backgroundedAt ??= clock.getCurrentTime();
    } else if (state === 'active' && backgroundedAt !== null && openPrompt === null) {
      const elapsedMs = clock.getCurrentTime() - backgroundedAt;
      isLocked ||= elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
      backgroundedAt = null;
    }
    changeEvents.emit();
  }

  async function runPrompt(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    const result = await authenticator.authenticate(prompt);
    if (result === 'success' || result === 'noScreenLock') {
      isLocked = false;
      // Android's credential screen puts the app in the background; that time does not count.
      backgroundedAt = null;
    }
    openPrompt = null;
    handleLifecycleChange(lifecycle.getState());
    return result;
  }

  function getStatus(): LockStatus {
    if (isLocked) {
      return 'locked';
    }
    return backgroundedAt === null ? 'unlocked' : 'covered';
  }

  return {
    getStatus,
    subscribe: changeEvents.subscribe,
    handleLifecycleChange,
    authenticate: prompt => (openPrompt ??= runPrompt(prompt)),
  };
}
