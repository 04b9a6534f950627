import type { Generated } from 'kysely';

/** The columns that `drainOutbox` needs of a table. */
export interface OutboxColumns {
  id: Generated<number>;
  attemptCount: Generated<number>;
  /** While a worker delivers the row, the end of its lease. */
  nextAttemptAt: Date;
  createdAt: Date;
}
