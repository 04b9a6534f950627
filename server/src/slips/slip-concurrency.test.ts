import { randomUUID } from 'node:crypto';

import { addMonthsToPeriod } from '@hongdee/contract/dates';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { countOutcomes, REQUEST_COUNT, startConcurrently } from '../testing/concurrent-requests';
import { createApprovedTenant, createSubmittedSlip, createUnpaidBill } from '../testing/fixtures';
import { database } from '../testing/test-server';

const CONSISTENT_STATES = [
  { status: 'paid', slipState: 'accepted', hasReceipt: true },
  { status: 'unpaid', slipState: 'rejected', hasReceipt: false },
];

function getPaymentState({ status, slips, receipt }) {
  return { status, slipState: slips[0].state, hasReceipt: receipt !== null };
}

describe('20 slip requests at once', () => {
  it('keeps three of the slips with different ids', async () => {
    const { tenantClient, bill } = await createUnpaidBill();
    const imageKey = await tenantClient.uploadMedia('slip', SAMPLE_IMAGE);

    const outcomes = await countOutcomes(
      startConcurrently(() => tenantClient.submitSlip(bill.id, { id: randomUUID(), imageKey })),
    );

    expect(outcomes).toEqual({ succeeded: 3, SLIP_LIMIT_EXCEEDED: 17 });
    expect((await tenantClient.getBill(bill.id)).slips).toHaveLength(3);
  });

  it('creates one slip for the same id', async () => {
    const { tenantClient, bill } = await createUnpaidBill();
    const data = { id: randomUUID(), imageKey: await tenantClient.uploadMedia('slip', SAMPLE_IMAGE) };

    const responses = await Promise.all(
      startConcurrently(() =>
        tenantClient.sendRequest({ method: 'POST', url: `/bills/${bill.id}/slips`, data }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
    expect((await tenantClient.getBill(bill.id)).slips).toMatchObject([data]);
  });

  it('marks all but one use of a transactionRef as a duplicate', async () => {
    const { tenantClient, managementClient, userId, tenancyId } = await createApprovedTenant();
    const submissions = [];
    for (let index = 0; index < REQUEST_COUNT; index += 1) {
      const period = addMonthsToPeriod(TEST_BILL.period, -index);
      const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, period });
      submissions.push({ bill, imageKey: await tenantClient.uploadMedia('slip', SAMPLE_IMAGE) });
    }
    await database
      .updateTable('media')
      .set({ bankCode: '014', transactionRef: '00111222233344ABCD12' })
      .where('uploaderUserId', '=', userId)
      .execute();

    const slips = await Promise.all(
      submissions.map(({ bill, imageKey }) => tenantClient.submitSlip(bill.id, { imageKey })),
    );

    expect(slips.filter((slip) => !slip.isDuplicate)).toHaveLength(1);
  });

  it('either accepts or rejects a slip', async () => {
    const { managementClient, bill, slip } = await createSubmittedSlip();

    const outcomes = await countOutcomes(
      startConcurrently((index) =>
        index % 2 === 0
          ? managementClient.acceptSlip(slip.id)
          : managementClient.rejectSlip(slip.id, { reason: 'blurred' }),
      ),
    );

    expect(outcomes).toEqual({ succeeded: 10, SLIP_NOT_SUBMITTED: 10 });
    expect(getPaymentState(await managementClient.getBill(bill.id))).toBeOneOf(CONSISTENT_STATES);
  });

  it('either cancels or accepts a slip', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();

    const outcomes = await countOutcomes(
      startConcurrently((index) =>
        index % 2 === 0 ? tenantClient.cancelSlip(slip.id) : managementClient.acceptSlip(slip.id),
      ),
    );

    expect(outcomes).toEqual({ succeeded: 10, SLIP_NOT_SUBMITTED: 10 });
    expect(getPaymentState(await managementClient.getBill(bill.id))).toBeOneOf(CONSISTENT_STATES);
  });

  it('either attaches a slip or deletes its bill', async () => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();
    const body = { id: randomUUID(), imageKey: await tenantClient.uploadMedia('slip', SAMPLE_IMAGE) };

    const outcomes = await countOutcomes(
      startConcurrently((index) =>
        index % 2 === 0 ? tenantClient.submitSlip(bill.id, body) : managementClient.deleteBill(bill.id),
      ),
    );

    expect(outcomes).toBeOneOf([
      { succeeded: 10, BILL_NOT_EDITABLE: 10 },
      { succeeded: 10, NOT_FOUND: 10 },
    ]);
  });
});
