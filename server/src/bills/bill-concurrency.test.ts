import { randomUUID } from 'node:crypto';

import { sumAmounts } from '@hongdee/contract/money';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import {
  createApprovedTenant,
  createLandlord,
  createSubmittedSlip,
  createUnpaidBill,
  listStoredNotifications,
} from '../testing/fixtures';

describe('20 bill requests at once', () => {
  it('issues one bill for a period', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    const outcomes = await countOutcomes(
      startConcurrently(() => managementClient.issueBill({ ...TEST_BILL, tenancyId })),
    );

    expect(outcomes).toEqual({ succeeded: 1, BILL_ALREADY_EXISTS: 19 });
  });

  it('notifies once for repeats of one bill', async () => {
    const { managementClient, userId, tenancyId } = await createApprovedTenant();
    const body = { ...TEST_BILL, id: randomUUID(), tenancyId };

    const outcomes = await countOutcomes(startConcurrently(() => managementClient.issueBill(body)));

    expect(outcomes).toEqual({ succeeded: 20 });
    expect(await listStoredNotifications(userId, 'bill_issued')).toHaveLength(1);
  });

  it("numbers a property's receipts consecutively", async () => {
    const landlord = await createLandlord();
    const tenants = await Promise.all(
      startConcurrently((index) => createUnpaidBill({ landlord, roomNumber: String(index) })),
    );

    const bills = await Promise.all(
      tenants.map(({ bill }) => landlord.managementClient.recordPayment(bill.id)),
    );

    const expectedNumbers = tenants.map((_, index) => `HD-${String(index + 1).padStart(6, '0')}`);
    expect(bills.map((bill) => bill.receipt.number).sort()).toEqual(expectedNumbers);
  });

  it('issues one receipt for an accepted slip and an office payment', async () => {
    const { managementClient, bill, slip } = await createSubmittedSlip();

    const outcomes = await countOutcomes(
      startConcurrently((index) =>
        index % 2 === 0 ? managementClient.acceptSlip(slip.id) : managementClient.recordPayment(bill.id),
      ),
    );

    expect(outcomes).toEqual({ succeeded: 20 });
    expect((await managementClient.get('/receipts')).items).toMatchObject([{ number: 'HD-000001' }]);
  });

  it('shows lines that add up to the total during corrections', async () => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();
    const observedBills = [];
    let isWriting = true;

    const corrections = Promise.all(
      startConcurrently((index) =>
        managementClient.correctBill(bill.id, {
          dueDate: bill.dueDate,
          lines: [{ kind: 'rent', label: 'ค่าเช่าห้อง', amount: 4000 + index }],
        }),
      ),
    ).finally(() => (isWriting = false));
    while (isWriting) {
      const [page, detail] = await Promise.all([tenantClient.listBills(), tenantClient.getBill(bill.id)]);
      observedBills.push(...page.items, detail);
    }
    await corrections;

    const lineSums = observedBills.map(({ lines }) => sumAmounts(lines.map((line) => line.amount)));
    expect(lineSums).toEqual(observedBills.map(({ total }) => total));
  });
});
