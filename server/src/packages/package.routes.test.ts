import { describe, expect, it } from 'vitest';

import { startConcurrently } from '../testing/concurrent-requests';
import { createApprovedTenant, createPendingTenant } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import { createWaitingPackage } from './testing/package-fixtures';

describe('GET /packages', () => {
  it.each([1, 2, 3])('lists waiting first and then newest first, in pages of %i', async (limit) => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    for (const day of [3, 1, 4, 5, 2]) {
      const arrivedAt = `2027-01-0${day}T09:00:00+07:00`;
      const { id } = await managementClient.createPackage({ tenancyId, carrier: `Day ${day}`, arrivedAt });
      if (day === 2 || day === 5) await tenantClient.collectPackage(id);
    }

    const carriers = [];
    let cursor: string | null = null;
    do {
      const page = await tenantClient.listPackages({ limit, cursor });
      carriers.push(...page.items.map((item) => item.carrier));
      cursor = page.nextCursor;
    } while (cursor);

    expect(carriers).toEqual(['Day 4', 'Day 3', 'Day 1', 'Day 5', 'Day 2']);
  });

  it('hides a package from another tenant', async () => {
    const { landlord } = await createWaitingPackage();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.listPackages()).items).toEqual([]);
  });

  it('refuses a user whose tenancy is pending', async () => {
    const { tenantClient } = await createPendingTenant();

    await expect(tenantClient.listPackages()).rejects.toMatchObject({ status: 403 });
  });
});

describe('POST /packages/:id/collect', () => {
  it('marks the package as collected', async () => {
    const { tenantClient, packageId } = await createWaitingPackage();
    clock.advanceTime({ hours: 2 });

    expect(await tenantClient.collectPackage(packageId)).toMatchObject({
      status: 'collected',
      collectedAt: clock.now().toISOString(),
    });
  });

  it('keeps the first collectedAt when repeated', async () => {
    const { tenantClient, packageId } = await createWaitingPackage();
    const collectedPackage = await tenantClient.collectPackage(packageId);
    clock.advanceTime({ hours: 2 });

    expect(await tenantClient.collectPackage(packageId)).toEqual(collectedPackage);
  });

  it('records one event for 20 concurrent requests', async () => {
    const { tenantClient, managementClient, packageId } = await createWaitingPackage();

    await Promise.all(startConcurrently(() => tenantClient.collectPackage(packageId)));

    expect((await managementClient.listEvents()).items).toMatchObject([
      { type: 'tenancy_requested' },
      { type: 'package_collected', resourceId: packageId },
    ]);
  });

  it('has one outcome for 20 concurrent collections and deletions', async () => {
    const { tenantClient, managementClient, packageId } = await createWaitingPackage();
    const sendRequestPair = () =>
      Promise.allSettled([tenantClient.collectPackage(packageId), managementClient.deletePackage(packageId)]);

    const resultPairs = await Promise.all(Array.from({ length: 10 }, sendRequestPair));

    const [collectedPackage] = (await tenantClient.listPackages()).items;
    const expectedPair = collectedPackage
      ? [{ value: collectedPackage }, { reason: { code: 'PACKAGE_ALREADY_COLLECTED' } }]
      : [{ reason: { code: 'NOT_FOUND' } }, { status: 'fulfilled' }];
    expect(resultPairs).toMatchObject(Array(10).fill(expectedPair));
  });

  it('refuses a deleted package', async () => {
    const { tenantClient, managementClient, packageId } = await createWaitingPackage();
    await managementClient.deletePackage(packageId);

    await expect(tenantClient.collectPackage(packageId)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses another tenant', async () => {
    const { landlord, packageId } = await createWaitingPackage();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    await expect(tenantClient.collectPackage(packageId)).rejects.toMatchObject({ status: 404 });
  });
});
