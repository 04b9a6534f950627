import { describe, expect, it } from 'vitest';

import { app } from '../testing/test-server';

async function getOperation(method, path) {
  const response = await app.inject('/openapi.json');
  return response.json().paths[path][method];
}

function getJsonSchema({ content }) {
  return content['application/json'].schema;
}

describe('GET /openapi.json', () => {
  const timestamp = { type: 'string', format: 'date-time' };

  it('describes response timestamps as date-time strings', async () => {
    const { responses } = await getOperation('get', '/bills/{id}');

    expect(getJsonSchema(responses[200]).properties).toMatchObject({
      issuedAt: timestamp,
      paidAt: { anyOf: [timestamp, { type: 'null' }] },
      dueDate: { type: 'string', format: 'date' },
    });
  });

  it('describes a request timestamp as a date-time string', async () => {
    const { requestBody } = await getOperation('post', '/bills/{id}/slips');

    expect(getJsonSchema(requestBody).properties.transferredAt).toMatchObject({
      anyOf: [timestamp, { type: 'null' }],
    });
  });

  it('requires only the request fields that have no default', async () => {
    const { requestBody } = await getOperation('post', '/management/bills');

    expect(getJsonSchema(requestBody).required.sort()).toEqual(['dueDate', 'lines', 'period', 'tenancyId']);
  });

  it('allows a request decimal as a string or a number', async () => {
    const { requestBody } = await getOperation('post', '/bills/{id}/slips');

    expect(getJsonSchema(requestBody).properties.amount.type).toEqual(['string', 'number', 'null']);
  });

  it.each([
    ['/management/tenancies/{id}/reject', true],
    ['/management/tenancies/{id}/end', false],
    ['/management/slips/{id}/accept', false],
  ])('gives the body of %s required: %s', async (path, isRequired) => {
    expect((await getOperation('post', path)).requestBody.required).toBe(isRequired);
  });

  it('gives a 204 response no content', async () => {
    const { responses } = await getOperation('delete', '/management/bills/{id}');

    expect(responses[204]).toEqual({ description: 'No content' });
  });

  it('describes the error response', async () => {
    const { responses } = await getOperation('get', '/bills');

    expect(getJsonSchema(responses.default).required).toEqual(['code', 'message']);
  });

  it.each([
    ['/health', []],
    ['/bills', [{ accessToken: [] }]],
    ['/management/bills', [{ apiKey: [] }]],
  ])('names the credential of %s', async (path, security) => {
    expect((await getOperation('get', path)).security).toEqual(security);
  });
});
