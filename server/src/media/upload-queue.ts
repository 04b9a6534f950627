import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError } from '../http/api-error';
import { createCallerQueue } from '../rate-limits/caller-queue';

const RETRY_AFTER_SECONDS = 5;

interface UploadQueueOptions {
  maxQueuedBytes: number;
  /** A caller's further uploads wait unread and reserve no bytes, so one caller cannot fill the queue. */
  concurrencyPerCaller: number;
  processingConcurrency: number;
}

/** `task` holds `byteCount` bytes until it settles. It runs its CPU-bound part through `limitProcessing`. */
type UploadQueue = <Result>(
  callerId: string,
  byteCount: number,
  task: (limitProcessing: LimitFunction) => Promise<Result>,
) => Promise<Result>;

/** Bounds the memory of uploads. Rejects with `SERVICE_UNAVAILABLE` when it is full. */
export function createUploadQueue({
  maxQueuedBytes,
  concurrencyPerCaller,
  processingConcurrency,
}: UploadQueueOptions): UploadQueue {
  const enqueueForCaller = createCallerQueue(concurrencyPerCaller);
  const limitProcessing = pLimit(processingConcurrency);
  let queuedBytes = 0;

  return (callerId, byteCount, task) =>
    enqueueForCaller(callerId, async () => {
      if (queuedBytes + byteCount > maxQueuedBytes) {
        throw new ApiError('SERVICE_UNAVAILABLE', `The upload queue of ${maxQueuedBytes} bytes is full.`, {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }

      queuedBytes += byteCount;
      try {
        return await task(limitProcessing);
      } finally {
        queuedBytes -= byteCount;
      }
    });
}
