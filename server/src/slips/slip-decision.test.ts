import { describe, expect, it } from 'vitest';

import { createPaidBill, createSubmittedSlip, listStoredNotifications } from '../testing/fixtures';

describe('POST /management/slips/:id/accept', () => {
  it('pays the bill and issues a receipt for its total', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();

    await managementClient.acceptSlip(slip.id);

    expect(await tenantClient.getBill(bill.id)).toMatchObject({
      status: 'paid',
      amountDue: '0.00',
      receipt: { number: 'HD-000001', amount: '5654.00' },
    });
  });

  it("accepts the bill's other submitted slips, and no cancelled one", async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();
    await tenantClient.submitSlip(bill.id);
    const mistakenSlip = await tenantClient.submitSlip(bill.id);
    await tenantClient.cancelSlip(mistakenSlip.id);

    await managementClient.acceptSlip(slip.id);

    const { slips } = await tenantClient.getBill(bill.id);
    expect(slips.map(({ state }) => state)).toEqual(['rejected', 'accepted', 'accepted']);
  });

  it('notifies the tenant once when repeated', async () => {
    const { managementClient, userId, bill, slip } = await createPaidBill();

    await managementClient.acceptSlip(slip.id);

    expect(await listStoredNotifications(userId, 'payment_confirmed')).toMatchObject([
      { resourceId: bill.id },
    ]);
  });

  it('refuses a slip that was rejected', async () => {
    const { managementClient, slip } = await createSubmittedSlip();
    await managementClient.rejectSlip(slip.id, { reason: 'amount short' });

    await expect(managementClient.acceptSlip(slip.id)).rejects.toMatchObject({
      status: 409,
      code: 'SLIP_NOT_SUBMITTED',
    });
  });

  it('refuses a receivedAmount, so that a short payment does not pay the whole bill', async () => {
    const { managementClient, slip } = await createSubmittedSlip();

    const request = managementClient.post(`/slips/${slip.id}/accept`, { receivedAmount: '5000' });

    await expect(request).rejects.toMatchObject({ status: 400 });
  });
});

describe('POST /management/slips/:id/reject', () => {
  it('returns the bill to unpaid and shows the reason', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();

    await managementClient.rejectSlip(slip.id, { reason: 'amount short' });

    expect(await tenantClient.getBill(bill.id)).toMatchObject({
      status: 'unpaid',
      amountDue: '5654.00',
      slips: [{ state: 'rejected', rejectReason: 'amount short' }],
    });
  });

  it('keeps the bill slip_submitted while another slip is pending', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();
    await tenantClient.submitSlip(bill.id);

    await managementClient.rejectSlip(slip.id, { reason: 'blurred' });

    expect(await tenantClient.getBill(bill.id)).toMatchObject({ status: 'slip_submitted' });
  });

  it('sends the reason and the remaining amount once when repeated', async () => {
    const { managementClient, userId, bill, slip } = await createSubmittedSlip();
    await managementClient.rejectSlip(slip.id, { reason: 'amount short', receivedAmount: '5,000' });

    await managementClient.rejectSlip(slip.id, { reason: 'amount short', receivedAmount: 5000 });

    expect(await listStoredNotifications(userId, 'slip_rejected')).toMatchObject([
      { resourceId: bill.id, texts: { en: { body: 'amount short · ฿654.00 is still due.' } } },
    ]);
  });

  it.each([{ reason: 'blurred' }, { reason: 'amount short', receivedAmount: '5000' }])(
    'refuses a repeat with %j',
    async (body) => {
      const { managementClient, slip } = await createSubmittedSlip();
      await managementClient.rejectSlip(slip.id, { reason: 'amount short' });

      await expect(managementClient.rejectSlip(slip.id, body)).rejects.toMatchObject({ status: 409 });
    },
  );

  it('refuses an accepted slip', async () => {
    const { managementClient, slip } = await createPaidBill();

    await expect(managementClient.rejectSlip(slip.id, { reason: 'blurred' })).rejects.toMatchObject({
      code: 'SLIP_NOT_SUBMITTED',
    });
  });
});
