import pLimit from 'p-limit';

import { ApiError } from '../http/api-error';

const RETRY_AFTER_SECONDS = 5;

interface UploadQueueOptions {
  concurrency: number;
  maxQueuedBytes: number;
}

/** `task` holds `byteCount` bytes until it settles. It runs its CPU-bound part through `limitConcurrency`. */
type UploadQueue = <Result>(
  byteCount: number,
  task: (limitConcurrency: ReturnType<typeof pLimit>) => Promise<Result>,
) => Promise<Result>;

/** Bounds the memory of waiting and running uploads. Rejects with `SERVICE_UNAVAILABLE` when it is full. */
export function createUploadQueue({ concurrency, maxQueuedBytes }: UploadQueueOptions): UploadQueue {
  const limitConcurrency = pLimit(concurrency);
  let queuedBytes = 0;

  return async (byteCount, task) => {
    if (queuedBytes + byteCount > maxQueuedBytes) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `The upload queue is at its limit of ${maxQueuedBytes} bytes.`,
        {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        },
      );
    }

    queuedBytes += byteCount;
    try {
      return await task(limitConcurrency);
    } finally {
      queuedBytes -= byteCount;
    }
  };
}
