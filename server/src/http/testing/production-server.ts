// A test file that imports this module gets one production process, under a heap cap and logging at every level.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiClient } from '@hongdee/dev/clients/api-client';
import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { createTemporaryDatabase } from '@hongdee/dev/database';
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { afterAll, vi } from 'vitest';

import { createConnectionPool, createDatabase } from '../../database/connection';
import { createId } from '../../database/ids';
import { createProperty } from '../../properties/property.service';
import { spawnEntryPoint } from '../../testing/entry-process';
import { startMockGateway } from '../../testing/mock-gateway';
import { startSmtpListener } from '../../testing/smtp-listener';

const HEAP_CAP_MEBIBYTES = 128;
const WAIT_OPTIONS = { timeout: 40_000 };

export const PASSWORD = 'test-password';
export const jwtSecret = randomBytes(32).toString('hex');

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const database = createDatabase(createConnectionPool(databaseUrl));
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-media-'));
const smtpListener = await startSmtpListener();
const gateway = await startMockGateway();

export const serverProcess = spawnEntryPoint('main', {
  NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MEBIBYTES}`,
  DATABASE_URL: databaseUrl,
  JWT_SECRET: jwtSecret,
  SMTP_URL: smtpListener.url,
  MAIL_FROM: 'no-reply@example.com',
  PUSH_GATEWAY_URL: gateway.url,
  MEDIA_DIRECTORY: mediaDirectory,
  PORT: '0',
  LOG_LEVEL: 'trace',
});

afterAll(async () => {
  serverProcess.childProcess.kill('SIGKILL');
  await serverProcess.result;
  await Promise.all([smtpListener.stop(), gateway.stop(), database.destroy()]);
  await rm(mediaDirectory, { recursive: true });
  await dropDatabase();
});

export function waitForLog(pattern: RegExp) {
  return vi.waitUntil(() => pattern.exec(serverProcess.output.stdout)?.[0], WAIT_OPTIONS);
}

export const apiUrl = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
export const publicClient = new ApiClient(apiUrl);

/** Takes the next e-mail from the listener, and returns its code. */
export async function receiveCode() {
  const { text } = await vi.waitUntil(() => smtpListener.receivedEmails.shift(), WAIT_OPTIONS);
  return /\d{6,}/.exec(text)[0];
}

/** Registers a user, and approves that user for a room of a new property. */
export async function registerTenant() {
  const email = `${createId()}@example.com`;
  const { registrationId } = await publicClient.post('/auth/register', {
    email,
    password: PASSWORD,
    displayName: 'ผู้เช่าทดสอบ',
  });
  const verificationCode = await receiveCode();
  const tokens = await publicClient.post('/auth/verify', { registrationId, verificationCode });
  const tenantClient = new TenantClient(apiUrl, () => tokens.accessToken);

  const { apiKey, propertyCode } = await createProperty(database, TEST_PROPERTY, new Date());
  const managementClient = new ManagementClient(apiUrl, apiKey);
  const room = await managementClient.createRoom({ number: '204' });
  const tenancy = await tenantClient.requestTenancy({ propertyCode, roomId: room.id });
  await managementClient.approveTenancy(tenancy.id);
  return {
    ...tokens,
    email,
    verificationCode,
    apiKey,
    tenantClient,
    managementClient,
    tenancyId: tenancy.id,
  };
}
