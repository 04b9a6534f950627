import type { ManagementClient } from '@hongdee/dev/clients/management-client';
import { describe, expect, it } from 'vitest';

import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import {
  createApprovedTenant,
  createPendingTenant,
  createSignedInUser,
  createUnpaidBill,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

/** Skips the first event, which is `tenancy_requested`. */
async function listLaterEvents(managementClient: ManagementClient) {
  return (await managementClient.listEvents({ afterSequence: 1 })).items;
}

describe('GET /me', () => {
  it('includes the tenancy with its room and property', async () => {
    const { tenantClient, tenancyId } = await createPendingTenant();

    expect((await tenantClient.getUser()).tenancy).toMatchObject({
      id: tenancyId,
      status: 'pending',
      room: { number: '204' },
      property: { name: 'หอพักริมคลอง' },
    });
  });

  it('includes the reason of a rejected request', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();
    await managementClient.rejectTenancy(tenancyId, { reason: 'เลือกห้องผิด' });

    expect((await tenantClient.getUser()).tenancy).toMatchObject({
      status: 'rejected',
      rejectReason: 'เลือกห้องผิด',
    });
  });

  it('reports readable bills of an ended tenancy while a new request is pending', async () => {
    const { tenantClient, managementClient, landlord, room, tenancyId } = await createUnpaidBill();
    await managementClient.endTenancy(tenancyId, { allowUnpaidBills: true });
    await tenantClient.requestTenancy({ propertyCode: landlord.propertyCode, roomId: room.id });

    expect(await tenantClient.getUser()).toMatchObject({
      tenancy: { status: 'pending' },
      hasBillHistory: true,
    });
    expect((await tenantClient.listBills()).items).toHaveLength(1);
  });

  it('reports no bill history for a tenancy that ended without bills', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);

    expect(await tenantClient.getUser()).toMatchObject({ hasBillHistory: false });
  });

  it('reports no bill history once the only bill is deleted', async () => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();
    await managementClient.deleteBill(bill.id);

    expect(await tenantClient.getUser()).toMatchObject({ hasBillHistory: false });
  });
});

describe('PATCH /me', () => {
  it('normalizes input as Thai users type it', async () => {
    const { tenantClient } = await createSignedInUser();

    await tenantClient.updateUser({ displayName: ' ผู้เช่า  ห้อง ๒๐๔ 🏠', phone: '๐๘๑-๒๓๔-๕๖๗๘' });

    expect(await tenantClient.getUser()).toMatchObject({
      displayName: 'ผู้เช่า ห้อง ๒๐๔ 🏠',
      phone: '0812345678',
    });
  });

  it.each([null, '', ' '])('clears the phone number with %j', async (phone) => {
    const { tenantClient } = await createSignedInUser();
    await tenantClient.updateUser({ phone: '0812345678' });

    expect(await tenantClient.updateUser({ phone })).toMatchObject({ phone: null });
  });

  it('keeps the fields that the request omits', async () => {
    const { tenantClient } = await createSignedInUser();
    const user = await tenantClient.updateUser({
      phone: '0812345678',
      locale: 'en',
      notifyPrefs: { bills: false },
    });

    expect(await tenantClient.updateUser({})).toEqual(user);
  });

  it('does not change the e-mail address', async () => {
    const { email, tenantClient } = await createSignedInUser();

    expect(await tenantClient.patch('/me', { email: 'other@example.com' })).toMatchObject({ email });
  });

  it('refuses a blank name', async () => {
    const { tenantClient } = await createSignedInUser();

    await expect(tenantClient.updateUser({ displayName: ' \u200B' })).rejects.toMatchObject({
      status: 400,
      fields: { displayName: 'Must not be blank.' },
    });
  });

  it('merges concurrent changes of different notifyPrefs', async () => {
    const { tenantClient } = await createSignedInUser();
    const names = ['bills', 'reminders', 'packages', 'repairs'];

    await Promise.all(names.map((name) => tenantClient.updateUser({ notifyPrefs: { [name]: false } })));

    expect((await tenantClient.getUser()).notifyPrefs).toEqual({
      bills: false,
      reminders: false,
      packages: false,
      repairs: false,
      notices: true,
    });
  });

  it("records tenant_updated for a pending tenant's new name", async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();

    await tenantClient.updateUser({ displayName: 'ผู้เช่าชื่อใหม่' });

    expect(await listLaterEvents(managementClient)).toMatchObject([
      { type: 'tenant_updated', resourceId: tenancyId },
    ]);
  });

  it("records tenant_updated for an approved tenant's new phone number", async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();

    await tenantClient.updateUser({ phone: '081-234-5678' });

    expect(await listLaterEvents(managementClient)).toMatchObject([
      { type: 'tenant_updated', resourceId: tenancyId },
    ]);
  });

  it('records no event while name and phone number stay the same', async () => {
    const { tenantClient, managementClient } = await createApprovedTenant();

    await tenantClient.updateUser({ displayName: 'ผู้เช่าทดสอบ', phone: '', locale: 'en' });

    expect(await listLaterEvents(managementClient)).toEqual([]);
  });

  it('records no event for an ended tenancy', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);

    await tenantClient.updateUser({ displayName: 'ผู้เช่าชื่อใหม่' });

    expect(await listLaterEvents(managementClient)).toEqual([]);
  });
});

describe('POST /me/deletion', () => {
  it('returns 200 and the user with the request time', async () => {
    const { tenantClient } = await createSignedInUser();

    const response = await tenantClient.sendRequest({ method: 'POST', url: '/me/deletion' });

    expect(response).toMatchObject({ status: 200, data: { deletionRequestedAt: clock.now().toISOString() } });
  });

  it('keeps the first request time on a repeat', async () => {
    const { tenantClient } = await createSignedInUser();
    const user = await tenantClient.post('/me/deletion');
    clock.advanceTime({ days: 1 });

    expect(await tenantClient.post('/me/deletion')).toEqual(user);
  });

  it('records one event for 20 concurrent requests', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();

    await countOutcomes(startConcurrently(() => tenantClient.post('/me/deletion')));

    expect(await listLaterEvents(managementClient)).toMatchObject([
      { type: 'deletion_requested', resourceId: tenancyId },
    ]);
  });

  it('records the event for a tenant who has moved out', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);

    await tenantClient.post('/me/deletion');

    expect(await listLaterEvents(managementClient)).toMatchObject([{ type: 'deletion_requested' }]);
  });
});

describe('DELETE /me/deletion', () => {
  it('clears the request', async () => {
    const { tenantClient } = await createSignedInUser();
    await tenantClient.post('/me/deletion');

    expect(await tenantClient.delete('/me/deletion')).toMatchObject({ deletionRequestedAt: null });
  });

  it('records one event for 20 concurrent requests', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await tenantClient.post('/me/deletion');

    await countOutcomes(startConcurrently(() => tenantClient.delete('/me/deletion')));

    expect(await listLaterEvents(managementClient)).toMatchObject([
      { type: 'deletion_requested' },
      { type: 'deletion_cancelled', resourceId: tenancyId },
    ]);
  });
});
