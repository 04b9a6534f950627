import { describe, expect, it } from 'vitest';

import { startConcurrently } from '../testing/concurrent-requests';
import {
  createLandlord,
  createPaidBill,
  createPendingTenant,
  createSubmittedSlip,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

describe('GET /management/events', () => {
  it("lists the tenant's changes in order, and none of the landlord's", async () => {
    const { managementClient, tenancyId, slip } = await createPaidBill();
    const createdAt = clock.now().toISOString();

    expect(await managementClient.listEvents()).toEqual({
      items: [
        { sequence: 1, type: 'tenancy_requested', resourceId: tenancyId, createdAt },
        { sequence: 2, type: 'slip_submitted', resourceId: slip.id, createdAt },
      ],
      nextCursor: null,
    });
  });

  it('lists a request that was cancelled twice once', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();
    await tenantClient.cancelTenancy(tenancyId);
    await tenantClient.cancelTenancy(tenancyId);

    const { items } = await managementClient.listEvents({ afterSequence: 1 });

    expect(items).toMatchObject([{ type: 'tenancy_cancelled', resourceId: tenancyId }]);
  });

  it('lists a slip that was cancelled twice once', async () => {
    const { tenantClient, managementClient, slip } = await createSubmittedSlip();
    await tenantClient.cancelSlip(slip.id);
    await tenantClient.cancelSlip(slip.id);

    const { items } = await managementClient.listEvents({ afterSequence: 2 });

    expect(items).toMatchObject([{ type: 'slip_cancelled', resourceId: slip.id }]);
  });

  it('continues from nextCursor', async () => {
    const { managementClient } = await createSubmittedSlip();
    const { nextCursor } = await managementClient.listEvents({ limit: 1 });

    const page = await managementClient.listEvents({ afterSequence: 0, cursor: nextCursor, limit: 1 });

    expect(page).toMatchObject({ items: [{ sequence: 2 }], nextCursor: null });
  });

  it('does not restart the feed for a blank cursor', async () => {
    const { managementClient } = await createSubmittedSlip();

    expect((await managementClient.listEvents({ afterSequence: 2, cursor: '' })).items).toEqual([]);
  });

  it('gives a poller every event of 20 concurrent writes once', async () => {
    const landlord = await createLandlord();
    const events = [];
    async function pollEvents() {
      const { items } = await landlord.managementClient.listEvents({
        afterSequence: events.at(-1)?.sequence,
      });
      events.push(...items);
    }
    let isWriting = true;

    const writes = Promise.all(
      startConcurrently((index) => createPendingTenant({ landlord, roomNumber: String(index) })),
    ).finally(() => (isWriting = false));
    while (isWriting) await pollEvents();
    await pollEvents();

    const tenancyIds = (await writes).map(({ tenancyId }) => tenancyId);
    expect(events.map(({ resourceId }) => resourceId).sort()).toEqual(tenancyIds.sort());
    expect(events.map(({ sequence }) => sequence)).toEqual(tenancyIds.map((_, index) => index + 1));
  });
});
