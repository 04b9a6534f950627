import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createLandlord, createPendingTenant } from '../testing/fixtures';

describe('POST /management/rooms', () => {
  it('answers 201, and 200 with the same room for a repeat', async () => {
    const { managementClient } = await createLandlord();
    const request = { method: 'POST', url: '/rooms', data: { id: randomUUID(), number: '204' } };

    const first = await managementClient.sendRequest(request);
    const repeat = await managementClient.sendRequest(request);

    expect(first).toMatchObject({ status: 201, data: { ...request.data, floor: null, occupancy: 'vacant' } });
    expect(repeat).toMatchObject({ status: 200, data: first.data });
  });

  it('refuses a number that exists, also in Thai digits', async () => {
    const { managementClient } = await createLandlord();
    await managementClient.createRoom({ number: '204' });

    await expect(managementClient.createRoom({ number: ' ๒๐๔' })).rejects.toMatchObject({
      code: 'ROOM_NUMBER_TAKEN',
    });
  });

  it("does not return another property's room for its id", async () => {
    const { room } = await createPendingTenant();
    const { managementClient } = await createLandlord();

    await expect(managementClient.createRoom({ id: room.id, number: '204' })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });
});

describe('PATCH /management/rooms/:id', () => {
  it('changes only the given fields', async () => {
    const { managementClient, room } = await createPendingTenant();

    await managementClient.patch(`/rooms/${room.id}`, { floor: null });

    expect(await managementClient.get(`/rooms/${room.id}`)).toEqual({ ...room, floor: null });
  });

  it("refuses another room's number", async () => {
    const { managementClient, room } = await createPendingTenant();
    await managementClient.createRoom({ number: '205' });

    await expect(managementClient.patch(`/rooms/${room.id}`, { number: '205' })).rejects.toMatchObject({
      code: 'ROOM_NUMBER_TAKEN',
    });
  });
});

describe('GET /management/rooms', () => {
  it('pages by number', async () => {
    const { managementClient } = await createLandlord();
    for (const number of ['103', '101', '102']) await managementClient.createRoom({ number });

    const firstPage = await managementClient.listRooms({ limit: 2 });
    const lastPage = await managementClient.listRooms({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ number: '101' }, { number: '102' }]);
    expect(lastPage).toMatchObject({ items: [{ number: '103' }], nextCursor: null });
  });

  it('filters by occupancy', async () => {
    const { managementClient } = await createLandlord();
    await managementClient.createRoom({ number: '101' });
    const room = await managementClient.createRoom({ number: '102', occupancy: 'occupied' });

    expect((await managementClient.listRooms({ status: 'occupied' })).items).toEqual([room]);
  });
});
