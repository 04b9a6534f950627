import pRetry from 'p-retry';

import type { Database } from './connection';
import { isDeadlockError } from './errors';

const MAX_DEADLOCK_RETRY_COUNT = 5;

/** Runs `operation` again when MySQL rolls it back for a deadlock, so it must have no other side effects. */
export function runTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return pRetry(() => database.transaction().execute(operation), {
    retries: MAX_DEADLOCK_RETRY_COUNT,
    minTimeout: 10,
    randomize: true,
    shouldRetry: ({ error }) => isDeadlockError(error),
  });
}

/** Runs the statements of `read` on one snapshot. Inside a transaction, the caller's row locks do that job. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  if (database.isTransaction) return read(database);
  return database.transaction().setIsolationLevel('repeatable read').execute(read);
}
