import { v7 } from 'uuid';

/** Returns a time-ordered UUID, which keeps inserts at the end of the primary index. */
export function createId(): string {
  return v7();
}
