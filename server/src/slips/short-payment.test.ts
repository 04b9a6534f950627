import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { createSubmittedSlip, listStoredNotifications } from '../testing/fixtures';

const reason = 'amount short';

/** Leaves 654.00 of 5,654.00 due. */
async function createShortPayment() {
  const tenant = await createSubmittedSlip();
  await tenant.managementClient.rejectSlip(tenant.slip.id, { reason, receivedAmount: '5,000' });
  return tenant;
}

function buildCorrection(total) {
  return { dueDate: TEST_BILL.dueDate, lines: [{ kind: 'rent', label: 'ค่าเช่าห้อง', amount: total }] };
}

describe('a rejection with receivedAmount', () => {
  it('lowers amountDue and keeps the total', async () => {
    const { tenantClient, bill } = await createShortPayment();

    expect(await tenantClient.getBill(bill.id)).toMatchObject({
      status: 'unpaid',
      total: '5654.00',
      amountDue: '654.00',
    });
  });

  it('adds to an earlier short payment', async () => {
    const { tenantClient, managementClient, bill } = await createShortPayment();
    const slip = await tenantClient.submitSlip(bill.id);

    await managementClient.rejectSlip(slip.id, { reason, receivedAmount: 653.99 });

    expect(await tenantClient.getBill(bill.id)).toMatchObject({ amountDue: '0.01' });
  });

  it('is refused, and leaves the slip submitted, when it would cover the bill', async () => {
    const { tenantClient, managementClient, bill } = await createShortPayment();
    const slip = await tenantClient.submitSlip(bill.id);

    const request = managementClient.rejectSlip(slip.id, { reason, receivedAmount: '654' });

    await expect(request).rejects.toMatchObject({ code: 'AMOUNT_DUE_NOT_POSITIVE' });
    expect(await managementClient.get(`/slips/${slip.id}`)).toEqual(slip);
  });

  it('reads 0 as no money received', async () => {
    const { managementClient, slip } = await createSubmittedSlip();

    expect(await managementClient.rejectSlip(slip.id, { reason, receivedAmount: 0 })).toMatchObject({
      receivedAmount: null,
    });
  });
});

describe('a bill with a short payment', () => {
  it('gets a receipt for its total', async () => {
    const { managementClient, bill } = await createShortPayment();

    expect(await managementClient.recordPayment(bill.id)).toMatchObject({
      amountDue: '0.00',
      receipt: { amount: '5654.00' },
    });
  });

  it('keeps the short payment when the final payment is reversed', async () => {
    const { managementClient, bill } = await createShortPayment();
    await managementClient.recordPayment(bill.id);

    expect(await managementClient.reversePayment(bill.id)).toMatchObject({ amountDue: '654.00' });
  });

  it('keeps the short payment when corrected', async () => {
    const { managementClient, bill } = await createShortPayment();

    expect(await managementClient.correctBill(bill.id, buildCorrection('5100'))).toMatchObject({
      amountDue: '100.00',
    });
  });

  it('cannot be corrected to a total that is already received', async () => {
    const { managementClient, bill } = await createShortPayment();

    await expect(managementClient.correctBill(bill.id, buildCorrection('5000'))).rejects.toMatchObject({
      code: 'AMOUNT_DUE_NOT_POSITIVE',
    });
    expect(await managementClient.getBill(bill.id)).toMatchObject({ total: bill.total, lines: bill.lines });
  });

  it('cannot be deleted', async () => {
    const { managementClient, bill } = await createShortPayment();

    await expect(managementClient.deleteBill(bill.id)).rejects.toMatchObject({ code: 'BILL_NOT_EDITABLE' });
  });
});

describe('PATCH /management/slips/:id', () => {
  it.each([
    ['500', '5154.00'],
    [null, '5654.00'],
  ])('with receivedAmount %s leaves %s due', async (receivedAmount, amountDue) => {
    const { tenantClient, managementClient, bill, slip } = await createShortPayment();

    await managementClient.patch(`/slips/${slip.id}`, { receivedAmount });

    expect(await tenantClient.getBill(bill.id)).toMatchObject({ amountDue });
  });

  it('notifies the tenant once when repeated', async () => {
    const { managementClient, userId, bill, slip } = await createShortPayment();
    await managementClient.patch(`/slips/${slip.id}`, { receivedAmount: '500' });

    await managementClient.patch(`/slips/${slip.id}`, { receivedAmount: '500' });

    expect(await listStoredNotifications(userId, 'bill_updated')).toMatchObject([{ resourceId: bill.id }]);
  });

  it('refuses an amount that would cover the bill', async () => {
    const { managementClient, slip } = await createShortPayment();

    const request = managementClient.patch(`/slips/${slip.id}`, { receivedAmount: '5654' });

    await expect(request).rejects.toMatchObject({ code: 'AMOUNT_DUE_NOT_POSITIVE' });
  });

  it('refuses a submitted slip', async () => {
    const { managementClient, slip } = await createSubmittedSlip();

    const request = managementClient.patch(`/slips/${slip.id}`, { receivedAmount: '500' });

    await expect(request).rejects.toMatchObject({ code: 'SLIP_NOT_REJECTED' });
  });

  it('refuses a slip of a paid bill', async () => {
    const { managementClient, bill, slip } = await createShortPayment();
    await managementClient.recordPayment(bill.id);

    const request = managementClient.patch(`/slips/${slip.id}`, { receivedAmount: '500' });

    await expect(request).rejects.toMatchObject({ code: 'BILL_ALREADY_PAID' });
  });
});
