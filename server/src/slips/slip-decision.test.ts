import { describe, expect, it } from 'vitest';

import { createSubmittedSlip } from '../testing/fixtures';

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

  it('refuses a slip that was rejected', async () => {
    const { managementClient, slip } = await createSubmittedSlip();
    await managementClient.rejectSlip(slip.id, { reason: 'amount short' });

    await expect(managementClient.acceptSlip(slip.id)).rejects.toMatchObject({
      status: 409,
      code: 'SLIP_NOT_SUBMITTED',
    });
  });
});

describe('POST /management/slips/:id/reject', () => {
  it('lowers amountDue by receivedAmount', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();

    await managementClient.rejectSlip(slip.id, { reason: 'amount short', receivedAmount: '5,000' });

    expect(await tenantClient.getBill(bill.id)).toMatchObject({ status: 'unpaid', amountDue: '654.00' });
  });
});
