import { describe, expect, it } from 'vitest';

import { createApprovedTenant, createLandlord } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import { createSubmittedRepair, TEST_REPAIR } from './testing/repair-fixtures';

describe('GET /repairs and /repairs/:id', () => {
  it('pages newest first, also through repairs with one createdAt', async () => {
    const { tenantClient, repair: oldestRepair } = await createSubmittedRepair();
    const simultaneousRepair = await tenantClient.submitRepair(TEST_REPAIR);
    clock.advanceTime({ minutes: 1 });
    const newestRepair = await tenantClient.submitRepair({
      ...TEST_REPAIR,
      id: '00000000-0000-4000-8000-000000000001',
    });

    const firstPage = await tenantClient.listRepairs({ limit: 2 });
    const secondPage = await tenantClient.listRepairs({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([newestRepair, simultaneousRepair]);
    expect(secondPage).toEqual({ items: [oldestRepair], nextCursor: null });
  });

  it('gives each repair its own history and notes', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    const updatedRepair = await managementClient.updateRepair(repair.id, {
      status: 'done',
      note: 'เปลี่ยนก๊อกแล้ว',
    });
    const newRepair = await tenantClient.submitRepair(TEST_REPAIR);

    expect((await tenantClient.listRepairs()).items).toEqual([newRepair, updatedRepair]);
  });

  it('hides a repair from another tenant', async () => {
    const { landlord, repair } = await createSubmittedRepair();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.listRepairs()).items).toEqual([]);
    await expect(tenantClient.getRepair(repair.id)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses a user whose tenancy has ended', async () => {
    const { tenantClient, managementClient, tenancyId } = await createSubmittedRepair();
    await managementClient.endTenancy(tenancyId);

    await expect(tenantClient.listRepairs()).rejects.toMatchObject({ status: 403 });
  });

  it("omits the repairs of the user's previous tenancy", async () => {
    const { tenantClient, managementClient, landlord, room, tenancyId } = await createSubmittedRepair();
    await managementClient.endTenancy(tenancyId);
    const { id } = await tenantClient.requestTenancy({
      propertyCode: landlord.propertyCode,
      roomId: room.id,
    });
    await managementClient.approveTenancy(id);

    expect((await tenantClient.listRepairs()).items).toEqual([]);
  });
});

describe('GET /management/repairs and /management/repairs/:id', () => {
  it('returns a repair by id', async () => {
    const { managementClient, repair } = await createSubmittedRepair();

    expect(await managementClient.get(`/repairs/${repair.id}`)).toEqual(repair);
  });

  it('filters by status', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    await managementClient.updateRepair(repair.id, { status: 'done' });
    const submittedRepair = await tenantClient.submitRepair(TEST_REPAIR);

    expect((await managementClient.listRepairs({ status: 'submitted' })).items).toEqual([submittedRepair]);
  });

  it('hides a repair from another property', async () => {
    const { repair } = await createSubmittedRepair();
    const { managementClient } = await createLandlord();

    expect((await managementClient.listRepairs()).items).toEqual([]);
    await expect(managementClient.get(`/repairs/${repair.id}`)).rejects.toMatchObject({ status: 404 });
  });
});
