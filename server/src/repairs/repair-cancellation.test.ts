import { describe, expect, it } from 'vitest';

import { createApprovedTenant } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import { createSubmittedRepair } from './testing/repair-fixtures';

describe('POST /repairs/:id/cancel', () => {
  it('cancels a submitted repair', async () => {
    const { tenantClient, repair } = await createSubmittedRepair();
    clock.advanceTime({ minutes: 5 });

    await tenantClient.cancelRepair(repair.id);

    expect(await tenantClient.getRepair(repair.id)).toMatchObject({
      status: 'cancelled',
      statusHistory: [{ status: 'submitted' }, { status: 'cancelled', at: clock.now().toISOString() }],
    });
  });

  it('records one event for a repeated request', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    await tenantClient.cancelRepair(repair.id);

    await tenantClient.cancelRepair(repair.id);

    expect((await managementClient.listEvents()).items).toMatchObject([
      { type: 'tenancy_requested' },
      { type: 'repair_submitted' },
      { type: 'repair_cancelled', resourceId: repair.id },
    ]);
  });

  it.each(['acknowledged', 'in_progress', 'done'] as const)('refuses a repair that is %s', async (status) => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    await managementClient.updateRepair(repair.id, { status });

    await expect(tenantClient.cancelRepair(repair.id)).rejects.toMatchObject({
      status: 409,
      code: 'REPAIR_NOT_CANCELLABLE',
    });
  });

  it('refuses another tenant', async () => {
    const { landlord, repair } = await createSubmittedRepair();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    await expect(tenantClient.cancelRepair(repair.id)).rejects.toMatchObject({ status: 404 });
  });

  it('has one outcome for 20 concurrent cancellations and acknowledgements', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    const sendRequestPair = () =>
      Promise.allSettled([
        tenantClient.cancelRepair(repair.id),
        managementClient.updateRepair(repair.id, { status: 'acknowledged' }),
      ]);

    const resultPairs = await Promise.all(Array.from({ length: 10 }, sendRequestPair));

    const finalRepair = await tenantClient.getRepair(repair.id);
    const expectedPair =
      finalRepair.status === 'cancelled'
        ? [{ value: finalRepair }, { reason: { code: 'REPAIR_TRANSITION_INVALID' } }]
        : [{ reason: { code: 'REPAIR_NOT_CANCELLABLE' } }, { value: finalRepair }];
    expect(resultPairs).toMatchObject(Array(10).fill(expectedPair));
    expect(finalRepair.statusHistory).toHaveLength(2);
  });
});
