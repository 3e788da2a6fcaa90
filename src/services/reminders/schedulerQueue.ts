import noop from 'lodash-es/noop';
import type { Adapters } from '../../adapters/Adapters';
import type { NotificationScheduler } from '../../adapters/notifications';

const queueTails = new WeakMap<NotificationScheduler, Promise<unknown>>();

/** Runs `task` after every earlier task of the same scheduler. Awaiting a nested call deadlocks. */
export function enqueueSchedulerTask<Result>(
  { notifications }: Adapters,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (queueTails.get(notifications) ?? Promise.resolve()).then(task);
  queueTails.set(notifications, result.catch(noop));
  return result;
}
