import { randomUUID } from 'node:crypto';

import type { NotificationType } from '@hongdee/contract/notifications';
import type { Registration, TokenPair } from '@hongdee/contract/schemas/auth';
import { ApiClient } from '@hongdee/dev/clients/api-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { TEST_BILL, TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { act, waitFor } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';

import { writeJson } from '@/app/device/key-value-storage';
import { readUserId } from '@/app/session/session';
import { SESSION_STORAGE_KEY } from '@/app/store/sessionStore';
import { createFakeDevice, type FakeDevice } from '@/testing/fake-device';
import { renderApp } from '@/testing/launch-app';

import { createLandlord, getApiUrl, listSentEmails, listSentPushes } from './real-server';

export const PASSWORD = 'correct horse battery';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function waitForVerificationCode(email: string) {
  return waitFor(async () => {
    const code = (await listSentEmails()).find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No verification code was sent to ${email}.`);
    return code;
  });
}

/** Waits until the worker has sent a push of `type` to the device's token, and delivers it to the app. */
export async function receivePush({ pushService }: FakeDevice, type: NotificationType) {
  const push = await waitFor(async () => {
    const sentPush = (await listSentPushes()).find(
      (message) => message.token === pushService.token && message.type === type,
    );
    if (!sentPush) throw new Error(`No ${type} push was sent to the device.`);
    return sentPush;
  });
  await act(async () => pushService.emitMessage(push));
  return push;
}

async function createAccount() {
  const apiClient = new ApiClient(getApiUrl());
  const email = createEmailAddress();
  const registration = await apiClient.post<Registration>('/auth/register', {
    email,
    password: PASSWORD,
    displayName: 'Test Tenant',
    locale: 'en',
  });
  const verificationCode = await waitForVerificationCode(email);
  return apiClient.post<TokenPair>('/auth/verify', { ...registration, verificationCode });
}

export async function createVerifiedUser() {
  const tokens = await createAccount();
  return {
    ...(await createLandlord()),
    tokens,
    tenantClient: new TenantClient(getApiUrl(), () => tokens.accessToken),
  };
}

export async function createPendingTenant() {
  const user = await createVerifiedUser();
  const tenancy = await user.tenantClient.requestTenancy({
    propertyCode: user.propertyCode,
    roomId: user.roomId,
  });
  return { ...user, tenancyId: tenancy.id };
}

export async function createApprovedTenant() {
  const tenant = await createPendingTenant();
  await tenant.managementClient.approveTenancy(tenant.tenancyId);
  return tenant;
}

export async function createUnpaidBill() {
  const tenant = await createApprovedTenant();
  return {
    ...tenant,
    bill: await tenant.managementClient.issueBill({ ...TEST_BILL, tenancyId: tenant.tenancyId }),
  };
}

/** Launches the app against the real server. With `tokens` it is signed in and has posted its device token. */
export async function launchConnectedApp(tokens?: TokenPair) {
  const device = createFakeDevice();
  device.pushService.permission = 'granted';
  const answeredPaths: (string | undefined)[] = [];
  const httpAdapter: AxiosAdapter = async (config) => {
    const response = await axios.getAdapter('http')(config);
    answeredPaths.push(config.url);
    return response;
  };

  if (tokens)
    await writeJson(device.tokenStorage, SESSION_STORAGE_KEY, {
      userId: readUserId(tokens),
      refreshToken: tokens.refreshToken,
    });
  const app = await renderApp({
    apiUrl: getApiUrl(),
    httpAdapter,
    device,
    clock: new FakeClock(TEST_START_TIME),
  });
  if (tokens) await waitFor(() => expect(answeredPaths).toContain('/devices'));
  return app;
}
