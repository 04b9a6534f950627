import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createLogger } from './logger';
import { buildServer } from './server';
import { context, database } from './testing/test-server';

const SECRET = 'test-secret';

function createMemoryLogger() {
  const entries = [];
  return { entries, logger: createLogger('trace', { write: (line) => entries.push(JSON.parse(line)) }) };
}

async function logRequest(request) {
  const { entries, logger } = createMemoryLogger();
  const app = buildServer(context, { logger });
  onTestFinished(() => app.close());
  return { entries, response: await app.inject(request) };
}

describe('createLogger', () => {
  it('logs a request and its response with one request id', async () => {
    const { entries } = await logRequest({ url: '/health' });

    expect(entries).toMatchObject([
      { reqId: expect.any(String), req: { method: 'GET', route: '/health' } },
      { reqId: entries[0].reqId, res: { statusCode: 200 } },
    ]);
  });

  it.each([
    ['header', { url: '/me', headers: { authorization: `Bearer ${SECRET}` } }, 401],
    ['body', { method: 'POST', url: '/auth/login', body: { email: 'a@example.com', password: SECRET } }, 401],
    ['query', { url: `/health?token=${SECRET}` }, 200],
    ['path', { url: `/property/${SECRET}` }, 401],
    ['unknown path', { url: `/${SECRET}` }, 404],
    ['malformed path', { url: `/property/${SECRET}%E0` }, 400],
  ])("omits a secret in the request's %s", async (description, request, expectedStatusCode) => {
    const { entries, response } = await logRequest(request);

    expect(response.statusCode).toBe(expectedStatusCode);
    expect(JSON.stringify(entries)).not.toContain(SECRET);
  });

  it('logs a MySQL error by its code, without the values of its statement', async () => {
    const { entries, logger } = createMemoryLogger();
    const cause = await sql`SELECT FROM ${SECRET}`.execute(database).catch((error) => error);

    logger.error({ err: new Error('The query failed.', { cause }) }, 'The job failed.');

    expect(entries).toMatchObject([{ err: { cause: { code: 'ER_PARSE_ERROR' } } }]);
    expect(JSON.stringify(entries)).not.toContain(SECRET);
  });

  it('logs the message and stack of an error, without the properties that a library attached', () => {
    const { entries, logger } = createMemoryLogger();
    const error = Object.assign(new TypeError('Invalid header.'), { headers: { authorization: SECRET } });

    logger.error({ err: error }, 'The request failed.');

    expect(entries[0].err).toEqual({
      type: 'TypeError',
      message: 'Invalid header.',
      stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
    });
  });
});
