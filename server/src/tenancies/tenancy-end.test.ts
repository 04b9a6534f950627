import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createLandlord,
  createPaidBill,
  createPendingTenant,
  createRoomRequest,
  createSubmittedSlip,
  createUnpaidBill,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('POST /management/tenancies/:id/end', () => {
  it('ends a tenancy whose bills are paid and marks its room vacant', async () => {
    const { managementClient, tenancyId } = await createPaidBill();

    expect(await managementClient.endTenancy(tenancyId)).toMatchObject({
      status: 'ended',
      endedAt: clock.now().toISOString(),
      room: { occupancy: 'vacant' },
    });
  });

  it.each([
    ['an unpaid bill', createUnpaidBill],
    ['an undecided slip', createSubmittedSlip],
  ])('refuses a tenancy with %s', async (_description, createTenant) => {
    const { managementClient, tenancyId } = await createTenant();

    await expect(managementClient.endTenancy(tenancyId)).rejects.toMatchObject({
      code: 'TENANCY_HAS_UNPAID_BILLS',
    });
  });

  it('ignores a deleted bill', async () => {
    const { managementClient, tenancyId, bill } = await createUnpaidBill();
    await managementClient.deleteBill(bill.id);

    expect(await managementClient.endTenancy(tenancyId)).toMatchObject({ status: 'ended' });
  });

  it('refuses a pending request', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    await expect(managementClient.endTenancy(tenancyId)).rejects.toMatchObject({
      code: 'TENANCY_NOT_APPROVED',
    });
  });

  it("leaves the next tenant's room occupied when repeated", async () => {
    const { managementClient, landlord, room, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);
    const nextTenant = await createRoomRequest(landlord, room.id);
    await managementClient.approveTenancy(nextTenant.tenancyId);

    expect((await managementClient.endTenancy(tenancyId)).room.occupancy).toBe('occupied');
  });
});

describe('an ended tenancy', () => {
  it('keeps its bills and receipts readable', async () => {
    const { tenantClient, managementClient, tenancyId, bill } = await createPaidBill();

    await managementClient.endTenancy(tenancyId);

    expect((await tenantClient.listBills()).items).toEqual([{ ...bill, isReadOnly: true }]);
    expect(await tenantClient.getReceipt(bill.receipt.id)).toEqual(bill.receipt);
  });

  it('refuses a new slip', async () => {
    const { tenantClient, managementClient, tenancyId, bill } = await createUnpaidBill();
    const imageKey = await tenantClient.uploadMedia('slip', SAMPLE_IMAGE);
    await managementClient.endTenancy(tenancyId, { allowUnpaidBills: true });

    await expect(tenantClient.submitSlip(bill.id, { imageKey })).rejects.toMatchObject({
      status: 403,
      code: 'TENANCY_ENDED',
    });
  });

  it('answers the repeat of an earlier slip', async () => {
    const { tenantClient, managementClient, tenancyId, bill, slip } = await createSubmittedSlip();
    await managementClient.endTenancy(tenancyId, { allowUnpaidBills: true });

    expect(await tenantClient.submitSlip(bill.id, { id: slip.id, imageKey: slip.imageKey })).toEqual(slip);
  });

  it('refuses to cancel a slip', async () => {
    const { tenantClient, managementClient, tenancyId, slip } = await createSubmittedSlip();
    await managementClient.endTenancy(tenancyId, { allowUnpaidBills: true });

    await expect(tenantClient.cancelSlip(slip.id)).rejects.toMatchObject({ code: 'TENANCY_ENDED' });
  });

  it('lets the landlord accept its last slip', async () => {
    const { tenantClient, managementClient, tenancyId, bill, slip } = await createSubmittedSlip();
    await managementClient.endTenancy(tenancyId, { allowUnpaidBills: true });

    await managementClient.acceptSlip(slip.id);

    expect(await tenantClient.getBill(bill.id)).toMatchObject({ status: 'paid' });
  });

  it('gets no new bill', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);

    await expect(managementClient.issueBill({ ...TEST_BILL, tenancyId })).rejects.toMatchObject({
      code: 'TENANCY_NOT_APPROVED',
    });
  });

  it("hides its bills from the room's next tenant", async () => {
    const { managementClient, landlord, room, tenancyId } = await createPaidBill();
    await managementClient.endTenancy(tenancyId);
    const nextTenant = await createRoomRequest(landlord, room.id);
    await managementClient.approveTenancy(nextTenant.tenancyId);

    expect((await nextTenant.tenantClient.listBills()).items).toEqual([]);
  });
});

describe('a move to a room of another property', () => {
  async function createMovedTenant() {
    const { tenantClient, landlord, tenancyId } = await createPaidBill();
    await landlord.managementClient.endTenancy(tenancyId);
    const { managementClient, propertyCode } = await createLandlord();
    const room = await managementClient.createRoom({ number: '310' });
    const tenancy = await tenantClient.requestTenancy({ propertyCode, roomId: room.id });
    await managementClient.approveTenancy(tenancy.id);
    await managementClient.issueBill({ ...TEST_BILL, tenancyId: tenancy.id, period: '2027-02' });
    return { tenantClient, managementClient };
  }

  it('shows the tenant the bills of both rooms', async () => {
    const { tenantClient } = await createMovedTenant();

    expect((await tenantClient.listBills()).items).toMatchObject([
      { roomNumber: '310', isReadOnly: false },
      { roomNumber: '204', isReadOnly: true },
    ]);
  });

  it('shows the new landlord no earlier bill', async () => {
    const { managementClient } = await createMovedTenant();

    expect((await managementClient.listBills()).items).toMatchObject([{ roomNumber: '310' }]);
  });
});
