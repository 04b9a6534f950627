import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { createS3Storage } from '@hongdee/server/media/s3-storage';
import {
  defineStorageTests,
  defineUnavailableStorageTests,
} from '@hongdee/server/media/testing/storage-suite';
import { startSeaweedFs } from '@hongdee/server/testing/seaweedfs';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

const { s3Options, stopSeaweedFs } = await startSeaweedFs();
afterAll(stopSeaweedFs);

async function createStorageWithPeer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return createS3Storage({ ...s3Options, endpoint: `http://127.0.0.1:${port}` });
}

describe('S3 storage', () => {
  defineStorageTests(() => createS3Storage(s3Options));
});

describe('S3 storage with a wrong secret key', () => {
  defineUnavailableStorageTests(() => createS3Storage({ ...s3Options, secretAccessKey: 'wrong' }));
});

describe('S3 storage whose peer resets the connection', () => {
  defineUnavailableStorageTests(() => createStorageWithPeer((request) => request.socket.resetAndDestroy()));
});

describe('S3 storage whose peer never responds', () => {
  defineUnavailableStorageTests(() => createStorageWithPeer(() => {}));
});

describe('S3 storage whose peer stalls in the response body', () => {
  it('rejects readFile with SERVICE_UNAVAILABLE', async () => {
    const storage = await createStorageWithPeer((_request, response) => {
      response.writeHead(200, { 'Content-Length': 100 }).write('partial');
    });

    await expect(storage.readFile('slips/a.jpg')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});

describe('S3 storage on a slow link', () => {
  /** Longer than the inactivity timeouts of both attempts together. */
  const TRANSFER_DURATION_MS = 7000;
  const CHUNK_BYTES = 64 * 1024;
  const content = Buffer.alloc(MAX_MANAGEMENT_FILE_BYTES, 'pdf');

  function waitForTransfer(byteCount: number) {
    return setTimeout((TRANSFER_DURATION_MS * byteCount) / content.length);
  }

  it('writes a 10 MiB file', async () => {
    let receivedByteCount = 0;
    const storage = await createStorageWithPeer(async (request, response) => {
      for await (const chunk of request) {
        receivedByteCount += chunk.length;
        // Only the first half is slow: loopback buffers take the rest, and their drain looks like inactivity.
        if (receivedByteCount <= content.length / 2) await waitForTransfer(2 * chunk.length);
      }
      response.end();
    });

    await storage.writeFile('leases/a.pdf', content, 'application/pdf');

    expect(receivedByteCount).toBe(content.length);
  });

  it('reads a 10 MiB file', async () => {
    const storage = await createStorageWithPeer(async (_request, response) => {
      for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
        response.write(content.subarray(offset, offset + CHUNK_BYTES));
        await waitForTransfer(CHUNK_BYTES);
      }
      response.end();
    });

    expect((await storage.readFile('leases/a.pdf'))?.equals(content)).toBe(true);
  });
});
