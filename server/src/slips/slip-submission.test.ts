import { randomUUID } from 'node:crypto';

import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { createPaidBill, createSubmittedSlip, createUnpaidBill } from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('POST /bills/:id/slips', () => {
  it('marks the bill slip_submitted and leaves amountDue unchanged', async () => {
    const { tenantClient, bill } = await createUnpaidBill();

    const slip = await tenantClient.submitSlip(bill.id, { amount: '5000' });

    expect(await tenantClient.getBill(bill.id)).toMatchObject({
      status: 'slip_submitted',
      amountDue: '5654.00',
      slips: [{ id: slip.id, state: 'submitted' }],
    });
  });

  it('stores the typed amount and transfer time', async () => {
    const { tenantClient, bill } = await createUnpaidBill();

    const slip = await tenantClient.submitSlip(bill.id, {
      amount: '฿๕,๖๕๔',
      transferredAt: '2027-01-05T08:12:00+07:00',
    });

    expect(slip).toMatchObject({ amount: '5654.00', transferredAt: '2027-01-05T01:12:00.000Z' });
  });

  it('accepts a slip for an overdue bill', async () => {
    const { tenantClient, bill } = await createUnpaidBill();
    clock.setTime('2027-01-20T10:00:00+07:00');

    expect(await tenantClient.submitSlip(bill.id)).toMatchObject({ state: 'submitted' });
  });

  it('refuses a paid bill', async () => {
    const { tenantClient, bill } = await createPaidBill();

    await expect(tenantClient.submitSlip(bill.id)).rejects.toMatchObject({ code: 'BILL_ALREADY_PAID' });
  });

  it('refuses a fourth pending slip', async () => {
    const { tenantClient, bill } = await createSubmittedSlip();
    await tenantClient.submitSlip(bill.id);
    await tenantClient.submitSlip(bill.id);

    await expect(tenantClient.submitSlip(bill.id)).rejects.toMatchObject({ code: 'SLIP_LIMIT_EXCEEDED' });
  });

  it('does not count a cancelled slip against the limit', async () => {
    const { tenantClient, bill, slip } = await createSubmittedSlip();
    await tenantClient.submitSlip(bill.id);
    await tenantClient.submitSlip(bill.id);
    await tenantClient.cancelSlip(slip.id);

    expect(await tenantClient.submitSlip(bill.id)).toMatchObject({ state: 'submitted' });
  });

  it('answers a repeat with 200 after the bill is paid', async () => {
    const { tenantClient, bill, slip } = await createPaidBill();
    const data = { id: slip.id, imageKey: slip.imageKey };

    const response = await tenantClient.sendRequest({ method: 'POST', url: `/bills/${bill.id}/slips`, data });

    expect(response).toMatchObject({ status: 200, data: slip });
  });

  it("refuses the id of another bill's slip and leaves the bill unpaid", async () => {
    const { tenantClient, managementClient, tenancyId, slip } = await createSubmittedSlip();
    const nextBill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, period: '2027-02' });

    await expect(tenantClient.submitSlip(nextBill.id, { id: slip.id })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
    expect(await tenantClient.getBill(nextBill.id)).toEqual(nextBill);
  });

  it("refuses another tenant's image", async () => {
    const { landlord, slip } = await createSubmittedSlip();
    const { tenantClient, bill } = await createUnpaidBill({ landlord, roomNumber: '205' });

    await expect(tenantClient.submitSlip(bill.id, { imageKey: slip.imageKey })).rejects.toMatchObject({
      status: 404,
      code: 'MEDIA_NOT_FOUND',
    });
  });
});

describe('POST /slips/:id/cancel', () => {
  it('rejects the slip and returns the bill to unpaid', async () => {
    const { tenantClient, bill, slip } = await createSubmittedSlip();

    await tenantClient.cancelSlip(slip.id);

    expect(await tenantClient.getBill(bill.id)).toMatchObject({
      status: 'unpaid',
      slips: [{ state: 'rejected', rejectReason: null, cancelledAt: clock.now().toISOString() }],
    });
  });

  it('changes nothing when repeated', async () => {
    const { tenantClient, slip } = await createSubmittedSlip();
    const cancelledSlip = await tenantClient.cancelSlip(slip.id);
    clock.advanceTime({ minutes: 1 });

    expect(await tenantClient.cancelSlip(slip.id)).toEqual(cancelledSlip);
  });

  it('refuses an accepted slip', async () => {
    const { tenantClient, slip } = await createPaidBill();

    await expect(tenantClient.cancelSlip(slip.id)).rejects.toMatchObject({ code: 'SLIP_NOT_SUBMITTED' });
  });
});

describe('GET /management/slips', () => {
  it('filters by state', async () => {
    const { managementClient, landlord, slip } = await createSubmittedSlip();
    await createPaidBill({ landlord, roomNumber: '205' });

    expect((await managementClient.listSlips({ state: 'submitted' })).items).toEqual([slip]);
  });

  it('pages newest first', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();
    clock.advanceTime({ seconds: 1 });
    const laterSlip = await tenantClient.submitSlip(bill.id, { id: randomUUID() });

    const firstPage = await managementClient.listSlips({ limit: 1 });
    const lastPage = await managementClient.listSlips({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([laterSlip]);
    expect(lastPage).toEqual({ items: [slip], nextCursor: null });
  });
});
