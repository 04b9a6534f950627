import { describe, expect, it } from 'vitest';

import { createApprovedTenant } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import {
  createIssuedDocument,
  LAST_MINUTE_OF_RESPOND_BY,
  MIDNIGHT_AFTER_RESPOND_BY,
} from './testing/lease-fixtures';

describe.each([
  { decision: 'accept', status: 'accepted', oppositeDecision: 'decline' },
  { decision: 'decline', status: 'declined', oppositeDecision: 'accept' },
] as const)('POST /lease/:id/respond with $decision', ({ decision, status, oppositeDecision }) => {
  it('answers a renewal at 23:59 on respondBy', async () => {
    const { tenantClient, document } = await createIssuedDocument();
    clock.setTime(LAST_MINUTE_OF_RESPOND_BY);

    expect(await tenantClient.respondToLease(document.id, decision)).toEqual({
      ...document,
      status,
      respondedAt: clock.now().toISOString(),
    });
  });

  it('refuses a renewal at 00:00 after respondBy', async () => {
    const { tenantClient, document } = await createIssuedDocument();
    clock.setTime(MIDNIGHT_AFTER_RESPOND_BY);

    await expect(tenantClient.respondToLease(document.id, decision)).rejects.toMatchObject({
      status: 409,
      code: 'LEASE_EXPIRED',
    });
  });

  it('records an event', async () => {
    const { tenantClient, managementClient, document } = await createIssuedDocument();

    await tenantClient.respondToLease(document.id, decision);

    expect((await managementClient.listEvents()).items).toMatchObject([
      { type: 'tenancy_requested' },
      { type: `lease_${status}`, resourceId: document.id },
    ]);
  });

  it('changes nothing when repeated after respondBy', async () => {
    const { tenantClient, document } = await createIssuedDocument();
    const answeredDocument = await tenantClient.respondToLease(document.id, decision);
    clock.setTime(MIDNIGHT_AFTER_RESPOND_BY);

    expect(await tenantClient.respondToLease(document.id, decision)).toEqual(answeredDocument);
  });

  it('refuses a renewal that has the opposite answer', async () => {
    const { tenantClient, document } = await createIssuedDocument();
    await tenantClient.respondToLease(document.id, oppositeDecision);

    await expect(tenantClient.respondToLease(document.id, decision)).rejects.toMatchObject({
      status: 409,
      code: 'LEASE_NOT_PENDING',
    });
  });
});

describe('POST /lease/:id/respond', () => {
  it('accepts a move-out notice with no respondBy a year later', async () => {
    const { tenantClient, document } = await createIssuedDocument({ kind: 'move_out' });
    clock.advanceTime({ years: 1 });

    expect(await tenantClient.respondToLease(document.id, 'accept')).toMatchObject({ status: 'accepted' });
  });

  it('refuses to decline a move-out notice', async () => {
    const { tenantClient, document } = await createIssuedDocument({ kind: 'move_out' });

    await expect(tenantClient.respondToLease(document.id, 'decline')).rejects.toMatchObject({
      status: 409,
      code: 'LEASE_NOT_DECLINABLE',
    });
  });

  it.each(['2026-12-31', '2027-12-31'])('refuses a contract with endDate %s', async (endDate) => {
    const { tenantClient, document } = await createIssuedDocument({ kind: 'contract', endDate });

    await expect(tenantClient.respondToLease(document.id, 'accept')).rejects.toMatchObject({
      code: 'LEASE_NOT_PENDING',
    });
  });

  it('refuses another tenant', async () => {
    const { landlord, document } = await createIssuedDocument();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    await expect(tenantClient.respondToLease(document.id, 'accept')).rejects.toMatchObject({ status: 404 });
  });

  it('has one outcome for 20 concurrent acceptances and declines', async () => {
    const { tenantClient, managementClient, document } = await createIssuedDocument();
    const sendRequestPair = () =>
      Promise.allSettled([
        tenantClient.respondToLease(document.id, 'accept'),
        tenantClient.respondToLease(document.id, 'decline'),
      ]);

    const resultPairs = await Promise.all(Array.from({ length: 10 }, sendRequestPair));

    const [finalDocument] = (await tenantClient.listLeaseDocuments()).items;
    const success = { value: finalDocument };
    const conflict = { reason: { code: 'LEASE_NOT_PENDING' } };
    const expectedPair = finalDocument?.status === 'accepted' ? [success, conflict] : [conflict, success];
    expect(resultPairs).toMatchObject(Array(10).fill(expectedPair));
    expect((await managementClient.listEvents()).items).toMatchObject([
      { type: 'tenancy_requested' },
      { type: `lease_${finalDocument?.status}` },
    ]);
  });
});
