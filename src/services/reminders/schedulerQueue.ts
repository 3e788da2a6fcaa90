import type { Adapters } from '../../adapters/Adapters';
import type { NotificationScheduler } from '../../adapters/notifications';
import { createTaskQueue, type TaskQueue } from '../../utils/createTaskQueue';

const queues = new WeakMap<NotificationScheduler, TaskQueue>();

/** Runs `task` after every earlier task of the same scheduler. Awaiting a nested call deadlocks. */
export function enqueueSchedulerTask<Result>(
  { notifications }: Adapters,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueueTask = queues.get(notifications) ?? createTaskQueue();
  queues.set(notifications, enqueueTask);
  return enqueueTask(task);
}
