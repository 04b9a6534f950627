import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError } from '../http/api-error';

/** Counts running and waiting tasks. */
export const MAX_TASKS_PER_CALLER = 100;
const RETRY_AFTER_SECONDS = 5;

/** `callerId` is a user id or a property id. */
type CallerQueue = <Result>(callerId: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs `concurrency` tasks of each caller at once. Rejects with `RATE_LIMITED` when too many are waiting. */
export function createCallerQueue(concurrency: number): CallerQueue {
  const queuesByCaller = new Map<string, { limitConcurrency: LimitFunction; taskCount: number }>();

  return async (callerId, task) => {
    const queue = queuesByCaller.get(callerId) ?? { limitConcurrency: pLimit(concurrency), taskCount: 0 };
    if (queue.taskCount >= MAX_TASKS_PER_CALLER) {
      throw new ApiError('RATE_LIMITED', `A caller may have ${MAX_TASKS_PER_CALLER} unfinished transfers.`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }

    queuesByCaller.set(callerId, queue);
    queue.taskCount += 1;
    try {
      return await queue.limitConcurrency(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByCaller.delete(callerId);
    }
  };
}
