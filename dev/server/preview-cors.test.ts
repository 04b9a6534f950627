import { systemClock } from '@hongdee/contract/dates';
import { buildServer } from '@hongdee/server/server';
import { pino } from 'pino';
import { expect, it } from 'vitest';

import { DEV_JWT_SECRET } from '../fixtures/credentials';

import { allowPreviewOrigin } from './preview-cors';

const PREVIEW_ORIGIN = 'http://127.0.0.1:8081';

async function sendRequest(method, origin) {
  const app = buildServer(
    { jwtSecret: DEV_JWT_SECRET, clock: systemClock },
    { logger: pino({ level: 'error' }) },
  );
  allowPreviewOrigin(app);
  const { statusCode, headers } = await app.inject({
    method,
    url: '/me',
    headers: { origin, host: '127.0.0.1:3000' },
  });
  return { statusCode, headers };
}

it('answers a preflight request of the preview', async () => {
  expect(await sendRequest('OPTIONS', PREVIEW_ORIGIN)).toMatchObject({
    statusCode: 204,
    headers: { 'access-control-allow-origin': PREVIEW_ORIGIN },
  });
});

it('lets the preview read a 401', async () => {
  expect(await sendRequest('GET', PREVIEW_ORIGIN)).toMatchObject({
    statusCode: 401,
    headers: { 'access-control-allow-origin': PREVIEW_ORIGIN },
  });
});

it('does not allow a page on another host', async () => {
  const { headers } = await sendRequest('OPTIONS', 'https://example.com');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
