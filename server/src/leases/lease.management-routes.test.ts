import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createLandlord,
  createPendingTenant,
  listStoredNotifications,
} from '../testing/fixtures';
import { clock } from '../testing/test-server';

import {
  createIssuedDocument,
  LAST_MINUTE_OF_RESPOND_BY,
  MIDNIGHT_AFTER_RESPOND_BY,
  TEST_RENEWAL,
} from './testing/lease-fixtures';

const CREATE_REQUEST = { method: 'POST', url: '/lease-documents' };

async function createContractWithFile() {
  const tenant = await createApprovedTenant();
  const { managementClient, tenancyId } = tenant;
  const fileKey = await managementClient.uploadMedia('lease', SAMPLE_IMAGE);
  const document = await managementClient.createLeaseDocument({ tenancyId, kind: 'contract', fileKey });
  return { ...tenant, fileKey, document };
}

describe('POST /management/lease-documents', () => {
  it('stores the dates and normalizes the amounts', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const data = { ...TEST_RENEWAL, tenancyId, monthlyRent: '฿4,700', deposit: 9000 };

    const response = await managementClient.sendRequest({ ...CREATE_REQUEST, data });

    expect(response.status).toBe(201);
    expect(response.data).toEqual({
      ...TEST_RENEWAL,
      id: expect.any(String),
      tenancyId,
      fileKey: null,
      status: 'pending',
      respondedAt: null,
      createdAt: clock.now().toISOString(),
      deletedAt: null,
    });
  });

  it.each([
    ['contract', 'active'],
    ['renewal', 'pending'],
    ['move_out', 'pending'],
  ] as const)('creates a %s as %s', async (kind, status) => {
    const { managementClient, tenancyId } = await createApprovedTenant();

    expect(await managementClient.createLeaseDocument({ tenancyId, kind })).toMatchObject({ status });
  });

  it.each([
    ['th', TEST_RENEWAL, 'มีข้อเสนอต่อสัญญาเช่า', 'กรุณาตอบกลับภายใน 15 ม.ค. 2570'],
    ['en', TEST_RENEWAL, 'You have a lease renewal offer', 'Please respond by 15 Jan 2027.'],
    ['en', { kind: 'move_out' }, 'You have a move-out notice', 'Please read it and respond.'],
    ['en', { kind: 'contract' }, 'Your lease contract is ready', 'Open it to see the details.'],
  ] as const)('notifies the tenant in %s of %j', async (locale, fields, title, body) => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await tenantClient.updateUser({ locale });

    const { id } = await managementClient.createLeaseDocument({ ...fields, tenancyId });

    expect((await tenantClient.listNotifications()).items[0]).toMatchObject({
      type: 'lease_document_issued',
      resourceId: id,
      title,
      body,
    });
  });

  it('refuses an endDate before startDate', async () => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const body = { ...TEST_RENEWAL, tenancyId, endDate: '2027-01-31' };

    await expect(managementClient.createLeaseDocument(body)).rejects.toMatchObject({
      status: 400,
      fields: { endDate: expect.stringContaining('startDate') },
    });
  });

  it.each([
    [LAST_MINUTE_OF_RESPOND_BY, 'pending'],
    [MIDNIGHT_AFTER_RESPOND_BY, 'expired'],
  ])('creates a renewal at %s as %s', async (time, expectedStatus) => {
    clock.setTime(time);

    const { document } = await createIssuedDocument();

    expect(document.status).toBe(expectedStatus);
  });

  it('does not ask the tenant to answer a renewal that has already expired', async () => {
    clock.setTime(MIDNIGHT_AFTER_RESPOND_BY);

    const { userId } = await createIssuedDocument();

    expect(await listStoredNotifications(userId, 'lease_document_issued')).toEqual([]);
  });

  it('returns 200 for a repeated id after respondBy', async () => {
    const { managementClient, tenancyId, document } = await createIssuedDocument();
    clock.setTime(MIDNIGHT_AFTER_RESPOND_BY);
    const data = { ...TEST_RENEWAL, id: document.id, tenancyId };

    const response = await managementClient.sendRequest({ ...CREATE_REQUEST, data });

    expect(response).toMatchObject({ status: 200, data: { status: 'expired' } });
  });

  it("refuses the id of another tenancy's document", async () => {
    const { managementClient, landlord, document } = await createIssuedDocument();
    const { tenancyId } = await createApprovedTenant({ landlord, roomNumber: '205' });

    const request = managementClient.createLeaseDocument({ ...TEST_RENEWAL, id: document.id, tenancyId });

    await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  it('refuses the id of a document of another kind', async () => {
    const { managementClient, tenancyId, document } = await createIssuedDocument();

    const request = managementClient.createLeaseDocument({ id: document.id, tenancyId, kind: 'move_out' });

    await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  it('returns 200 with deletedAt for the id of a deleted document', async () => {
    const { managementClient, tenancyId, document } = await createIssuedDocument();
    await managementClient.deleteLeaseDocument(document.id);
    const data = { ...TEST_RENEWAL, id: document.id, tenancyId };

    const response = await managementClient.sendRequest({ ...CREATE_REQUEST, data });

    expect(response).toMatchObject({ status: 200, data: { deletedAt: clock.now().toISOString() } });
  });

  it('lets only its tenant read the file', async () => {
    const { tenantClient, landlord, fileKey } = await createContractWithFile();
    const otherTenant = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.downloadMedia(fileKey)).contentType).toMatch(/^image\//);
    await expect(otherTenant.tenantClient.downloadMedia(fileKey)).rejects.toMatchObject({ status: 404 });
  });

  it("refuses another property's file", async () => {
    const { fileKey } = await createContractWithFile();
    const { managementClient, tenancyId } = await createApprovedTenant();

    await expect(
      managementClient.createLeaseDocument({ tenancyId, kind: 'contract', fileKey }),
    ).rejects.toMatchObject({ code: 'MEDIA_NOT_FOUND' });
  });

  it('refuses a pending tenancy', async () => {
    const { managementClient, tenancyId } = await createPendingTenant();

    await expect(managementClient.createLeaseDocument({ ...TEST_RENEWAL, tenancyId })).rejects.toMatchObject({
      code: 'TENANCY_NOT_APPROVED',
    });
  });

  it("refuses another property's tenancy", async () => {
    const { tenancyId } = await createApprovedTenant();
    const { managementClient } = await createLandlord();

    await expect(managementClient.createLeaseDocument({ ...TEST_RENEWAL, tenancyId })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('DELETE /management/lease-documents/:id', () => {
  it('hides the document from the tenant', async () => {
    const { tenantClient, managementClient, document } = await createIssuedDocument();

    await managementClient.deleteLeaseDocument(document.id);

    expect((await tenantClient.listLeaseDocuments()).items).toEqual([]);
    await expect(tenantClient.respondToLease(document.id, 'accept')).rejects.toMatchObject({ status: 404 });
  });

  it('removes the notification', async () => {
    const { tenantClient, managementClient, document } = await createIssuedDocument();

    await managementClient.deleteLeaseDocument(document.id);

    expect((await tenantClient.listNotifications()).items).toMatchObject([{ type: 'tenancy_approved' }]);
  });

  it("leaves a misdirected contract's file readable only by the correct tenant", async () => {
    const { tenantClient, managementClient, landlord, fileKey, document } = await createContractWithFile();
    const correctTenant = await createApprovedTenant({ landlord, roomNumber: '205' });
    await managementClient.createLeaseDocument({
      tenancyId: correctTenant.tenancyId,
      kind: 'contract',
      fileKey,
    });

    await managementClient.deleteLeaseDocument(document.id);

    await expect(tenantClient.downloadMedia(fileKey)).rejects.toMatchObject({ status: 404 });
    expect((await correctTenant.tenantClient.downloadMedia(fileKey)).contentType).toMatch(/^image\//);
  });

  it('returns 204 when repeated', async () => {
    const { managementClient, document } = await createIssuedDocument();
    const url = `/lease-documents/${document.id}`;
    await managementClient.delete(url);

    expect((await managementClient.sendRequest({ method: 'DELETE', url })).status).toBe(204);
  });

  it.each(['accept', 'decline'] as const)(
    'refuses a document that was answered with %s',
    async (decision) => {
      const { tenantClient, managementClient, document } = await createIssuedDocument();
      await tenantClient.respondToLease(document.id, decision);

      await expect(managementClient.deleteLeaseDocument(document.id)).rejects.toMatchObject({
        status: 409,
        code: 'LEASE_NOT_PENDING',
      });
    },
  );

  it('refuses another property', async () => {
    const { document } = await createIssuedDocument();
    const { managementClient } = await createLandlord();

    await expect(managementClient.deleteLeaseDocument(document.id)).rejects.toMatchObject({ status: 404 });
  });
});
