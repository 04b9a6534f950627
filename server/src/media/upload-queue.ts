import pLimit from 'p-limit';

import { ApiError } from '../http/api-error';

const RETRY_AFTER_SECONDS = 5;

interface UploadQueueOptions {
  concurrency: number;
  maxQueuedBytes: number;
}

type UploadQueue = <Result>(byteCount: number, task: () => Promise<Result>) => Promise<Result>;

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
      return await limitConcurrency(task);
    } finally {
      queuedBytes -= byteCount;
    }
  };
}
