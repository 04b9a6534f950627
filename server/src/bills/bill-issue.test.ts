import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL, TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createLandlord,
  createPaidBill,
  createPendingTenant,
  createUnpaidBill,
  listStoredNotifications,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('POST /management/bills', () => {
  it('answers 201 with an unpaid bill and the bank account', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    const response = await managementClient.sendRequest({
      method: 'POST',
      url: '/bills',
      data: { ...TEST_BILL, tenancyId },
    });

    expect(response.status).toBe(201);
    expect(response.data).toMatchObject({
      status: 'unpaid',
      dueDate: '2027-01-11',
      total: '5654.00',
      amountDue: '5654.00',
      bankAccount: { bankAccountNo: TEST_PROPERTY.bankAccountNo },
      lines: [{ kind: 'rent' }, { kind: 'water' }, { kind: 'electricity' }, { kind: 'other' }],
      slips: [],
      receipt: null,
    });
  });

  it('notifies the tenant of the amount and due date', async () => {
    const { userId, bill } = await createUnpaidBill();

    expect(await listStoredNotifications(userId, 'bill_issued')).toMatchObject([
      {
        resourceId: bill.id,
        texts: {
          th: { body: 'ยอดที่ต้องชำระ ฿5,654.00 ครบกำหนด 11 ม.ค. 2570' },
          en: { body: '฿5,654.00 is due on 11 Jan 2027.' },
        },
      },
    ]);
  });

  it('reads null as an omitted issuedAt or payment', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, issuedAt: null, payment: null });

    expect(bill).toMatchObject({ status: 'unpaid', issuedAt: clock.now().toISOString() });
  });

  it('answers a repeat with 200 and the current state', async () => {
    const { managementClient, tenancyId, bill } = await createPaidBill();
    const data = { ...TEST_BILL, id: bill.id, tenancyId };

    const response = await managementClient.sendRequest({ method: 'POST', url: '/bills', data });

    expect(response).toMatchObject({ status: 200, data: bill });
  });

  it('does not restore a deleted bill for a repeat', async () => {
    const { managementClient, tenancyId, bill } = await createUnpaidBill();
    await managementClient.deleteBill(bill.id);

    const repeatedBill = await managementClient.issueBill({ ...TEST_BILL, id: bill.id, tenancyId });

    expect(repeatedBill.deletedAt).toBe(clock.now().toISOString());
  });

  it("refuses an earlier bill's id for another period", async () => {
    const { managementClient, tenancyId, bill } = await createUnpaidBill();

    const request = managementClient.issueBill({ ...TEST_BILL, id: bill.id, tenancyId, period: '2027-02' });

    await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  it("refuses the id of another tenancy's bill", async () => {
    const { managementClient, landlord, bill } = await createUnpaidBill();
    const { tenancyId } = await createApprovedTenant({ landlord, roomNumber: '205' });

    const request = managementClient.issueBill({ ...TEST_BILL, id: bill.id, tenancyId });

    await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  it('refuses a second bill for the period', async () => {
    const { managementClient, tenancyId } = await createUnpaidBill();

    await expect(managementClient.issueBill({ ...TEST_BILL, tenancyId })).rejects.toMatchObject({
      code: 'BILL_ALREADY_EXISTS',
    });
  });

  it("allows one final bill beside the period's bill", async () => {
    const { managementClient, tenancyId } = await createUnpaidBill();
    const finalBill = { ...TEST_BILL, tenancyId, isFinal: true };

    expect(await managementClient.issueBill(finalBill)).toMatchObject({ isFinal: true });
    await expect(managementClient.issueBill(finalBill)).rejects.toMatchObject({
      code: 'BILL_ALREADY_EXISTS',
    });
  });

  it('refuses a pending tenancy', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    await expect(managementClient.issueBill({ ...TEST_BILL, tenancyId })).rejects.toMatchObject({
      code: 'TENANCY_NOT_APPROVED',
    });
  });

  it('names each field with a Buddhist year', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const message = expect.stringContaining('Buddhist year');

    const request = managementClient.issueBill({
      ...TEST_BILL,
      tenancyId,
      period: '2571-02',
      dueDate: '2571-02-29',
    });

    await expect(request).rejects.toMatchObject({ fields: { period: message, dueDate: message } });
  });

  it('creates nothing when a meter photo belongs to another property', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const otherLandlord = await createLandlord();
    const meterPhotoKey = await otherLandlord.managementClient.uploadMedia('meter', SAMPLE_IMAGE);
    const lines = [{ ...TEST_BILL.lines[1], meterPhotoKey }];

    await expect(managementClient.issueBill({ ...TEST_BILL, tenancyId, lines })).rejects.toMatchObject({
      code: 'MEDIA_NOT_FOUND',
    });
    expect((await managementClient.listBills()).items).toEqual([]);
  });
});

describe('importing a paid bill', () => {
  const payment = { paidAt: '2026-06-03T09:00:00+07:00', receiptNumber: 'RC-6906/012' };
  const paidBill = {
    ...TEST_BILL,
    period: '2026-06',
    dueDate: '2026-06-05',
    issuedAt: '2026-06-01T09:00:00+07:00',
    payment,
  };

  it("keeps the landlord's dates and receipt number", async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    expect(await managementClient.issueBill({ ...paidBill, tenancyId })).toMatchObject({
      status: 'paid',
      issuedAt: '2026-06-01T02:00:00.000Z',
      paidAt: '2026-06-03T02:00:00.000Z',
      receipt: { number: 'RC-6906/012', issuedAt: '2026-06-03T02:00:00.000Z', amount: '5654.00' },
    });
  });

  it('dates the bill at its payment when issuedAt is omitted', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    const bill = await managementClient.issueBill({ ...paidBill, tenancyId, issuedAt: undefined });

    expect(bill.issuedAt).toBe('2026-06-03T02:00:00.000Z');
  });

  it('notifies nobody', async () => {
    const { managementClient, userId, tenancyId } = await createApprovedTenant();

    await managementClient.issueBill({ ...paidBill, tenancyId });

    expect(await listStoredNotifications(userId, 'bill_issued')).toEqual([]);
    expect(await listStoredNotifications(userId, 'payment_confirmed')).toEqual([]);
  });

  it('creates nothing when the receipt number is taken', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.issueBill({ ...paidBill, tenancyId });

    const request = managementClient.issueBill({ ...paidBill, tenancyId, period: '2026-07' });

    await expect(request).rejects.toMatchObject({ code: 'RECEIPT_NUMBER_TAKEN' });
    expect((await managementClient.listBills()).items).toHaveLength(1);
  });

  it('refuses a number that the server could issue later', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    const request = managementClient.issueBill({
      ...paidBill,
      tenancyId,
      payment: { ...payment, receiptNumber: 'HD-000001' },
    });

    await expect(request).rejects.toMatchObject({
      fields: { 'payment.receiptNumber': expect.stringContaining('reserved') },
    });
  });
});
