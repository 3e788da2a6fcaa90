import { v7 } from 'uuid';

/** Version 7 ids are ordered by time, so an insert appends to the primary key's index. */
export function createId(): string {
  return v7();
}
