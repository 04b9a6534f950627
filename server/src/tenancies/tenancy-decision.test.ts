import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createPendingTenant,
  createRoomRequest,
  listStoredNotifications,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('POST /management/tenancies/:id/approve', () => {
  it('approves the tenancy and marks its room occupied', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    expect(await managementClient.approveTenancy(tenancyId)).toMatchObject({
      status: 'approved',
      decidedAt: clock.now().toISOString(),
      room: { occupancy: 'occupied' },
    });
  });

  it('notifies the tenant once when repeated', async () => {
    const { managementClient, userId, tenancyId } = await createApprovedTenant();

    await managementClient.approveTenancy(tenancyId);

    expect(await listStoredNotifications(userId, 'tenancy_approved')).toMatchObject([
      { resourceId: tenancyId },
    ]);
  });

  it("rejects the room's other requests and notifies their users", async () => {
    const { managementClient, landlord, room, tenancyId } = await createPendingTenant();
    const otherRequest = await createRoomRequest(landlord, room.id);

    await managementClient.approveTenancy(tenancyId);

    expect(await managementClient.getTenancy(otherRequest.tenancyId)).toMatchObject({
      status: 'rejected',
      rejectReason: null,
    });
    expect(await listStoredNotifications(otherRequest.userId, 'tenancy_rejected')).toMatchObject([
      { resourceId: otherRequest.tenancyId },
    ]);
  });

  it("leaves another room's request pending", async () => {
    const { managementClient, landlord, tenancyId } = await createPendingTenant();

    await createApprovedTenant({ landlord, roomNumber: '205' });

    expect(await managementClient.getTenancy(tenancyId)).toMatchObject({ status: 'pending' });
  });

  it('refuses a field that it would ignore', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();
    const room = await managementClient.createRoom({ number: '205' });

    const request = managementClient.post(`/tenancies/${tenancyId}/approve`, { roomId: room.id });

    await expect(request).rejects.toMatchObject({ code: 'VALIDATION_FAILED' });
  });

  it('refuses a cancelled request', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();
    await tenantClient.cancelTenancy(tenancyId);

    await expect(managementClient.approveTenancy(tenancyId)).rejects.toMatchObject({
      code: 'TENANCY_NOT_PENDING',
    });
  });
});

describe('POST /management/tenancies/:id/reject', () => {
  it('stores the reason', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    expect(await managementClient.rejectTenancy(tenancyId, { reason: 'ผิดห้อง' })).toMatchObject({
      status: 'rejected',
      rejectReason: 'ผิดห้อง',
    });
  });

  it('sends the reason to the tenant once when repeated', async () => {
    const { managementClient, userId, tenancyId } = await createPendingTenant();
    await managementClient.rejectTenancy(tenancyId, { reason: 'ผิดห้อง' });

    await managementClient.rejectTenancy(tenancyId, { reason: 'ผิดห้อง' });

    expect(await listStoredNotifications(userId, 'tenancy_rejected')).toMatchObject([
      { texts: { th: { body: 'ผิดห้อง' } } },
    ]);
  });

  it('refuses a repeat with another reason', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();
    await managementClient.rejectTenancy(tenancyId, { reason: 'ผิดห้อง' });

    await expect(managementClient.rejectTenancy(tenancyId, { reason: 'ห้องเต็ม' })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('refuses a blank reason', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    await expect(managementClient.rejectTenancy(tenancyId, { reason: ' ' })).rejects.toMatchObject({
      fields: { reason: 'Must not be blank.' },
    });
  });
});
