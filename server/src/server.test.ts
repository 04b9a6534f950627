import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { buildServer } from './server';
import { createLandlord, createUnpaidBill } from './testing/fixtures';
import { app, context } from './testing/test-server';

describe('the request timeout', () => {
  it("is longer than the app's upload timeout of 120 s", () => {
    expect(app.server.requestTimeout).toBeGreaterThan(120_000);
  });

  it.each([
    ['/management/rooms', 'application/json'],
    ['/management/media?purpose=meter', 'multipart/form-data; boundary=b'],
  ])('closes a connection whose body for %s never ends', async (url, contentType) => {
    const { apiKey } = await createLandlord();
    const shortTimeoutApp = buildServer(context, { logger: context.logger });
    Object.assign(shortTimeoutApp.server, { headersTimeout: 500, requestTimeout: 1000 });
    const { port } = new URL(await shortTimeoutApp.listen({ host: '127.0.0.1', port: 0 }));
    onTestFinished(() => shortTimeoutApp.close());
    const socket = connect(Number(port), '127.0.0.1');

    socket.write(`POST ${url} HTTP/1.1\r\nHost: 127.0.0.1\r\nAuthorization: Bearer ${apiKey}\r\n`);
    socket.write(`Content-Type: ${contentType}\r\nContent-Length: 100\r\n\r\n`);

    expect(await text(socket)).toContain('408 Request Timeout');
  });
});

describe('a JSON response', () => {
  it('forbids HTTP caches to store it', async () => {
    const { tenantClient } = await createUnpaidBill();

    const { headers } = await tenantClient.sendRequest({ url: '/bills' });

    expect(headers['cache-control']).toBe('no-store');
  });
});
