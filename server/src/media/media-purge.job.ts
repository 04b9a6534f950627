import { millisecondsInDay } from 'date-fns/constants';

import { runTransaction } from '../database/transaction';
import type { WorkerContext } from '../worker/worker-context';

import { claimMediaForPurge, deleteMedia } from './media.repository';

const RETENTION_DAYS = 30;
const BATCH_SIZE = 20;

/** Keeps the row of a file that cannot be deleted, so the next run tries it again. */
async function purgeBatch({ database, mediaStorage }: WorkerContext, mediaKeys: string[]): Promise<void> {
  const results = await Promise.allSettled(mediaKeys.map((mediaKey) => mediaStorage.deleteFile(mediaKey)));
  const deletedKeys = mediaKeys.filter((_mediaKey, index) => results[index]?.status === 'fulfilled');
  await runTransaction(database, (transaction) => deleteMedia(transaction, deletedKeys));

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Deletes the files that nothing has referenced for `RETENTION_DAYS`. It first commits that a row cannot be
 * attached, then deletes the file, and last the row. Each step is idempotent, so a second worker or a run
 * after a crash may repeat it. `signal` ends the run after the current batch.
 */
export async function purgeUnreferencedMedia(context: WorkerContext, signal?: AbortSignal): Promise<void> {
  const cutoffTime = new Date(context.clock.now().getTime() - RETENTION_DAYS * millisecondsInDay);
  let mediaKeys: string[];
  do {
    mediaKeys = await runTransaction(context.database, (transaction) =>
      claimMediaForPurge(transaction, cutoffTime, BATCH_SIZE),
    );
    await purgeBatch(context, mediaKeys);
  } while (mediaKeys.length === BATCH_SIZE && !signal?.aborted);
}
