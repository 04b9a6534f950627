import { isTenantMediaPurpose, type MediaPurpose } from '@hongdee/contract/schemas/media';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it } from 'vitest';

import { createId } from '../database/ids';
import { createApprovedTenant, createLandlord } from '../testing/fixtures';
import { app, clock, database } from '../testing/test-server';

import { attachMedia, detachMedia } from './media-reference.repository';

const MEDIA_NOT_FOUND = { status: 404, code: 'MEDIA_NOT_FOUND' };
const PNG_FILE = { contentType: 'image/png' };

async function createAttachedMedia(purpose: MediaPurpose) {
  const tenant = await createApprovedTenant();
  const uploader = isTenantMediaPurpose(purpose) ? tenant.tenantClient : tenant.managementClient;
  const mediaKey = await uploader.uploadMedia(purpose, SAMPLE_IMAGE);
  const resource = { id: createId(), userId: tenant.userId, propertyId: tenant.landlord.propertyId };
  await attachMedia(database, { mediaKeys: [mediaKey], purpose, resource });
  return { ...tenant, mediaKey, resourceId: resource.id };
}

describe('GET /media/*', () => {
  it('serves an unattached file to its uploader', async () => {
    const { tenantClient } = await createApprovedTenant();
    const mediaKey = await tenantClient.uploadMedia('repair', SAMPLE_IMAGE);

    expect(await tenantClient.downloadMedia(mediaKey)).toMatchObject(PNG_FILE);
  });

  it("serves the landlord's file to the tenant whose resource references it", async () => {
    const { tenantClient, mediaKey } = await createAttachedMedia('package');

    expect(await tenantClient.downloadMedia(mediaKey)).toMatchObject(PNG_FILE);
  });

  it('accepts a percent-encoded slash', async () => {
    const { tenantClient, mediaKey } = await createAttachedMedia('slip');

    expect(await tenantClient.downloadMedia(encodeURIComponent(mediaKey))).toMatchObject(PNG_FILE);
  });

  it('keeps the file out of HTTP caches', async () => {
    const { tenantClient, mediaKey } = await createAttachedMedia('slip');

    const { headers } = await tenantClient.sendRequest({ url: `/media/${mediaKey}` });

    expect(headers).toMatchObject({ 'cache-control': 'no-store' });
  });

  it.each(['slip', 'lease'] as const)("hides another tenant's %s file", async (purpose) => {
    const { landlord, mediaKey } = await createAttachedMedia(purpose);
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    await expect(tenantClient.downloadMedia(mediaKey)).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });

  it("hides the landlord's file after it is detached", async () => {
    const { tenantClient, mediaKey, resourceId } = await createAttachedMedia('lease');

    await detachMedia(database, { mediaKeys: [mediaKey], resourceId }, clock.now());

    await expect(tenantClient.downloadMedia(mediaKey)).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });

  it.each(['slip', 'meter'] as const)('serves a %s file after the tenancy ends', async (purpose) => {
    const { tenantClient, managementClient, tenancyId, mediaKey } = await createAttachedMedia(purpose);

    await managementClient.endTenancy(tenancyId);

    expect(await tenantClient.downloadMedia(mediaKey)).toMatchObject(PNG_FILE);
  });

  it.each(['repair', 'package', 'lease'] as const)(
    'hides a %s file after the tenancy ends',
    async (purpose) => {
      const { tenantClient, managementClient, tenancyId, mediaKey } = await createAttachedMedia(purpose);

      await managementClient.endTenancy(tenancyId);

      await expect(tenantClient.downloadMedia(mediaKey)).rejects.toMatchObject(MEDIA_NOT_FOUND);
    },
  );

  it('hides a lease file after a move to another property', async () => {
    const { tenantClient, managementClient, tenancyId, mediaKey } = await createAttachedMedia('lease');
    await managementClient.endTenancy(tenancyId);
    const newLandlord = await createLandlord();
    const room = await newLandlord.managementClient.createRoom({ number: '101' });
    const tenancy = await tenantClient.requestTenancy({
      propertyCode: newLandlord.propertyCode,
      roomId: room.id,
    });

    await newLandlord.managementClient.approveTenancy(tenancy.id);

    await expect(tenantClient.downloadMedia(mediaKey)).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });

  it.each([
    { name: 'an unknown', mediaKey: 'slips/unknown.jpg' },
    { name: 'an empty', mediaKey: '' },
    { name: 'an overlong', mediaKey: 'a'.repeat(500) },
    { name: 'a non-ASCII', mediaKey: encodeURIComponent('slips/สลิป\0.jpg') },
  ])('returns 404 for $name key', async ({ mediaKey }) => {
    const { tenantClient } = await createApprovedTenant();

    await expect(tenantClient.downloadMedia(mediaKey)).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });

  it('does not resolve a key as a path', async () => {
    const { tenantClient, mediaKey } = await createAttachedMedia('slip');

    await expect(
      tenantClient.downloadMedia(encodeURIComponent(`slips/../${mediaKey}`)),
    ).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });
});

describe('GET /management/media/*', () => {
  it("serves a tenant's slip", async () => {
    const { managementClient, mediaKey } = await createAttachedMedia('slip');

    expect(await managementClient.downloadMedia(mediaKey)).toMatchObject(PNG_FILE);
  });

  it("hides another property's file", async () => {
    const { mediaKey } = await createAttachedMedia('slip');
    const { managementClient } = await createLandlord();

    await expect(managementClient.downloadMedia(mediaKey)).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });
});

describe('OpenAPI', () => {
  it.each(['/media/{*}', '/management/media/{*}'])('documents the binary response of %s', async (path) => {
    const content = { 'application/pdf': { schema: { type: 'string', format: 'binary' } } };

    const response = await app.inject('/openapi.json');

    expect(response.json().paths[path]).toMatchObject({ get: { responses: { 200: { content } } } });
  });
});
