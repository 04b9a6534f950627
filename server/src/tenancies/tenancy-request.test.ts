import { describe, expect, it } from 'vitest';

import { runDuringWrite } from '../testing/account-fixtures';
import {
  createApprovedTenant,
  createLandlord,
  createPendingTenant,
  createRoomRequest,
  createSignedInUser,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';
import { deleteUser } from '../users/user.repository';

describe('POST /tenancy-requests', () => {
  it('creates a pending request', async () => {
    const { managementClient, propertyCode } = await createLandlord();
    const room = await managementClient.createRoom({ number: '204' });
    const { tenantClient } = await createSignedInUser();

    const response = await tenantClient.sendRequest({
      method: 'POST',
      url: '/tenancy-requests',
      data: { propertyCode, roomId: room.id },
    });

    expect(response).toMatchObject({ status: 201, data: { status: 'pending', room, decidedAt: null } });
  });

  it('answers a repeat with 200 and the current state', async () => {
    const { tenantClient, landlord, room, tenancyId } = await createApprovedTenant();
    const data = { id: tenancyId, propertyCode: landlord.propertyCode, roomId: room.id };

    const response = await tenantClient.sendRequest({ method: 'POST', url: '/tenancy-requests', data });

    expect(response).toMatchObject({ status: 200, data: { id: tenancyId, status: 'approved' } });
  });

  it('refuses the id of a request for another room', async () => {
    const { tenantClient, managementClient, landlord, tenancyId } = await createPendingTenant();
    const room = await managementClient.createRoom({ number: '205' });
    const body = { id: tenancyId, propertyCode: landlord.propertyCode, roomId: room.id };

    await expect(tenantClient.requestTenancy(body)).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  it('refuses a user whose account is deleted during the request', async () => {
    const { managementClient, propertyCode } = await createLandlord();
    const room = await managementClient.createRoom({ number: '204' });
    const { tenantClient, userId } = await createSignedInUser();

    const request = runDuringWrite(
      (transaction) => deleteUser(transaction, userId),
      () => tenantClient.requestTenancy({ propertyCode, roomId: room.id }),
    );

    await expect(request).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('tells the new landlord of a deletion that the user requested earlier', async () => {
    const { managementClient, propertyCode } = await createLandlord();
    const room = await managementClient.createRoom({ number: '204' });
    const { tenantClient } = await createSignedInUser();
    await tenantClient.post('/me/deletion');

    const tenancy = await tenantClient.requestTenancy({ propertyCode, roomId: room.id });

    expect((await managementClient.listEvents()).items).toMatchObject([
      { type: 'tenancy_requested' },
      { type: 'deletion_requested', resourceId: tenancy.id },
    ]);
  });

  it.each([
    ['pending', createPendingTenant],
    ['approved', createApprovedTenant],
  ])('refuses a user whose tenancy is %s', async (_status, createTenant) => {
    const { tenantClient, managementClient, landlord } = await createTenant();
    const room = await managementClient.createRoom({ number: '205' });

    const request = tenantClient.requestTenancy({ propertyCode: landlord.propertyCode, roomId: room.id });

    await expect(request).rejects.toMatchObject({ code: 'TENANCY_ALREADY_ACTIVE' });
  });

  it('refuses a room with an approved tenancy', async () => {
    const { landlord, room } = await createApprovedTenant();

    await expect(createRoomRequest(landlord, room.id)).rejects.toMatchObject({ code: 'ROOM_UNAVAILABLE' });
  });

  it("refuses a room with another property's code", async () => {
    const { room } = await createPendingTenant();

    await expect(createRoomRequest(await createLandlord(), room.id)).rejects.toMatchObject({ status: 404 });
  });

  it('gives a pending user no access to bills', async () => {
    const { tenantClient } = await createPendingTenant();

    await expect(tenantClient.listBills()).rejects.toMatchObject({ status: 403, code: 'TENANCY_REQUIRED' });
  });
});

describe('POST /tenancy-requests/:id/cancel', () => {
  it('lets the user request again', async () => {
    const { tenantClient, landlord, room, tenancyId } = await createPendingTenant();
    await tenantClient.cancelTenancy(tenancyId);

    const tenancy = await tenantClient.requestTenancy({
      propertyCode: landlord.propertyCode,
      roomId: room.id,
    });

    expect(tenancy.status).toBe('pending');
  });

  it('changes nothing when repeated', async () => {
    const { tenantClient, tenancyId } = await createPendingTenant();
    const tenancy = await tenantClient.cancelTenancy(tenancyId);
    clock.advanceTime({ minutes: 1 });

    expect(await tenantClient.cancelTenancy(tenancyId)).toEqual({ ...tenancy, status: 'cancelled' });
  });

  it('refuses an approved tenancy', async () => {
    const { tenantClient, tenancyId } = await createApprovedTenant();

    await expect(tenantClient.cancelTenancy(tenancyId)).rejects.toMatchObject({
      code: 'TENANCY_NOT_PENDING',
    });
  });
});

describe('GET /management/tenancies', () => {
  it("includes the room and the tenant's contact details", async () => {
    const { managementClient, room, email } = await createPendingTenant();

    expect((await managementClient.listTenancies()).items).toMatchObject([
      { room, tenant: { displayName: 'ผู้เช่าทดสอบ', email, phone: null } },
    ]);
  });

  it('filters by status', async () => {
    const { managementClient, landlord, tenancyId } = await createPendingTenant();
    await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await managementClient.listTenancies({ status: 'pending' })).items).toMatchObject([
      { id: tenancyId },
    ]);
  });

  it('pages requests of the same instant, newest first', async () => {
    const { managementClient, landlord, room, tenancyId } = await createPendingTenant();
    const laterRequest = await createRoomRequest(landlord, room.id);

    const firstPage = await managementClient.listTenancies({ limit: 1 });
    const lastPage = await managementClient.listTenancies({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: laterRequest.tenancyId }]);
    expect(lastPage).toMatchObject({ items: [{ id: tenancyId }], nextCursor: null });
  });
});
