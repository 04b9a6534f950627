import { randomUUID } from 'node:crypto';

import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { fastify } from 'fastify';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { runTransaction } from '../database/transaction';
import { createLandlord } from '../testing/fixtures';
import { app, database } from '../testing/test-server';

import { ApiError } from './api-error';
import { handleError } from './error-handler';

function callHandler(handler) {
  return fastify().setErrorHandler(handleError).get('/', handler).inject('/');
}

describe('handleError', () => {
  it('keeps the text of an unexpected error out of the response', async () => {
    const response = await callHandler(() => sql`SELECT secret_column FROM users`.execute(database));

    expect(response.statusCode).toBe(500);
    expect(response.json()).toEqual({
      code: 'INTERNAL_ERROR',
      message: 'The server failed to handle the request.',
    });
  });

  it('answers 503 when the connection is lost during a transaction', async () => {
    const response = await callHandler(() =>
      runTransaction(database, (transaction) => sql`KILL CONNECTION_ID()`.execute(transaction)),
    );

    expect(response.statusCode).toBe(503);
    expect(response.json()).toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });

  it('sends Retry-After with a rate limit', async () => {
    const error = new ApiError('RATE_LIMITED', 'The rate limit is exceeded.', { retryAfterSeconds: 30 });

    const response = await callHandler(() => Promise.reject(error));

    expect(response).toMatchObject({ statusCode: 429, headers: { 'retry-after': '30' } });
  });

  it.each([
    ['/unknown', 404, 'NOT_FOUND'],
    ['/bills/%E0%B8', 400, 'VALIDATION_FAILED'],
  ])('answers %s with %i in the error format', async (url, statusCode, code) => {
    const response = await app.inject(url);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  it('names an invalid path parameter', async () => {
    const { managementClient } = await createLandlord();

    await expect(managementClient.getBill('42')).rejects.toMatchObject({
      status: 400,
      fields: { id: expect.any(String) },
    });
  });

  it('reports at most 20 invalid fields', async () => {
    const { managementClient } = await createLandlord();
    const data = { ...TEST_BILL, tenancyId: randomUUID(), lines: Array(50).fill({}) };

    const response = await managementClient.sendRequest({ method: 'POST', url: '/bills', data });

    expect(Object.keys(response.data.fields)).toHaveLength(20);
  });
});
