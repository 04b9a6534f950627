import { randomUUID } from 'node:crypto';

import type { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it } from 'vitest';

import { runTransaction } from '../database/transaction';
import { RATE_LIMITS } from '../rate-limits/rate-limits';
import { startConcurrently } from '../testing/concurrent-requests';
import { createApprovedTenant, createPendingTenant } from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';

import { removeRepairPhotos } from './repair.repository';
import { createSubmittedRepair, TEST_REPAIR } from './testing/repair-fixtures';

async function uploadPhotos(tenantClient: TenantClient, photoCount: number) {
  const photoKeys = [];
  while (photoKeys.length < photoCount)
    photoKeys.push(await tenantClient.uploadMedia('repair', SAMPLE_IMAGE));
  return photoKeys;
}

async function submitRepairWithPhoto(tenantClient: TenantClient) {
  return tenantClient.submitRepair({ ...TEST_REPAIR, photoKeys: await uploadPhotos(tenantClient, 1) });
}

describe('POST /repairs', () => {
  it('creates a submitted repair', async () => {
    const { tenantClient, tenancyId } = await createApprovedTenant();
    const createdAt = clock.now().toISOString();

    const response = await tenantClient.sendRequest({ method: 'POST', url: '/repairs', data: TEST_REPAIR });

    expect(response.status).toBe(201);
    expect(response.data).toEqual({
      ...TEST_REPAIR,
      id: expect.any(String),
      tenancyId,
      photoKeys: [],
      status: 'submitted',
      statusHistory: [{ status: 'submitted', at: createdAt }],
      notes: [],
      createdAt,
    });
  });

  it('keeps the order of five photos', async () => {
    const { tenantClient } = await createApprovedTenant();
    const photoKeys = (await uploadPhotos(tenantClient, 5)).reverse();

    expect(await tenantClient.submitRepair({ ...TEST_REPAIR, photoKeys })).toMatchObject({ photoKeys });
  });

  it('refuses six photos', async () => {
    const { tenantClient } = await createApprovedTenant();
    const photoKeys = await uploadPhotos(tenantClient, 6);

    await expect(tenantClient.submitRepair({ ...TEST_REPAIR, photoKeys })).rejects.toMatchObject({
      status: 400,
      fields: { photoKeys: expect.any(String) },
    });
  });

  it('stores a repeated photo key once', async () => {
    const { tenantClient } = await createApprovedTenant();
    const photoKeys = await uploadPhotos(tenantClient, 1);

    const repair = await tenantClient.submitRepair({
      ...TEST_REPAIR,
      photoKeys: [...photoKeys, ...photoKeys],
    });

    expect(repair.photoKeys).toEqual(photoKeys);
  });

  it("creates nothing with another tenant's photo", async () => {
    const { tenantClient, landlord } = await createApprovedTenant();
    const otherTenant = await createApprovedTenant({ landlord, roomNumber: '205' });
    const photoKeys = await uploadPhotos(otherTenant.tenantClient, 1);

    await expect(tenantClient.submitRepair({ ...TEST_REPAIR, photoKeys })).rejects.toMatchObject({
      code: 'MEDIA_NOT_FOUND',
    });
    expect((await tenantClient.listRepairs()).items).toEqual([]);
  });

  it.each([10, 1000])('stores a description of %i emoji', async (length) => {
    const { tenantClient } = await createApprovedTenant();
    const description = '🚿'.repeat(length);

    expect(await tenantClient.submitRepair({ ...TEST_REPAIR, description })).toMatchObject({ description });
  });

  it.each([9, 1001])('refuses a description of %i emoji', async (length) => {
    const { tenantClient } = await createApprovedTenant();
    const description = '🚿'.repeat(length);

    await expect(tenantClient.submitRepair({ ...TEST_REPAIR, description })).rejects.toMatchObject({
      status: 400,
      fields: { description: expect.any(String) },
    });
  });

  it('returns the current state for a repeated id', async () => {
    const { tenantClient, managementClient, repair } = await createSubmittedRepair();
    await managementClient.updateRepair(repair.id, { status: 'done' });
    const data = { ...TEST_REPAIR, id: repair.id };

    const response = await tenantClient.sendRequest({ method: 'POST', url: '/repairs', data });

    expect(response).toMatchObject({ status: 200, data: { id: repair.id, status: 'done' } });
  });

  it('creates one repair and one event for 20 concurrent requests with one id', async () => {
    const { tenantClient, managementClient } = await createApprovedTenant();
    const body = { ...TEST_REPAIR, id: randomUUID(), photoKeys: await uploadPhotos(tenantClient, 1) };

    await Promise.all(startConcurrently(() => tenantClient.submitRepair(body)));

    expect((await tenantClient.listRepairs()).items).toMatchObject([body]);
    expect((await managementClient.listEvents()).items).toMatchObject([
      { type: 'tenancy_requested' },
      { type: 'repair_submitted', resourceId: body.id },
    ]);
  });

  it("refuses the id of another tenant's repair", async () => {
    const { landlord, repair } = await createSubmittedRepair();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    await expect(tenantClient.submitRepair({ ...TEST_REPAIR, id: repair.id })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });

  it('refuses a user whose tenancy is pending', async () => {
    const { tenantClient } = await createPendingTenant();

    await expect(tenantClient.submitRepair(TEST_REPAIR)).rejects.toMatchObject({ status: 403 });
  });

  it('refuses a repair past the daily submission limit', async () => {
    const { tenantClient, userId } = await createApprovedTenant();
    for (let index = 0; index < RATE_LIMITS.submissionsPerUser.points; index++) {
      await context.rateLimiter.consumePoint('submissionsPerUser', userId);
    }

    await expect(tenantClient.submitRepair(TEST_REPAIR)).rejects.toMatchObject({ status: 429 });
  });
});

describe('removeRepairPhotos', () => {
  it("empties the photoKeys of that user's repairs only", async () => {
    const { tenantClient, managementClient, landlord, userId } = await createApprovedTenant();
    const otherTenant = await createApprovedTenant({ landlord, roomNumber: '205' });
    const repair = await submitRepairWithPhoto(tenantClient);
    const otherRepair = await submitRepairWithPhoto(otherTenant.tenantClient);

    await runTransaction(database, (transaction) => removeRepairPhotos(transaction, userId, clock.now()));

    expect((await managementClient.listRepairs()).items).toEqual([otherRepair, { ...repair, photoKeys: [] }]);
  });

  it('makes a photo that two repairs share due for the purge', async () => {
    const { tenantClient, userId } = await createApprovedTenant();
    const { photoKeys } = await submitRepairWithPhoto(tenantClient);
    await tenantClient.submitRepair({ ...TEST_REPAIR, photoKeys });

    await runTransaction(database, (transaction) => removeRepairPhotos(transaction, userId, clock.now()));

    const mediaRows = await database
      .selectFrom('media')
      .selectAll()
      .where('mediaKey', 'in', photoKeys)
      .execute();
    expect(mediaRows).toMatchObject([{ unreferencedSince: clock.now() }]);
  });
});
