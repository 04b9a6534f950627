import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';

import { ApiClient } from '@hongdee/dev/clients/api-client';
import { describe, expect, it, onTestFinished } from 'vitest';

import { migrateDatabase } from './database/migrate';
import { spawnEntryPoint, WAIT_OPTIONS } from './testing/entry-process';
import { database, environment, smtpListener } from './testing/production-environment';

const REGISTRATION = { email: 'tenant@example.com', password: 'test-password', displayName: 'ผู้เช่าทดสอบ' };

function spawnServer(variables) {
  const server = spawnEntryPoint('main', { ...environment, ...variables });
  onTestFinished(async () => {
    server.childProcess.kill('SIGKILL');
    await server.result;
  });
  return server;
}

async function startServer() {
  const server = spawnServer();
  return { ...server, apiUrl: await server.waitForApiUrl() };
}

/** Returns the port of a loopback server that closes every connection. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

describe('the production server', () => {
  it('runs the API and the worker', async () => {
    const { apiUrl } = await startServer();

    await new ApiClient(apiUrl).post('/auth/register', REGISTRATION);

    await expect
      .poll(() => smtpListener.receivedEmails, WAIT_OPTIONS)
      .toMatchObject([{ to: REGISTRATION.email }]);
  });

  it('finishes a request on a keep-alive connection after SIGTERM, then exits with status 0', async () => {
    const server = await startServer();
    const pendingRequest = request(`${server.apiUrl}/auth/forgot`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      agent: new Agent({ keepAlive: true }),
    });
    pendingRequest.flushHeaders();
    await server.waitForLog(/incoming request/);

    server.childProcess.kill('SIGTERM');
    await server.waitForLog(/Shutting down/);
    const [response] = await once(pendingRequest.end('{"email":"unknown@example.com"}'), 'response');

    expect(response.resume().statusCode).toBe(202);
    expect(await server.result).toMatchObject({ exitCode: 0 });
  });

  it('refuses to start with an invalid variable', async () => {
    const { result } = spawnServer({ JWT_SECRET: 'short' });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: 'JWT_SECRET must have at least 32 characters.\n',
    });
  });

  it('refuses to start with pending migrations, and names the command', async () => {
    await database.deleteFrom('kysely_migration').execute();
    onTestFinished(() => migrateDatabase(database));

    const { result } = spawnServer();

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^.+"npm run cli -- migrate".+\n$/),
    });
  });

  it('reports a port in use in one line', async () => {
    const port = await occupyPort();

    const { result } = spawnServer({ PORT: String(port) });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: `Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Check HOST and PORT.\n`,
    });
  });

  it('reports a media directory that cannot be created in one line', async () => {
    const filePath = path.join(environment.MEDIA_DIRECTORY, 'file');
    await writeFile(filePath, '');

    const { result } = spawnServer({ MEDIA_DIRECTORY: filePath });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: `Cannot create directory ${filePath} (EEXIST). Check MEDIA_DIRECTORY.\n`,
    });
  });

  it('reports an unreachable MySQL server in one line, without the password', async () => {
    const port = await occupyPort();

    const { result } = spawnServer({ DATABASE_URL: `mysql://root:test-secret@127.0.0.1:${port}/hongdee` });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: `Cannot open database hongdee on MySQL at 127.0.0.1:${port} (PROTOCOL_CONNECTION_LOST). Check the server and DATABASE_URL.\n`,
    });
  });
});
