import { describe, expect, it } from 'vitest';

import { createApprovedTenant, createLandlord } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import {
  createIssuedDocument,
  LAST_MINUTE_OF_RESPOND_BY,
  MIDNIGHT_AFTER_RESPOND_BY,
  TEST_RENEWAL,
} from './testing/lease-fixtures';

describe('GET /lease', () => {
  it('pages newest first', async () => {
    const {
      tenantClient,
      managementClient,
      tenancyId,
      document: contract,
    } = await createIssuedDocument({ kind: 'contract' });
    const renewal = await managementClient.createLeaseDocument({ tenancyId, kind: 'renewal' });
    clock.advanceTime({ days: 1 });
    const notice = await managementClient.createLeaseDocument({ tenancyId, kind: 'move_out' });

    const firstPage = await tenantClient.listLeaseDocuments({ limit: 2 });
    const secondPage = await tenantClient.listLeaseDocuments({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([notice, renewal]);
    expect(secondPage).toEqual({ items: [contract], nextCursor: null });
  });

  it.each([
    [LAST_MINUTE_OF_RESPOND_BY, 'pending'],
    [MIDNIGHT_AFTER_RESPOND_BY, 'expired'],
  ])('reads an unanswered renewal at %s as %s', async (time, status) => {
    const { tenantClient } = await createIssuedDocument();
    clock.setTime(time);

    expect((await tenantClient.listLeaseDocuments()).items).toMatchObject([{ status }]);
  });

  it.each([
    ['2027-01-31T23:59:00+07:00', 'active'],
    ['2027-02-01T00:00:00+07:00', 'expired'],
  ])('reads a contract that ends on 2027-01-31 at %s as %s', async (time, status) => {
    const { tenantClient } = await createIssuedDocument({ kind: 'contract', endDate: '2027-01-31' });
    clock.setTime(time);

    expect((await tenantClient.listLeaseDocuments()).items).toMatchObject([{ status }]);
  });

  it('keeps an accepted renewal accepted after it starts', async () => {
    const { tenantClient, document } = await createIssuedDocument();
    await tenantClient.respondToLease(document.id, 'accept');
    clock.setTime('2027-02-01T00:00:00+07:00');

    expect((await tenantClient.listLeaseDocuments()).items).toMatchObject([{ status: 'accepted' }]);
  });

  it('hides a document from another tenant', async () => {
    const { landlord } = await createIssuedDocument();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.listLeaseDocuments()).items).toEqual([]);
  });

  it('refuses a user whose tenancy has ended', async () => {
    const { tenantClient, managementClient, tenancyId } = await createIssuedDocument();
    await managementClient.endTenancy(tenancyId);

    await expect(tenantClient.listLeaseDocuments()).rejects.toMatchObject({ status: 403 });
  });
});

describe('GET /management/lease-documents and /management/lease-documents/:id', () => {
  it('returns a document by id, with its derived status', async () => {
    const { managementClient, document } = await createIssuedDocument();
    clock.setTime(MIDNIGHT_AFTER_RESPOND_BY);

    expect(await managementClient.get(`/lease-documents/${document.id}`)).toEqual({
      ...document,
      status: 'expired',
    });
  });

  it.each([
    [LAST_MINUTE_OF_RESPOND_BY, { active: 2, pending: 2, accepted: 1, declined: 1, expired: 0 }],
    [MIDNIGHT_AFTER_RESPOND_BY, { active: 1, pending: 1, accepted: 1, declined: 1, expired: 2 }],
  ])('filters by the status derived at %s', async (time, expectedCounts) => {
    const { tenantClient, managementClient, tenancyId } = await createIssuedDocument();
    await managementClient.createLeaseDocument({ tenancyId, kind: 'move_out' });
    await managementClient.createLeaseDocument({ tenancyId, kind: 'contract' });
    await managementClient.createLeaseDocument({ tenancyId, kind: 'contract', endDate: '2027-01-15' });
    for (const decision of ['accept', 'decline'] as const) {
      const { id } = await managementClient.createLeaseDocument({ ...TEST_RENEWAL, tenancyId });
      await tenantClient.respondToLease(id, decision);
    }
    clock.setTime(time);

    for (const [status, expectedCount] of Object.entries(expectedCounts)) {
      const { items } = await managementClient.listLeaseDocuments({ status });
      expect(items).toMatchObject(Array(expectedCount).fill({ status }));
    }
  });

  it('hides a document from another property', async () => {
    const { document } = await createIssuedDocument();
    const { managementClient } = await createLandlord();

    expect((await managementClient.listLeaseDocuments()).items).toEqual([]);
    await expect(managementClient.get(`/lease-documents/${document.id}`)).rejects.toMatchObject({
      status: 404,
    });
  });
});
