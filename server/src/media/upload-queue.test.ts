import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, vi } from 'vitest';

import { createUploadQueue } from './upload-queue';

const QUEUE_OPTIONS = { maxQueuedBytes: 100, concurrencyPerCaller: 3, processingConcurrency: 2 };
const CALLER_ID = 'caller';

function waitForever() {
  return new Promise(() => {});
}

describe('createUploadQueue', () => {
  it('runs at most `processingConcurrency` limited operations at once', async () => {
    const enqueueUpload = createUploadQueue(QUEUE_OPTIONS);
    const operation = vi.fn(waitForever);

    for (let index = 0; index < 3; index++) {
      void enqueueUpload(CALLER_ID, 10, (limitProcessing) => limitProcessing(operation));
    }
    await setImmediate();

    expect(operation).toHaveBeenCalledTimes(2);
  });

  it('refuses a task that exceeds maxQueuedBytes', async () => {
    const enqueueUpload = createUploadQueue(QUEUE_OPTIONS);
    void enqueueUpload(CALLER_ID, 100, waitForever);

    await expect(enqueueUpload(CALLER_ID, 1, waitForever)).rejects.toMatchObject({
      code: 'SERVICE_UNAVAILABLE',
      retryAfterSeconds: 5,
    });
  });

  it('frees the bytes of a failed task', async () => {
    const enqueueUpload = createUploadQueue(QUEUE_OPTIONS);
    await Promise.allSettled([
      enqueueUpload(CALLER_ID, 100, () => Promise.reject(new Error('Decoding failed.'))),
    ]);

    expect(await enqueueUpload(CALLER_ID, 100, () => Promise.resolve('result'))).toBe('result');
  });
});
