import { describe, expect, it } from 'vitest';

import { notifyUser, TEST_NOTIFICATION_TEXTS } from '../testing/delivery-fixtures';
import { createPendingTenant, createSignedInUser } from '../testing/fixtures';
import { clock } from '../testing/test-server';

async function createInbox() {
  const { userId, tenantClient } = await createSignedInUser();
  const olderResourceId = await notifyUser(userId);
  clock.advanceTime({ minutes: 1 });
  const newerResourceId = await notifyUser(userId);
  const { items } = await tenantClient.listNotifications();
  return { tenantClient, olderResourceId, newerResourceId, ids: items.map((item) => item.id) };
}

async function listReadTimes(tenantClient) {
  const { items } = await tenantClient.listNotifications();
  return items.map((item) => item.readAt);
}

describe('GET /notifications', () => {
  it('lists the newest first, in pages', async () => {
    const { tenantClient, olderResourceId, newerResourceId } = await createInbox();

    const firstPage = await tenantClient.listNotifications({ limit: 1 });
    const secondPage = await tenantClient.listNotifications({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ resourceId: newerResourceId }]);
    expect(secondPage).toMatchObject({ items: [{ resourceId: olderResourceId }], nextCursor: null });
  });

  it.each(['th', 'en'])('shows existing entries in the current locale %s', async (locale) => {
    const { tenantClient } = await createInbox();

    await tenantClient.updateUser({ locale });

    expect((await tenantClient.listNotifications()).items[0]).toMatchObject(TEST_NOTIFICATION_TEXTS[locale]);
  });

  it('shows a rejection to a user with no approved tenancy', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();

    await managementClient.rejectTenancy(tenancyId, { reason: 'ห้องถูกจองแล้ว' });

    expect((await tenantClient.listNotifications()).items).toEqual([
      {
        id: expect.any(String),
        type: 'tenancy_rejected',
        resourceId: tenancyId,
        title: 'คำขอห้อง 204 ไม่ได้รับอนุมัติ',
        body: 'ห้องถูกจองแล้ว',
        createdAt: clock.now().toISOString(),
        readAt: null,
      },
    ]);
  });

  it("omits another user's entries", async () => {
    await createInbox();
    const { tenantClient } = await createSignedInUser();

    expect(await tenantClient.listNotifications()).toEqual({ items: [], nextCursor: null });
  });
});

describe('POST /notifications/read', () => {
  it('marks all entries when the request has no body', async () => {
    const { tenantClient } = await createInbox();
    const readAt = clock.now().toISOString();

    const response = await tenantClient.sendRequest({ method: 'POST', url: '/notifications/read' });

    expect(response.status).toBe(204);
    expect(await listReadTimes(tenantClient)).toEqual([readAt, readAt]);
  });

  it('marks only the entries in ids', async () => {
    const { tenantClient, ids } = await createInbox();

    await tenantClient.post('/notifications/read', { ids: [ids[1]] });

    expect(await listReadTimes(tenantClient)).toEqual([null, clock.now().toISOString()]);
  });

  it('marks nothing when ids is empty', async () => {
    const { tenantClient } = await createInbox();

    await tenantClient.post('/notifications/read', { ids: [] });

    expect(await listReadTimes(tenantClient)).toEqual([null, null]);
  });

  it('keeps the first readAt when it is repeated', async () => {
    const { tenantClient } = await createInbox();
    const readAt = clock.now().toISOString();
    await tenantClient.post('/notifications/read');
    clock.advanceTime({ hours: 1 });

    await tenantClient.post('/notifications/read');

    expect(await listReadTimes(tenantClient)).toEqual([readAt, readAt]);
  });

  it("ignores another user's ids", async () => {
    const { tenantClient, ids } = await createInbox();
    const otherUser = await createSignedInUser();

    await otherUser.tenantClient.post('/notifications/read', { ids });

    expect(await listReadTimes(tenantClient)).toEqual([null, null]);
  });
});
