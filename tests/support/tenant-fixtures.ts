// Builds tenants through the API of a production server.
import { randomUUID } from 'node:crypto';

import { ApiClient } from '@hongdee/dev/clients/api-client';
import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import type { MockGateway } from '@hongdee/server/testing/mock-gateway';
import type { SmtpListener } from '@hongdee/server/testing/smtp-listener';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { vi } from 'vitest';

import { WAIT_OPTIONS } from './production-server';

export type Tenant = Awaited<ReturnType<typeof createTenant>>;

interface TenantOptions {
  smtpListener: SmtpListener;
  property: { propertyCode: string; apiKey: string };
}

export async function submitRegistration(apiUrl: string) {
  const email = `${randomUUID()}@example.com`;
  const body = { email, password: 'test-password', displayName: 'ผู้เช่าทดสอบ' };
  const { registrationId } = await new ApiClient(apiUrl).post('/auth/register', body);
  return { email, registrationId };
}

export async function waitForVerificationCode({ receivedEmails }: SmtpListener, email: string) {
  const { text } = await vi.waitUntil(() => receivedEmails.find(({ to }) => to === email), WAIT_OPTIONS);
  return /\d{6}/.exec(text)?.[0];
}

/** Registers a user and a device, and gets the user's request for a new room approved. */
export async function createTenant(apiUrl: string, { smtpListener, property }: TenantOptions) {
  const { email, registrationId } = await submitRegistration(apiUrl);
  const verificationCode = await waitForVerificationCode(smtpListener, email);
  const { accessToken } = await new ApiClient(apiUrl).post('/auth/verify', {
    registrationId,
    verificationCode,
  });
  const tenantClient = new TenantClient(apiUrl, () => accessToken);
  const deviceToken = randomUUID();
  await tenantClient.registerDevice({ token: deviceToken, platform: 'android' });

  const managementClient = new ManagementClient(apiUrl, property.apiKey);
  const room = await managementClient.createRoom({ number: randomUUID().slice(0, 8) });
  const tenancy = await tenantClient.requestTenancy({ propertyCode: property.propertyCode, roomId: room.id });
  await managementClient.approveTenancy(tenancy.id);
  return { tenancyId: tenancy.id, accessToken, deviceToken, tenantClient, managementClient };
}

/** The server runs on the system clock, so the due date is too far ahead for a reminder. */
export function buildBill({ tenancyId }: Tenant, ageInMonths = 0) {
  const now = new Date();
  return {
    id: randomUUID(),
    tenancyId,
    period: format(subMonths(now, ageInMonths), 'yyyy-MM'),
    dueDate: format(addDays(now, 10), 'yyyy-MM-dd'),
    lines: TEST_BILL.lines,
  };
}

/** Returns the `type` and `resourceId` of each push that the gateway has received for the tenant. */
export function listPushes({ deliveredNotifications }: MockGateway, { deviceToken }: Tenant) {
  return deliveredNotifications
    .filter(({ tokens }) => tokens[0] === deviceToken)
    .map(({ data }) => data.body);
}
