import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import {
  MAX_BILL_LINE_COUNT,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIDE_PIXELS,
  MAX_JSON_BODY_BYTES,
  MAX_PAGE_SIZE,
} from '@hongdee/contract/limits';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { createImage } from '../media/testing/sample-files';
import { RATE_LIMITS } from '../rate-limits/rate-limits';
import { countOutcomes, REQUEST_COUNT, startConcurrently } from '../testing/concurrent-requests';

import { MAX_JSON_DEPTH } from './body-parsers';
import { apiUrl, publicClient, registerTenant, REQUESTS_PER_USER } from './testing/production-server';

const WIDE_IMAGE = await createImage(MAX_IMAGE_SIDE_PIXELS + 1, 1)
  .png()
  .toBuffer();
const HUGE_IMAGE = await createImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer();

function postLoginJson(data: string) {
  const headers = { 'Content-Type': 'application/json' };
  return publicClient.fetchBody({ method: 'POST', url: '/auth/login', headers, data: Buffer.from(data) });
}

function issueBill({ managementClient, tenancyId }, lines) {
  return managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });
}

/** Sends `allowedCount` requests in batches, and then one batch more. */
async function countOutcomesPastLimit(allowedCount: number, sendRequest) {
  const requests = [];
  while (requests.length <= allowedCount) {
    const batch = startConcurrently(sendRequest);
    await Promise.allSettled(batch);
    requests.push(...batch);
  }
  return countOutcomes(requests);
}

describe('a production process under a heap cap', () => {
  it.each([
    {
      limit: 'body size',
      sendRequest: () => postLoginJson('{}'.padEnd(MAX_JSON_BODY_BYTES + 1)),
      expectedError: { code: 'PAYLOAD_TOO_LARGE' },
    },
    {
      limit: 'nesting',
      sendRequest: () => postLoginJson('['.repeat(60_000) + ']'.repeat(60_000)),
      expectedError: { fields: { body: `Must have at most ${MAX_JSON_DEPTH} levels of nesting.` } },
    },
    {
      limit: 'string length',
      sendRequest: () => postLoginJson(JSON.stringify({ password: 'x'.repeat(120_000) })),
      expectedError: { fields: { password: 'Must have at most 128 characters.' } },
    },
    {
      limit: 'combining marks',
      sendRequest: () => postLoginJson(JSON.stringify({ password: '\u0301\u0323'.repeat(30_000) })),
      expectedError: { fields: { password: expect.stringContaining('consecutive combining') } },
    },
    {
      limit: 'array length',
      sendRequest: (tenant) => issueBill(tenant, Array(40_000).fill({})),
      expectedError: { fields: { lines: expect.stringContaining(String(MAX_BILL_LINE_COUNT)) } },
    },
    {
      limit: 'amount',
      sendRequest: (tenant) => issueBill(tenant, [{ kind: 'rent', label: 'ค่าเช่า', amount: '100000000' }]),
      expectedError: { fields: { 'lines.0.amount': 'Must be at most 99999999.99.' } },
    },
    {
      limit: 'page size',
      sendRequest: ({ tenantClient }) => tenantClient.listBills({ limit: MAX_PAGE_SIZE + 1 }),
      expectedError: { fields: { limit: expect.stringContaining(String(MAX_PAGE_SIZE)) } },
    },
    {
      limit: 'file size',
      sendRequest: ({ tenantClient }) => tenantClient.uploadMedia('slip', Buffer.alloc(MAX_IMAGE_BYTES + 1)),
      expectedError: { code: 'PAYLOAD_TOO_LARGE' },
    },
    {
      limit: 'pixels per side',
      sendRequest: ({ tenantClient }) => tenantClient.uploadMedia('slip', WIDE_IMAGE),
      expectedError: { code: 'IMAGE_TOO_LARGE' },
    },
    {
      limit: 'pixels in total',
      sendRequest: ({ managementClient }) => managementClient.uploadMedia('meter', HUGE_IMAGE),
      expectedError: { code: 'IMAGE_TOO_LARGE' },
    },
  ])('refuses 20 concurrent requests past the limit of $limit', async ({ sendRequest, expectedError }) => {
    const tenant = await registerTenant();

    const results = await Promise.allSettled(startConcurrently(() => sendRequest(tenant)));

    expect(results).toMatchObject(Array(REQUEST_COUNT).fill({ reason: expectedError }));
  });

  it('refuses the uploads past the daily limit', async () => {
    const { tenantClient } = await registerTenant();
    const { points } = RATE_LIMITS.uploadsPerUser;

    const outcomes = await countOutcomesPastLimit(points, () =>
      tenantClient.uploadMedia('repair', SAMPLE_IMAGE),
    );

    expect(outcomes).toEqual({ succeeded: points, RATE_LIMITED: REQUEST_COUNT });
  });

  it('refuses the requests past the rate limit', async () => {
    const { tenantClient } = await registerTenant();

    const outcomes = await countOutcomesPastLimit(REQUESTS_PER_USER, () => tenantClient.listPackages());

    // The room request of registerTenant used one point.
    expect(outcomes).toEqual({ succeeded: REQUESTS_PER_USER - 1, RATE_LIMITED: REQUEST_COUNT + 1 });
  });

  it.each([
    ['are too large', `X-Padding: ${'x'.repeat(17_000)}\r\n\r\n`, 431],
    ['never end', '', 408],
  ])('closes a connection whose headers %s', async (_description, headers, expectedStatus) => {
    const socket = connect(Number(new URL(apiUrl).port), '127.0.0.1');

    socket.write(`GET /health HTTP/1.1\r\n${headers}`);

    expect(await text(socket)).toContain(`HTTP/1.1 ${expectedStatus}`);
  });
});
