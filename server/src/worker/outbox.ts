import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { runTransaction } from '../database/transaction';

import type { WorkerContext } from './worker-context';

/** Longer than the senders' timeouts. The rows of a killed worker are due again after it. */
const LEASE_SECONDS = 30;
/** The retry delay doubles from 2 to 256 seconds. */
const MAX_BACKOFF_EXPONENT = 8;
const MAX_RETRY_AGE_HOURS = 24;

export interface Outbox {
  table: 'email_outbox' | 'push_outbox';
  batchSize: number;
  /** Resolves to the ids of the rows to retry. A rejection retries all rows. */
  deliverRows: (context: WorkerContext, rowIds: number[]) => Promise<number[]>;
}

interface ClaimedRow {
  id: number;
  createdAt: Date;
}

function getIds(rows: ClaimedRow[]): number[] {
  return rows.map((row) => row.id);
}

/** Takes a lease and commits, so that no lock or connection is held while a sender waits. */
function claimDueRows(
  { database, clock }: WorkerContext,
  { table, batchSize }: Outbox,
): Promise<ClaimedRow[]> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const rows = await transaction
      .selectFrom(table)
      .select(['id', 'createdAt'])
      .where('nextAttemptAt', '<=', now)
      .orderBy('nextAttemptAt')
      .orderBy('id')
      .limit(batchSize)
      .forUpdate()
      .skipLocked()
      .execute();
    if (rows.length === 0) return rows;

    await transaction
      .updateTable(table)
      .set({ attemptCount: sql`attemptCount + 1`, nextAttemptAt: addSeconds(now, LEASE_SECONDS) })
      .where('id', 'in', getIds(rows))
      .execute();
    return rows;
  });
}

/** Schedules a retry of the rows in `failedIds`, unless they are too old, and deletes the other `rows`. */
async function recordResults(
  { database, clock, logger }: WorkerContext,
  { table }: Outbox,
  rows: ClaimedRow[],
  failedIds: number[],
): Promise<void> {
  const now = clock.now();
  const minCreatedAt = subHours(now, MAX_RETRY_AGE_HOURS);
  const retryIds = getIds(rows.filter((row) => failedIds.includes(row.id) && row.createdAt > minCreatedAt));
  const finishedIds = getIds(rows).filter((id) => !retryIds.includes(id));
  const retryAt = sql<Date>`${now} + INTERVAL POW(2, LEAST(attemptCount, ${MAX_BACKOFF_EXPONENT})) SECOND`;

  await runTransaction(database, async (transaction) => {
    if (finishedIds.length > 0) await transaction.deleteFrom(table).where('id', 'in', finishedIds).execute();
    if (retryIds.length > 0) {
      await transaction
        .updateTable(table)
        .set({ nextAttemptAt: retryAt })
        .where('id', 'in', retryIds)
        .execute();
    }
  });

  const discardedIds = failedIds.filter((id) => !retryIds.includes(id));
  if (discardedIds.length > 0) {
    logger.error(
      { table, discardedIds },
      `Discarded rows that still fail after ${MAX_RETRY_AGE_HOURS} hours.`,
    );
  }
}

/** Delivers each due row of `outbox` at least once. `signal` ends the run after the current batch. */
export async function drainOutbox(
  context: WorkerContext,
  outbox: Outbox,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const rows = await claimDueRows(context, outbox);
    if (rows.length === 0) return;

    let failedIds: number[];
    try {
      failedIds = await outbox.deliverRows(context, getIds(rows));
    } catch (error) {
      context.logger.warn({ err: error, table: outbox.table }, `A batch of ${rows.length} rows failed.`);
      await recordResults(context, outbox, rows, getIds(rows));
      return;
    }
    await recordResults(context, outbox, rows, failedIds);
  }
}
