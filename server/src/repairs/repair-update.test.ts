import { MAX_REPAIR_NOTE_COUNT } from '@hongdee/contract/limits';
import { describe, expect, it } from 'vitest';

import { REQUEST_COUNT, startConcurrently } from '../testing/concurrent-requests';
import { createLandlord } from '../testing/fixtures';
import { clock, database } from '../testing/test-server';

import { createSubmittedRepair } from './testing/repair-fixtures';

const NOTE = 'ช่างจะเข้าพรุ่งนี้ 10 โมง';

async function createRepairWithNotes(noteCount: number) {
  const fixture = await createSubmittedRepair();
  const update = { repairId: fixture.repair.id, note: '🔧'.repeat(1000), createdAt: clock.now() };
  const updates = Array.from({ length: noteCount }, (_, position) => ({ ...update, position }));
  await database.insertInto('repair_updates').values(updates).execute();
  return fixture;
}

describe('PATCH /management/repairs/:id status', () => {
  it('dates each status in the history', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();

    for (const status of ['acknowledged', 'in_progress', 'done'] as const) {
      clock.advanceTime({ days: 1 });
      await managementClient.updateRepair(repair.id, { status });
    }

    expect((await tenantClient.getRepair(repair.id)).statusHistory).toEqual([
      { status: 'submitted', at: '2027-01-05T03:00:00.000Z' },
      { status: 'acknowledged', at: '2027-01-06T03:00:00.000Z' },
      { status: 'in_progress', at: '2027-01-07T03:00:00.000Z' },
      { status: 'done', at: '2027-01-08T03:00:00.000Z' },
    ]);
  });

  it.each([
    ['submitted', 'in_progress'],
    ['submitted', 'done'],
    ['submitted', 'cancelled'],
    ['acknowledged', 'done'],
    ['acknowledged', 'cancelled'],
    ['in_progress', 'cancelled'],
  ] as const)('moves from %s to %s', async (previousStatus, status) => {
    const { managementClient, repair } = await createSubmittedRepair();
    await managementClient.updateRepair(repair.id, { status: previousStatus });

    expect(await managementClient.updateRepair(repair.id, { status })).toMatchObject({ status });
  });

  it.each([
    ['acknowledged', 'submitted'],
    ['in_progress', 'acknowledged'],
    ['done', 'in_progress'],
    ['done', 'cancelled'],
    ['cancelled', 'acknowledged'],
    ['cancelled', 'done'],
  ] as const)('refuses to move from %s to %s', async (previousStatus, status) => {
    const { managementClient, repair } = await createSubmittedRepair();
    await managementClient.updateRepair(repair.id, { status: previousStatus });

    await expect(managementClient.updateRepair(repair.id, { status })).rejects.toMatchObject({
      status: 409,
      code: 'REPAIR_TRANSITION_INVALID',
    });
  });

  it("records no event for the landlord's cancellation", async () => {
    const { managementClient, repair } = await createSubmittedRepair();
    const previousEvents = await managementClient.listEvents();

    await managementClient.updateRepair(repair.id, { status: 'cancelled' });

    expect(await managementClient.listEvents()).toEqual(previousEvents);
  });

  it('refuses another property', async () => {
    const { repair } = await createSubmittedRepair();
    const { managementClient } = await createLandlord();

    await expect(managementClient.updateRepair(repair.id, { status: 'done' })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('PATCH /management/repairs/:id note', () => {
  it('adds a note without repeating the current status in the history', async () => {
    const { managementClient, repair } = await createSubmittedRepair();
    const doneRepair = await managementClient.updateRepair(repair.id, { status: 'done' });

    const updatedRepair = await managementClient.updateRepair(repair.id, { status: 'done', note: NOTE });

    expect(updatedRepair).toEqual({ ...doneRepair, notes: [{ text: NOTE, at: clock.now().toISOString() }] });
  });

  it.each([{ status: 'done' }, { note: NOTE }, { status: 'done', note: NOTE }] as const)(
    'changes nothing when %j is retried',
    async (body) => {
      const { tenantClient, managementClient, repair } = await createSubmittedRepair();
      const updatedRepair = await managementClient.updateRepair(repair.id, body);
      const previousNotifications = await tenantClient.listNotifications();
      clock.advanceTime({ minutes: 1 });

      expect(await managementClient.updateRepair(repair.id, body)).toEqual(updatedRepair);
      expect(await tenantClient.listNotifications()).toEqual(previousNotifications);
    },
  );

  it('keeps each of 20 concurrent notes', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();

    await Promise.all(
      startConcurrently((index) => managementClient.updateRepair(repair.id, { note: `Note ${index}` })),
    );

    expect((await tenantClient.getRepair(repair.id)).notes).toHaveLength(REQUEST_COUNT);
  });

  it('refuses only the note past the limit', async () => {
    const { managementClient, repair } = await createRepairWithNotes(MAX_REPAIR_NOTE_COUNT - 1);
    await managementClient.updateRepair(repair.id, { note: NOTE });

    await expect(managementClient.updateRepair(repair.id, { note: 'รออะไหล่' })).rejects.toMatchObject({
      code: 'REPAIR_NOTE_LIMIT_EXCEEDED',
    });
  });

  it('changes the status of a repair at the note limit', async () => {
    const { managementClient, repair } = await createRepairWithNotes(MAX_REPAIR_NOTE_COUNT);

    expect((await managementClient.updateRepair(repair.id, { status: 'done' })).status).toBe('done');
  });
});

describe('repair_updated notification', () => {
  it.each([
    ['th', 'ซ่อมเสร็จแล้ว'],
    ['en', 'Your repair is done'],
  ] as const)('names the status and the repair in %s', async (locale, title) => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    await tenantClient.updateUser({ locale });

    await managementClient.updateRepair(repair.id, { status: 'done' });

    expect((await tenantClient.listNotifications()).items[0]).toMatchObject({
      type: 'repair_updated',
      resourceId: repair.id,
      title,
      body: repair.description,
    });
  });

  it('shortens a long note', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();

    await managementClient.updateRepair(repair.id, { note: '🔧'.repeat(1000) });

    expect((await tenantClient.listNotifications()).items[0]).toMatchObject({
      title: 'มีข้อความใหม่เรื่องแจ้งซ่อม',
      body: `${'🔧'.repeat(60)}…`,
    });
  });

  it('is not sent to a former tenant', async () => {
    const { tenantClient, managementClient, tenancyId, repair } = await createSubmittedRepair();
    await managementClient.endTenancy(tenancyId);

    await managementClient.updateRepair(repair.id, { status: 'done' });

    expect((await tenantClient.listNotifications()).items).toMatchObject([{ type: 'tenancy_approved' }]);
  });
});
