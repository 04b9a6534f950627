import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, vi } from 'vitest';

import { createUploadQueue } from './upload-queue';

function waitForever() {
  return new Promise(() => {});
}

describe('createUploadQueue', () => {
  it('runs at most `concurrency` limited operations at once', async () => {
    const enqueueUpload = createUploadQueue({ concurrency: 2, maxQueuedBytes: 100 });
    const operation = vi.fn(waitForever);

    for (let index = 0; index < 3; index++) {
      void enqueueUpload(10, (limitConcurrency) => limitConcurrency(operation));
    }
    await setImmediate();

    expect(operation).toHaveBeenCalledTimes(2);
  });

  it('refuses a task that exceeds maxQueuedBytes', async () => {
    const enqueueUpload = createUploadQueue({ concurrency: 1, maxQueuedBytes: 100 });
    void enqueueUpload(100, waitForever);

    await expect(enqueueUpload(1, waitForever)).rejects.toMatchObject({
      code: 'SERVICE_UNAVAILABLE',
      retryAfterSeconds: 5,
    });
  });

  it('frees the bytes of a failed task', async () => {
    const enqueueUpload = createUploadQueue({ concurrency: 1, maxQueuedBytes: 100 });
    await Promise.allSettled([enqueueUpload(100, () => Promise.reject(new Error('Decoding failed.')))]);

    expect(await enqueueUpload(100, () => Promise.resolve('result'))).toBe('result');
  });
});
