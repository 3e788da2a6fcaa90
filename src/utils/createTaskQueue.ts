export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task once the earlier ones settle. Awaiting a nested call deadlocks. */
export function createTaskQueue(): TaskQueue {
  let queueTail: Promise<unknown> = Promise.resolve();

  return function enqueueTask(task) {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  };
}
