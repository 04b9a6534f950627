import { describe, expect, it } from 'vitest';

import {
  createPaidBill,
  createSubmittedSlip,
  createUnpaidBill,
  listStoredNotifications,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('POST /management/bills/:id/payment', () => {
  it('pays the bill and issues a receipt', async () => {
    const { managementClient, bill } = await createUnpaidBill();

    expect(await managementClient.recordPayment(bill.id)).toMatchObject({
      status: 'paid',
      amountDue: '0.00',
      paidAt: clock.now().toISOString(),
      receipt: { number: 'HD-000001', amount: '5654.00' },
    });
  });

  it('accepts the submitted slips', async () => {
    const { managementClient, bill } = await createSubmittedSlip();

    expect((await managementClient.recordPayment(bill.id)).slips).toMatchObject([{ state: 'accepted' }]);
  });

  it('changes nothing when repeated', async () => {
    const { managementClient, userId, bill } = await createUnpaidBill();
    const paidBill = await managementClient.recordPayment(bill.id);
    clock.advanceTime({ minutes: 1 });

    expect(await managementClient.recordPayment(bill.id)).toEqual(paidBill);
    expect(await listStoredNotifications(userId, 'payment_confirmed')).toHaveLength(1);
  });

  it('refuses an amount, so that a part payment does not pay the whole bill', async () => {
    const { managementClient, bill } = await createUnpaidBill();

    const request = managementClient.post(`/bills/${bill.id}/payment`, { amount: '3000' });

    await expect(request).rejects.toMatchObject({
      status: 400,
      fields: { body: expect.stringContaining('amount') },
    });
  });

  it('refuses a deleted bill', async () => {
    const { managementClient, bill } = await createUnpaidBill();
    await managementClient.deleteBill(bill.id);

    await expect(managementClient.recordPayment(bill.id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('DELETE /management/bills/:id/payment', () => {
  it('returns the bill to unpaid and rejects its accepted slip', async () => {
    const { managementClient, bill } = await createPaidBill();

    expect(await managementClient.reversePayment(bill.id)).toMatchObject({
      status: 'unpaid',
      amountDue: '5654.00',
      paidAt: null,
      receipt: null,
      slips: [{ state: 'rejected', reversedAt: clock.now().toISOString() }],
    });
  });

  it('voids the receipt and keeps its number', async () => {
    const { tenantClient, managementClient, bill } = await createPaidBill();

    await managementClient.reversePayment(bill.id);

    expect(await tenantClient.getReceipt(bill.receipt.id)).toEqual({
      ...bill.receipt,
      voidedAt: clock.now().toISOString(),
    });
  });

  it('gives the next payment a new receipt number', async () => {
    const { managementClient, bill } = await createPaidBill();

    await managementClient.reversePayment(bill.id);

    expect((await managementClient.recordPayment(bill.id)).receipt.number).toBe('HD-000002');
  });

  it('notifies the tenant once when repeated', async () => {
    const { managementClient, userId, bill } = await createPaidBill();
    await managementClient.reversePayment(bill.id);

    await managementClient.reversePayment(bill.id);

    expect(await listStoredNotifications(userId, 'bill_updated')).toMatchObject([
      { texts: { en: { title: 'The payment of your January 2027 bill was reversed' } } },
    ]);
  });

  it('refuses a bill that was never paid', async () => {
    const { managementClient, bill } = await createUnpaidBill();

    await expect(managementClient.reversePayment(bill.id)).rejects.toMatchObject({ code: 'BILL_NOT_PAID' });
  });
});
