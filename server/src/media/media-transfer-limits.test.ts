import { type IncomingMessage, request } from 'node:http';

import { MAX_IMAGE_BYTES, MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { DOWNLOAD_CONCURRENCY_PER_CALLER } from '../http/file-response';
import { MAX_TASKS_PER_CALLER } from '../rate-limits/caller-queue';
import { createAccessToken, createApprovedTenant, createLandlord } from '../testing/fixtures';
import { apiUrl, context } from '../testing/test-server';

import { SAMPLE_PDF } from './testing/sample-files';

const WAIT_OPTIONS = { timeout: 30_000, interval: 500 };
const LARGEST_PDF = Buffer.alloc(MAX_MANAGEMENT_FILE_BYTES, SAMPLE_PDF);

async function createTenantCaller() {
  const tenant = await createApprovedTenant();
  const token = createAccessToken(tenant);
  return { client: tenant.tenantClient, token, path: '/media', purpose: 'slip', maxBytes: MAX_IMAGE_BYTES };
}

async function createManagementCaller() {
  const { managementClient: client, apiKey: token } = await createLandlord();
  return { client, token, path: '/management/media', purpose: 'lease', maxBytes: MAX_MANAGEMENT_FILE_BYTES };
}

/** Sends the headers of a request. It neither sends a body nor reads the response's. */
function startStalledRequest(method: string, path: string, headers) {
  const clientRequest = request(apiUrl + path, { method, headers, agent: false });
  const transfer = {
    response: undefined as IncomingMessage,
    abortRequest: () => void clientRequest.destroy(),
  };
  clientRequest.on('response', (response) => (transfer.response = response));
  // An aborted request emits `error`.
  clientRequest.on('error', () => {}).flushHeaders();
  onTestFinished(transfer.abortRequest);
  return transfer;
}

function startStalledUploads({ token, path, purpose, maxBytes }, uploadCount: number) {
  return Array.from({ length: uploadCount }, () =>
    startStalledRequest('POST', `${path}?purpose=${purpose}`, {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      'Content-Length': maxBytes,
    }),
  );
}

function waitForResponse(transfers, expectedStatus: number) {
  return vi.waitUntil(
    () => transfers.find(({ response }) => response?.statusCode === expectedStatus)?.response,
    WAIT_OPTIONS,
  );
}

describe.each([
  ['tenant', createTenantCaller],
  ['property', createManagementCaller],
])('the stalled uploads of one %s', (_description, createCaller) => {
  async function createCallerWithFullQueue() {
    const caller = await createCaller();
    const uploads = startStalledUploads(caller, MAX_TASKS_PER_CALLER + 1);
    return { ...caller, uploads, refusal: await waitForResponse(uploads, 429) };
  }

  it('are refused past the limit, with Retry-After', async () => {
    const { refusal } = await createCallerWithFullQueue();

    expect(refusal.headers['retry-after']).toBe('5');
  });

  it('do not block another caller', async () => {
    await createCallerWithFullQueue();
    const { client, purpose } = await createCaller();

    expect(await client.uploadMedia(purpose, SAMPLE_IMAGE)).toContain(`${purpose}s/`);
  });

  it('leave the queue when their connections close', async () => {
    const { client, purpose, uploads } = await createCallerWithFullQueue();

    for (const upload of uploads) upload.abortRequest();

    await expect
      .poll(() => client.uploadMedia(purpose, SAMPLE_IMAGE), WAIT_OPTIONS)
      .toContain(`${purpose}s/`);
  });
});

describe('the stalled downloads of one caller', () => {
  async function createCallerWithFullQueue() {
    const { client, token, path } = await createManagementCaller();
    const mediaKey = await client.uploadMedia('lease', LARGEST_PDF);
    const downloads = Array.from({ length: MAX_TASKS_PER_CALLER + 1 }, () =>
      startStalledRequest('GET', `${path}/${mediaKey}`, { Authorization: `Bearer ${token}` }),
    );
    await waitForResponse(downloads, 429);
    return { client, mediaKey, downloads };
  }

  it('hold a limited number of files in memory', async () => {
    const readFileSpy = vi.spyOn(context.mediaStorage, 'readFile');
    onTestFinished(() => readFileSpy.mockRestore());

    await createCallerWithFullQueue();

    await expect.poll(() => readFileSpy, WAIT_OPTIONS).toHaveBeenCalledTimes(DOWNLOAD_CONCURRENCY_PER_CALLER);
  });

  it('leave the queue when their connections close', async () => {
    const { client, mediaKey, downloads } = await createCallerWithFullQueue();

    for (const download of downloads) download.abortRequest();

    await expect
      .poll(async () => (await client.downloadMedia(mediaKey)).content.length, WAIT_OPTIONS)
      .toBe(LARGEST_PDF.length);
  });
});

describe('the stalled uploads of several callers', () => {
  it('are refused unread once their declared sizes exceed 50 MiB', async () => {
    const callers = await Promise.all(Array.from({ length: 3 }, createManagementCaller));

    const uploads = callers.flatMap((caller) => startStalledUploads(caller, 2));

    expect((await waitForResponse(uploads, 503)).headers['retry-after']).toBe('5');
  });
});
