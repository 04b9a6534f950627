import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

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
