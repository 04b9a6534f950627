// A test file that imports this module gets one production process, under a heap cap and logging at every level.
import { ApiClient } from '@hongdee/dev/clients/api-client';
import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { afterAll, vi } from 'vitest';

import { createId } from '../../database/ids';
import { createProperty } from '../../properties/property.service';
import { spawnEntryPoint, WAIT_OPTIONS } from '../../testing/entry-process';
import { database, environment, smtpListener } from '../../testing/production-environment';

const HEAP_CAP_MEBIBYTES = 128;

/** Above the daily upload limit, which a test also reaches. */
export const REQUESTS_PER_USER = 300;
export const PASSWORD = 'test-password';

export const serverProcess = spawnEntryPoint('http/testing/rate-limited-entry', {
  ...environment,
  NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MEBIBYTES}`,
  LOG_LEVEL: 'trace',
  REQUESTS_PER_USER: String(REQUESTS_PER_USER),
});

afterAll(async () => {
  serverProcess.childProcess.kill('SIGKILL');
  await serverProcess.result;
});

export const apiUrl = await serverProcess.waitForApiUrl();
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
