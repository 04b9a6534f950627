import { MAX_JSON_BODY_BYTES } from '@hongdee/contract/limits';
import { describe, expect, it } from 'vitest';

import { createLandlord, createUnpaidBill } from '../testing/fixtures';
import { app } from '../testing/test-server';

import { MAX_JSON_DEPTH } from './body-parsers';

function postPayload({ apiKey }, url, payload, contentType = 'application/json') {
  const headers = { authorization: `Bearer ${apiKey}`, 'content-type': contentType };
  return app.inject({ method: 'POST', url, headers, payload });
}

async function postRoom(payload, contentType?) {
  const response = await postPayload(await createLandlord(), '/management/rooms', payload, contentType);
  return response.json();
}

describe('a request body', () => {
  it('may have a byte-order mark and CRLF line ends', async () => {
    const payload = '\uFEFF{\r\n"number": "ก204"\r\n}\r\n';

    expect(await postRoom(payload, 'application/json; charset=UTF-8')).toMatchObject({ number: 'ก204' });
  });

  it.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'may be empty with the type %s',
    async (contentType) => {
      const { landlord, bill } = await createUnpaidBill();

      const response = await postPayload(landlord, `/management/bills/${bill.id}/payment`, '', contentType);

      expect(response.json()).toMatchObject({ status: 'paid' });
    },
  );

  it.each([
    ['Windows-874', Buffer.from('{"number":"\xA1204"}', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFF{"number":"ก204"}', 'utf16le')],
  ])('in %s is refused with the encoding as the cause', async (_encoding, payload) => {
    expect(await postRoom(payload)).toMatchObject({ fields: { body: expect.stringContaining('UTF-8') } });
  });

  it.each([
    ['is missing', ''],
    ['is truncated', '{"number": "20'],
    ['is an array', '[]'],
    ['sets a prototype', '{"number":"204","__proto__":{"floor":2}}'],
  ])('is invalid when it %s', async (_description, payload) => {
    expect(await postRoom(payload)).toMatchObject({ code: 'VALIDATION_FAILED' });
  });

  it.each([
    [MAX_JSON_DEPTH, 'number'],
    [MAX_JSON_DEPTH + 1, 'body'],
  ])('with %i levels of nesting has its error at "%s"', async (depth, expectedPath) => {
    const { fields } = await postRoom(`{"number":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`);

    expect(Object.keys(fields)).toEqual([expectedPath]);
  });

  it('is refused as a form', async () => {
    expect(await postRoom('number=204', 'application/x-www-form-urlencoded')).toMatchObject({
      code: 'UNSUPPORTED_MEDIA_TYPE',
    });
  });

  it('is refused above the size limit', async () => {
    expect(await postRoom('{"number":"204"}'.padEnd(MAX_JSON_BODY_BYTES + 1))).toMatchObject({
      code: 'PAYLOAD_TOO_LARGE',
    });
  });
});
