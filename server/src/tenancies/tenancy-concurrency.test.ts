import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import {
  createLandlord,
  createPendingTenant,
  createRoomRequest,
  createSignedInUser,
} from '../testing/fixtures';

describe('20 tenancy requests at once', () => {
  it('approves one tenancy for a room', async () => {
    const landlord = await createLandlord();
    const { managementClient } = landlord;
    const room = await managementClient.createRoom({ number: '204' });
    const tenants = await Promise.all(startConcurrently(() => createRoomRequest(landlord, room.id)));

    const outcomes = await countOutcomes(
      tenants.map(({ tenancyId }) => managementClient.approveTenancy(tenancyId)),
    );

    expect(outcomes).toEqual({ succeeded: 1, TENANCY_NOT_PENDING: 19 });
    expect((await managementClient.listTenancies({ status: 'rejected' })).items).toHaveLength(19);
  });

  it('creates one request for a user', async () => {
    const { managementClient, propertyCode } = await createLandlord();
    const rooms = await Promise.all(
      startConcurrently((index) => managementClient.createRoom({ number: String(index) })),
    );
    const { tenantClient } = await createSignedInUser();

    const outcomes = await countOutcomes(
      rooms.map((room) => tenantClient.requestTenancy({ propertyCode, roomId: room.id })),
    );

    expect(outcomes).toEqual({ succeeded: 1, TENANCY_ALREADY_ACTIVE: 19 });
    expect((await managementClient.listTenancies()).items).toHaveLength(1);
  });

  it('answers every repeat of one request', async () => {
    const { managementClient, propertyCode } = await createLandlord();
    const room = await managementClient.createRoom({ number: '204' });
    const { tenantClient } = await createSignedInUser();
    const body = { id: randomUUID(), propertyCode, roomId: room.id };

    const outcomes = await countOutcomes(startConcurrently(() => tenantClient.requestTenancy(body)));

    expect(outcomes).toEqual({ succeeded: 20 });
    expect((await managementClient.listEvents()).items).toMatchObject([{ resourceId: body.id }]);
  });

  it('either approves or cancels a request', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();

    const outcomes = await countOutcomes(
      startConcurrently((index) =>
        index % 2 === 0 ? tenantClient.cancelTenancy(tenancyId) : managementClient.approveTenancy(tenancyId),
      ),
    );

    const { status, room } = await managementClient.getTenancy(tenancyId);
    expect(outcomes).toEqual({ succeeded: 10, TENANCY_NOT_PENDING: 10 });
    expect([status, room.occupancy]).toBeOneOf([
      ['approved', 'occupied'],
      ['cancelled', 'vacant'],
    ]);
  });
});
