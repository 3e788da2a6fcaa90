/**
 * Lets rendering and touches run between two batches of synchronous work.
 *
 * Never await this inside an SQL transaction. Android suspends timers in the background, so the
 * transaction would hold the connection until the app resumes. Each awaited statement yields anyway.
 */
export function yieldToEventLoop(): Promise<void> {
  // `setImmediate` is a microtask in React Native, and would not yield.
  return new Promise(resolve => setTimeout(resolve, 0));
}
