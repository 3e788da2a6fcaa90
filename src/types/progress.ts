/** Receives the completed fraction of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
