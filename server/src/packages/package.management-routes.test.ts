import { randomUUID } from 'node:crypto';

import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it } from 'vitest';

import { startConcurrently } from '../testing/concurrent-requests';
import { createApprovedTenant, createLandlord, createPendingTenant } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import { createWaitingPackage } from './testing/package-fixtures';

async function createPackageWithPhoto() {
  const tenant = await createApprovedTenant();
  const photoKey = await tenant.managementClient.uploadMedia('package', SAMPLE_IMAGE);
  const { id } = await tenant.managementClient.createPackage({ tenancyId: tenant.tenancyId, photoKey });
  return { ...tenant, photoKey, packageId: id };
}

describe('POST /management/packages', () => {
  it('creates a waiting package from a tenancyId alone', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    const response = await managementClient.sendRequest({
      method: 'POST',
      url: '/packages',
      data: { tenancyId },
    });

    expect(response.status).toBe(201);
    expect(response.data).toEqual({
      id: expect.any(String),
      tenancyId,
      carrier: null,
      photoKey: null,
      arrivedAt: clock.now().toISOString(),
      status: 'waiting',
      collectedAt: null,
      deletedAt: null,
    });
  });

  it.each([
    ['th', 'Flash 📦', 'พัสดุจาก Flash 📦 รอให้คุณมารับ'],
    ['th', null, 'มีพัสดุรอให้คุณมารับ'],
    ['en', 'Flash 📦', 'A package from Flash 📦 is waiting for you.'],
    ['en', ' ', 'A package is waiting for you.'],
  ] as const)('notifies the tenant in %s for carrier %j', async (locale, carrier, body) => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await tenantClient.updateUser({ locale });

    const { id } = await managementClient.createPackage({ tenancyId, carrier });

    expect((await tenantClient.listNotifications()).items[0]).toMatchObject({
      type: 'package_arrived',
      resourceId: id,
      body,
    });
  });

  it('lets only its tenant read the photo', async () => {
    const { tenantClient, landlord, photoKey } = await createPackageWithPhoto();
    const otherTenant = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.downloadMedia(photoKey)).contentType).toMatch(/^image\//);
    await expect(otherTenant.tenantClient.downloadMedia(photoKey)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses a photo that was uploaded for another purpose', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const photoKey = await managementClient.uploadMedia('lease', SAMPLE_IMAGE);

    await expect(managementClient.createPackage({ tenancyId, photoKey })).rejects.toMatchObject({
      code: 'MEDIA_NOT_FOUND',
    });
  });

  it('notifies once for 20 concurrent requests with one id', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    const body = { id: randomUUID(), tenancyId };

    await Promise.all(startConcurrently(() => managementClient.createPackage(body)));

    expect((await tenantClient.listNotifications()).items).toMatchObject([
      { resourceId: body.id },
      { type: 'tenancy_approved' },
    ]);
  });

  it('returns 200 with deletedAt for the id of a deleted package', async () => {
    const { managementClient, tenancyId, packageId } = await createWaitingPackage();
    await managementClient.deletePackage(packageId);
    const data = { id: packageId, tenancyId };

    const response = await managementClient.sendRequest({ method: 'POST', url: '/packages', data });

    expect(response).toMatchObject({ status: 200, data: { deletedAt: clock.now().toISOString() } });
  });

  it('refuses a pending tenancy', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    await expect(managementClient.createPackage({ tenancyId })).rejects.toMatchObject({
      code: 'TENANCY_NOT_APPROVED',
    });
  });

  it("refuses another property's tenancy", async () => {
    const { tenancyId } = await createApprovedTenant();
    const { managementClient } = await createLandlord();

    await expect(managementClient.createPackage({ tenancyId })).rejects.toMatchObject({ status: 404 });
  });

  it("refuses the id of another tenancy's package", async () => {
    const { managementClient, landlord, packageId } = await createWaitingPackage();
    const { tenancyId } = await createApprovedTenant({ landlord, roomNumber: '205' });

    const request = managementClient.createPackage({ id: packageId, tenancyId });

    await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });
});

describe('GET /management/packages and /management/packages/:id', () => {
  it('returns a package by id', async () => {
    const { managementClient, waitingPackage, packageId } = await createWaitingPackage();

    expect(await managementClient.get(`/packages/${packageId}`)).toEqual(waitingPackage);
  });

  it('filters by status', async () => {
    const { tenantClient, managementClient, tenancyId, packageId } = await createWaitingPackage();
    const collectedPackage = await tenantClient.collectPackage(packageId);
    await managementClient.createPackage({ tenancyId });

    expect((await managementClient.listPackages({ status: 'collected' })).items).toEqual([collectedPackage]);
  });

  it('hides a package from another property', async () => {
    const { packageId } = await createWaitingPackage();
    const { managementClient } = await createLandlord();

    expect((await managementClient.listPackages()).items).toEqual([]);
    await expect(managementClient.get(`/packages/${packageId}`)).rejects.toMatchObject({ status: 404 });
  });
});

describe('DELETE /management/packages/:id', () => {
  it('hides the package from both sides', async () => {
    const { tenantClient, managementClient, packageId } = await createWaitingPackage();

    await managementClient.deletePackage(packageId);

    expect((await tenantClient.listPackages()).items).toEqual([]);
    await expect(managementClient.get(`/packages/${packageId}`)).rejects.toMatchObject({ status: 404 });
  });

  it('removes the notification', async () => {
    const { tenantClient, managementClient, packageId } = await createWaitingPackage();

    await managementClient.deletePackage(packageId);

    expect((await tenantClient.listNotifications()).items).toMatchObject([{ type: 'tenancy_approved' }]);
  });

  it("ends the tenant's access to the photo", async () => {
    const { tenantClient, managementClient, photoKey, packageId } = await createPackageWithPhoto();

    await managementClient.deletePackage(packageId);

    await expect(tenantClient.downloadMedia(photoKey)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 204 when repeated', async () => {
    const { managementClient, packageId } = await createWaitingPackage();
    await managementClient.deletePackage(packageId);

    const response = await managementClient.sendRequest({ method: 'DELETE', url: `/packages/${packageId}` });

    expect(response.status).toBe(204);
  });

  it('refuses a collected package', async () => {
    const { tenantClient, managementClient, packageId } = await createWaitingPackage();
    await tenantClient.collectPackage(packageId);

    await expect(managementClient.deletePackage(packageId)).rejects.toMatchObject({
      status: 409,
      code: 'PACKAGE_ALREADY_COLLECTED',
    });
  });

  it('refuses another property', async () => {
    const { packageId } = await createWaitingPackage();
    const { managementClient } = await createLandlord();

    await expect(managementClient.deletePackage(packageId)).rejects.toMatchObject({ status: 404 });
  });
});
