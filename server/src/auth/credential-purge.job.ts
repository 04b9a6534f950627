import { milliseconds } from 'date-fns/milliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';
import type { AccountTables } from '../database/tables/accounts';
import { runTransaction } from '../database/transaction';
import type { WorkerContext } from '../worker/worker-context';

const BATCH_SIZE = 500;
/** How long after its last code expired a registration still accepts a resend. */
const REGISTRATION_RETENTION_MS = milliseconds({ days: 30 });

/** Deletes by primary key: a delete through the expiry index would lock in the opposite order to requests. */
async function deleteExpiredRows(
  database: Database,
  table: keyof AccountTables,
  keyColumn: string,
  expiryFilter: Expression<SqlBool>,
  signal: AbortSignal | undefined,
): Promise<void> {
  const primaryKey = sql.ref<string>(keyColumn);
  const batchQuery = database
    .selectFrom(table)
    .select(primaryKey.as('key'))
    .where(expiryFilter)
    .limit(BATCH_SIZE);

  let rows = await batchQuery.execute();
  while (rows.length > 0 && !signal?.aborted) {
    const keys = rows.map((row) => row.key);
    await runTransaction(database, (transaction) =>
      transaction.deleteFrom(table).where(primaryKey, 'in', keys).where(expiryFilter).execute(),
    );
    rows = await batchQuery.execute();
  }
}

/** `signal` ends the run after the current batch. */
export async function purgeExpiredCredentials(
  { database, clock }: WorkerContext,
  signal?: AbortSignal,
): Promise<void> {
  const now = clock.now();
  const registrationCutoff = subMilliseconds(now, REGISTRATION_RETENTION_MS);
  await deleteExpiredRows(
    database,
    'registrations',
    'id',
    sql`codeExpiresAt <= ${registrationCutoff}`,
    signal,
  );
  await deleteExpiredRows(database, 'password_resets', 'email', sql`codeExpiresAt <= ${now}`, signal);
  await deleteExpiredRows(database, 'sessions', 'id', sql`expiresAt <= ${now}`, signal);
  // rate-limiter-flexible computes `expire` from the system time, not from the injected clock.
  await deleteExpiredRows(database, 'rate_limits', 'key', sql`expire <= ${Date.now()}`, signal);
}
