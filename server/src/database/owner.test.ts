import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createLandlord,
  createPaidBill,
  createPendingTenant,
  createSignedInUser,
  createSubmittedSlip,
  createUnpaidBill,
} from '../testing/fixtures';

const NOT_FOUND = { status: 404, code: 'NOT_FOUND' };

describe('another tenant of the same property', () => {
  it.each([
    ['read a bill', createUnpaidBill, (client, { bill }) => client.getBill(bill.id)],
    ['attach a slip', createUnpaidBill, (client, { bill }) => client.submitSlip(bill.id)],
    [
      'read a slip by repeating it',
      createSubmittedSlip,
      (client, { bill, slip }) => client.submitSlip(bill.id, { id: slip.id, imageKey: slip.imageKey }),
    ],
    ['cancel a slip', createSubmittedSlip, (client, { slip }) => client.cancelSlip(slip.id)],
    ['read a receipt', createPaidBill, (client, { bill }) => client.getReceipt(bill.receipt.id)],
    ['cancel a request', createPendingTenant, (client, { tenancyId }) => client.cancelTenancy(tenancyId)],
  ])('cannot %s', async (_action, createOwner, sendRequest) => {
    const owner = await createOwner();
    const { tenantClient } = await createApprovedTenant({ landlord: owner.landlord, roomNumber: '205' });

    await expect(sendRequest(tenantClient, owner)).rejects.toMatchObject(NOT_FOUND);
  });

  it('cannot list bills by their tenancyId', async () => {
    const { landlord, tenancyId } = await createUnpaidBill();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.listBills({ tenancyId })).items).toEqual([]);
  });

  it('cannot read a request by repeating it', async () => {
    const { landlord, room, tenancyId } = await createPendingTenant();
    const { tenantClient } = await createSignedInUser();

    const request = tenantClient.requestTenancy({
      id: tenancyId,
      propertyCode: landlord.propertyCode,
      roomId: room.id,
    });

    await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });
});

describe('another property', () => {
  const { dueDate, lines } = TEST_BILL;

  it.each([
    ['read a room', (client, { room }) => client.get(`/rooms/${room.id}`)],
    ['update a room', (client, { room }) => client.patch(`/rooms/${room.id}`, { floor: 9 })],
    ['read a tenancy', (client, { tenancyId }) => client.getTenancy(tenancyId)],
    ['approve a tenancy', (client, { tenancyId }) => client.approveTenancy(tenancyId)],
    ['reject a tenancy', (client, { tenancyId }) => client.rejectTenancy(tenancyId, { reason: 'full' })],
    ['end a tenancy', (client, { tenancyId }) => client.endTenancy(tenancyId)],
    ['issue a bill', (client, { tenancyId }) => client.issueBill({ ...TEST_BILL, tenancyId })],
    [
      'read a bill by repeating it',
      (client, { tenancyId, bill }) => client.issueBill({ ...TEST_BILL, id: bill.id, tenancyId }),
    ],
    ['read a bill', (client, { bill }) => client.getBill(bill.id)],
    ['correct a bill', (client, { bill }) => client.correctBill(bill.id, { dueDate, lines })],
    ['delete a bill', (client, { bill }) => client.deleteBill(bill.id)],
    ['record a payment', (client, { bill }) => client.recordPayment(bill.id)],
    ['reverse a payment', (client, { bill }) => client.reversePayment(bill.id)],
    ['read a slip', (client, { slip }) => client.get(`/slips/${slip.id}`)],
    ['accept a slip', (client, { slip }) => client.acceptSlip(slip.id)],
    ['reject a slip', (client, { slip }) => client.rejectSlip(slip.id, { reason: 'blurred' })],
    ['correct a slip', (client, { slip }) => client.patch(`/slips/${slip.id}`, { receivedAmount: 1 })],
    ['read a receipt', (client, { bill }) => client.get(`/receipts/${bill.receipt.id}`)],
  ])('cannot %s', async (_action, sendRequest) => {
    const owner = await createPaidBill();
    const { managementClient } = await createLandlord();

    await expect(sendRequest(managementClient, owner)).rejects.toMatchObject(NOT_FOUND);
  });

  it.each(['/rooms', '/tenancies', '/bills', '/slips', '/receipts', '/events'])(
    'sees no foreign row in %s',
    async (path) => {
      await createPaidBill();
      const { managementClient } = await createLandlord();

      expect(await managementClient.get(path)).toEqual({ items: [], nextCursor: null });
    },
  );
});
