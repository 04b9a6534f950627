export class DatabaseTimeoutError extends Error {
  readonly code = 'DATABASE_TIMEOUT';
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function isDeadlockError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_LOCK_DEADLOCK';
}

/** Returns whether `error` is a violation of the unique index named `indexName`. */
export function isDuplicateKeyError(error: unknown, indexName: string): boolean {
  return (
    error instanceof Error &&
    getErrorCode(error) === 'ER_DUP_ENTRY' &&
    error.message.endsWith(`.${indexName}'`)
  );
}

const UNAVAILABLE_ERROR_CODES = new Set<unknown>([
  'DATABASE_TIMEOUT',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_SERVER_SHUTDOWN',
]);

/** mysql2 sets `fatal` on every error that ends or prevents a connection. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  const isConnectionError = error instanceof Error && 'fatal' in error && error.fatal === true;
  return isConnectionError || UNAVAILABLE_ERROR_CODES.has(getErrorCode(error));
}
