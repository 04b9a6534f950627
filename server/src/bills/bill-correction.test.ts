import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createPaidBill,
  createSubmittedSlip,
  createUnpaidBill,
  listStoredNotifications,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

const CORRECTION = { dueDate: '2027-01-15', lines: [{ kind: 'rent', label: 'ค่าเช่าห้อง', amount: '4000' }] };
const UNEDITABLE_BILLS = [
  ['slip_submitted', createSubmittedSlip],
  ['paid', createPaidBill],
];

describe('PUT /management/bills/:id', () => {
  it('replaces the lines, total and due date of an overdue bill', async () => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();
    clock.setTime('2027-01-12T09:00:00+07:00');

    await managementClient.correctBill(bill.id, CORRECTION);

    expect(await tenantClient.getBill(bill.id)).toMatchObject({
      status: 'unpaid',
      dueDate: '2027-01-15',
      total: '4000.00',
      lines: [{ amount: '4000.00' }],
    });
  });

  it('notifies the tenant of the new amount', async () => {
    const { managementClient, userId, bill } = await createUnpaidBill();

    await managementClient.correctBill(bill.id, CORRECTION);

    expect(await listStoredNotifications(userId, 'bill_updated')).toMatchObject([
      { resourceId: bill.id, texts: { en: { body: '฿4,000.00 is due on 15 Jan 2027.' } } },
    ]);
  });

  it('changes nothing for the values that the bill has', async () => {
    const { managementClient, userId, bill } = await createUnpaidBill();
    const { dueDate, lines } = TEST_BILL;

    expect(await managementClient.correctBill(bill.id, { dueDate, lines })).toEqual(bill);
    expect(await listStoredNotifications(userId, 'bill_updated')).toEqual([]);
  });

  it.each(UNEDITABLE_BILLS)('refuses a bill that is %s', async (_status, createBill) => {
    const { managementClient, bill } = await createBill();

    await expect(managementClient.correctBill(bill.id, CORRECTION)).rejects.toMatchObject({
      code: 'BILL_NOT_EDITABLE',
    });
  });

  it('ends access to a meter photo that it removes', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    const meterPhotoKey = await managementClient.uploadMedia('meter', SAMPLE_IMAGE);
    const lines = [{ ...TEST_BILL.lines[1], meterPhotoKey }];
    const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });

    await managementClient.correctBill(bill.id, CORRECTION);

    await expect(tenantClient.downloadMedia(meterPhotoKey)).rejects.toMatchObject({ status: 404 });
  });

  it('keeps access to a photo that two of its lines still show', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    const meterPhotoKey = await managementClient.uploadMedia('meter', SAMPLE_IMAGE);
    const lines = TEST_BILL.lines.slice(1, 3).map((line) => ({ ...line, meterPhotoKey }));
    const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });

    await managementClient.correctBill(bill.id, { ...CORRECTION, lines });

    expect((await tenantClient.downloadMedia(meterPhotoKey)).contentType).toMatch(/^image\//);
  });
});

describe('DELETE /management/bills/:id', () => {
  it('hides the bill from its tenant', async () => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();

    await managementClient.deleteBill(bill.id);

    expect((await tenantClient.listBills()).items).toEqual([]);
    await expect(tenantClient.getBill(bill.id)).rejects.toMatchObject({ status: 404 });
  });

  it("removes the bill's notifications", async () => {
    const { managementClient, userId, bill } = await createUnpaidBill();

    await managementClient.deleteBill(bill.id);

    expect(await listStoredNotifications(userId, 'bill_issued')).toEqual([]);
  });

  it('frees the period for a new bill', async () => {
    const { managementClient, tenancyId, bill } = await createUnpaidBill();

    await managementClient.deleteBill(bill.id);

    expect(await managementClient.issueBill({ ...TEST_BILL, tenancyId })).toMatchObject({
      period: bill.period,
      deletedAt: null,
    });
  });

  it('answers a repeat with 204', async () => {
    const { managementClient, bill } = await createUnpaidBill();
    await managementClient.deleteBill(bill.id);

    const response = await managementClient.sendRequest({ method: 'DELETE', url: `/bills/${bill.id}` });

    expect(response.status).toBe(204);
  });

  it.each(UNEDITABLE_BILLS)('refuses a bill that is %s', async (_status, createBill) => {
    const { managementClient, bill } = await createBill();

    await expect(managementClient.deleteBill(bill.id)).rejects.toMatchObject({ code: 'BILL_NOT_EDITABLE' });
  });
});
