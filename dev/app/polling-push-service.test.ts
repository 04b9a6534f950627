import { signAccessToken } from '@hongdee/server/auth/access-token';
import { createPaidBill } from '@hongdee/server/testing/fixtures';
import { apiUrl, app, clock } from '@hongdee/server/testing/test-server';
import { expect, it, vi } from 'vitest';

import { PollingPushService } from './polling-push-service';
import { SCRIPTED_EVENT_TYPES } from './scripted-events';

async function createPollingTenant() {
  const tenant = await createPaidBill();
  const messages = [];
  const onTokenRejected = vi.fn();
  const pushService = new PollingPushService(apiUrl, onTokenRejected);
  const renewToken = () =>
    pushService.setAuthorization(`Bearer ${signAccessToken(app.jwt, tenant, clock.now())}`);
  const addPackage = () => tenant.managementClient.createPackage({ tenancyId: tenant.tenancyId });
  pushService.onMessage((event) => messages.push(event));
  await renewToken();
  return { ...tenant, pushService, messages, onTokenRejected, renewToken, addPackage };
}

it('reports each entry that is newer than the first poll once', async () => {
  const { pushService, messages, addPackage } = await createPollingTenant();
  const { id } = await addPackage();

  await pushService.pollNotifications();
  await pushService.pollNotifications();

  expect(messages).toEqual([{ type: 'package_arrived', resourceId: id }]);
});

it('reports no entry whose toggle is off', async () => {
  const { pushService, messages, addPackage, tenantClient } = await createPollingTenant();
  await tenantClient.updateUser({ notifyPrefs: { packages: false } });
  await addPackage();

  await pushService.pollNotifications();

  expect(messages).toEqual([]);
});

it('reports nothing after sign-out', async () => {
  const { pushService, messages, addPackage } = await createPollingTenant();
  await pushService.clearNotifications();
  await addPackage();

  await pushService.pollNotifications();

  expect(messages).toEqual([]);
});

it('asks the app once for a new token when the token expires', async () => {
  const { pushService, onTokenRejected } = await createPollingTenant();
  clock.advanceTime({ hours: 1 });

  await pushService.pollNotifications();
  await pushService.pollNotifications();

  expect(onTokenRejected).toHaveBeenCalledOnce();
});

it('reports an entry that arrived while the token was expired', async () => {
  const { pushService, messages, addPackage, renewToken } = await createPollingTenant();
  clock.advanceTime({ hours: 1 });
  await addPackage();
  await pushService.pollNotifications();

  await renewToken();

  expect(messages).toMatchObject([{ type: 'package_arrived' }]);
});

it("emits the five scripted events for the user's own resources", async () => {
  const { pushService, messages, addPackage, bill, tenancyId } = await createPollingTenant();
  const { id: packageId } = await addPackage();

  for (const type of SCRIPTED_EVENT_TYPES) await pushService.emitScriptedEvent(type);

  expect(messages).toEqual([
    { type: 'bill_issued', resourceId: bill.id },
    { type: 'payment_confirmed', resourceId: bill.id },
    { type: 'bill_reminder', resourceId: bill.id },
    { type: 'package_arrived', resourceId: packageId },
    { type: 'tenancy_approved', resourceId: tenancyId },
  ]);
});
