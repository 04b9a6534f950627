import { setTimeout } from 'node:timers/promises';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { purgeExpiredCredentials } from '../auth/credential-purge.job';
import { deliverEmails } from '../emails/email-outbox';
import { purgeUnreferencedMedia } from '../media/media-purge.job';
import { deliverPushes } from '../notifications/push-outbox';
import { createDueReminders } from '../reminders/reminder.job';
import { deleteDueAccounts } from '../users/account-deletion.job';

import type { WorkerContext } from './worker-context';

const POLL_INTERVAL_MS = 1000;

/** Every instance runs every job, so a job must be safe to run concurrently with itself. */
type Job = (context: WorkerContext, signal: AbortSignal) => Promise<void>;

/** Limits `job` to the first call in each interval of the clock, so a minutely job starts at 09:00:00. */
function throttleJob(job: Job, intervalMs: number): Job {
  let lastIntervalIndex: number | undefined;
  return async (context, signal) => {
    const intervalIndex = Math.floor(context.clock.now().getTime() / intervalMs);
    if (intervalIndex === lastIntervalIndex) return;
    lastIntervalIndex = intervalIndex;
    await job(context, signal);
  };
}

async function runJobLoop(
  context: WorkerContext,
  jobName: string,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await job(context, signal);
    } catch (error) {
      context.logger.error({ err: error }, `Job ${jobName} failed.`);
    }
    // The timer rejects only when `signal` aborts, which ends the loop.
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job in its own loop. Returns a function that stops the loops and waits for the running jobs. */
export function startWorker(context: WorkerContext): () => Promise<void> {
  const jobs: Record<string, Job> = {
    deliverEmails,
    deliverPushes,
    createDueReminders: throttleJob(createDueReminders, millisecondsInMinute),
    deleteDueAccounts: throttleJob(deleteDueAccounts, millisecondsInHour),
    purgeExpiredCredentials: throttleJob(purgeExpiredCredentials, millisecondsInHour),
    purgeUnreferencedMedia: throttleJob(purgeUnreferencedMedia, millisecondsInHour),
  };
  const controller = new AbortController();
  const loops = Object.entries(jobs).map(([name, job]) => runJobLoop(context, name, job, controller.signal));

  return async function stopWorker() {
    controller.abort();
    await Promise.all(loops);
  };
}
