import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createPaidBill,
  createSubmittedSlip,
  createUnpaidBill,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('an unpaid bill due on 11 January', () => {
  it.each([
    ['2027-01-11T23:59:59.999+07:00', 'unpaid', 'overdue'],
    ['2027-01-12T00:00:00+07:00', 'overdue', 'unpaid'],
  ])('at %s is listed as %s, not as %s', async (time, status, otherStatus) => {
    const { tenantClient, bill } = await createUnpaidBill();

    clock.setTime(time);

    expect((await tenantClient.listBills({ status })).items).toMatchObject([{ id: bill.id, status }]);
    expect((await tenantClient.listBills({ status: otherStatus })).items).toEqual([]);
  });

  it('is not overdue while a slip is submitted', async () => {
    const { tenantClient, bill } = await createSubmittedSlip();

    clock.setTime('2027-01-12T00:00:00+07:00');

    expect(await tenantClient.getBill(bill.id)).toMatchObject({ status: 'slip_submitted' });
  });
});

describe('GET /bills', () => {
  it('returns whole bills, with lines, slips and receipt', async () => {
    const { tenantClient, managementClient, tenancyId, bill } = await createPaidBill();
    const nextBill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, period: '2027-02' });

    expect(await tenantClient.listBills()).toEqual({ items: [nextBill, bill], nextCursor: null });
  });

  it('pages by period, whatever the order of issue', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    for (const period of ['2026-12', '2027-01', '2026-11']) {
      await managementClient.issueBill({ ...TEST_BILL, tenancyId, period });
    }

    const firstPage = await tenantClient.listBills({ limit: 2 });
    const lastPage = await tenantClient.listBills({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ period: '2027-01' }, { period: '2026-12' }]);
    expect(lastPage).toMatchObject({ items: [{ period: '2026-11' }], nextCursor: null });
  });

  it('repeats no bill when one is issued between two pages', async () => {
    const { tenantClient, managementClient, tenancyId, bill } = await createUnpaidBill();
    await managementClient.issueBill({ ...TEST_BILL, tenancyId, isFinal: true });
    const { nextCursor } = await tenantClient.listBills({ limit: 1 });

    await managementClient.issueBill({ ...TEST_BILL, tenancyId, period: '2027-02' });

    expect((await tenantClient.listBills({ cursor: nextCursor })).items).toEqual([bill]);
  });

  it.each([
    ['cursor', 'page-2'],
    ['limit', 0],
    ['limit', 101],
    ['status', 'late'],
  ])('refuses %s=%s', async (name, value) => {
    const { tenantClient } = await createApprovedTenant();

    await expect(tenantClient.listBills({ [name]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [name]: expect.any(String) },
    });
  });
});

describe('GET /management/bills', () => {
  async function createBillOfEachStatus() {
    const { managementClient, tenancyId } = await createSubmittedSlip();
    const issueBill = (period) =>
      managementClient.issueBill({ ...TEST_BILL, tenancyId, period, dueDate: `${period}-11` });
    const paidBill = await issueBill('2026-11');
    await managementClient.recordPayment(paidBill.id);
    await issueBill('2026-12');
    await issueBill('2027-02');
    return { managementClient };
  }

  it.each([
    [{ status: 'unpaid' }, ['unpaid']],
    [{ status: 'overdue' }, ['overdue']],
    [{ status: 'slip_submitted' }, ['slip_submitted']],
    [{ status: 'paid' }, ['paid']],
    [{ isPaid: true }, ['paid']],
    [{ isPaid: false }, ['unpaid', 'slip_submitted', 'overdue']],
  ])('filters by %j', async (query, expectedStatuses) => {
    const { managementClient } = await createBillOfEachStatus();

    const { items } = await managementClient.listBills(query);

    expect(items.map((bill) => bill.status)).toEqual(expectedStatuses);
  });

  it('filters by tenancy', async () => {
    const { managementClient, landlord, tenancyId, bill } = await createUnpaidBill();
    await createUnpaidBill({ landlord, roomNumber: '205' });

    expect((await managementClient.listBills({ tenancyId })).items).toEqual([bill]);
  });
});
