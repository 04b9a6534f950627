import { describe, expect, it } from 'vitest';

import { findCurrentContract, getLeaseStatus } from './leases';
import type { LeaseDocument } from './schemas/lease';

function buildContract(fields: Partial<LeaseDocument> = {}): LeaseDocument {
  return {
    id: 'document',
    tenancyId: 'tenancy',
    kind: 'contract',
    startDate: '2026-02-01',
    endDate: '2027-01-31',
    monthlyRent: null,
    deposit: null,
    fileKey: null,
    status: 'active',
    respondBy: null,
    respondedAt: null,
    createdAt: '2026-01-20T03:00:00.000Z',
    deletedAt: null,
    ...fields,
  };
}

function buildAcceptedRenewal(fields: Partial<LeaseDocument> = {}) {
  return buildContract({
    kind: 'renewal',
    status: 'accepted',
    startDate: '2027-02-01',
    endDate: '2028-01-31',
    createdAt: '2027-01-05T03:00:00.000Z',
    respondedAt: '2027-01-10T03:00:00.000Z',
    ...fields,
  });
}

describe('getLeaseStatus', () => {
  it.each([
    ['pending', '2027-01-15', 'pending'],
    ['pending', '2027-01-16', 'expired'],
    ['active', '2027-01-31', 'active'],
    ['active', '2027-02-01', 'expired'],
    ['accepted', '2027-02-01', 'accepted'],
    ['declined', '2027-02-01', 'declined'],
  ] as const)(
    'reads %s on %s as %s, given respondBy 01-15 and endDate 01-31',
    (status, currentDate, expectedStatus) => {
      expect(getLeaseStatus({ status, respondBy: '2027-01-15', endDate: '2027-01-31' }, currentDate)).toBe(
        expectedStatus,
      );
    },
  );

  it('never expires a pending document that has no respondBy', () => {
    expect(getLeaseStatus({ status: 'pending', respondBy: null, endDate: '2027-01-31' }, '2099-01-01')).toBe(
      'pending',
    );
  });

  it('never expires a contract that has no endDate', () => {
    expect(getLeaseStatus(buildContract({ endDate: null }), '2099-01-01')).toBe('active');
  });
});

describe('findCurrentContract', () => {
  it('returns undefined for no documents', () => {
    expect(findCurrentContract([], '2027-01-05')).toBeUndefined();
  });

  it('switches to an accepted renewal on its startDate', () => {
    const contract = buildContract();
    const renewal = buildAcceptedRenewal();

    expect(findCurrentContract([renewal, contract], '2027-01-31')).toBe(contract);
    expect(findCurrentContract([contract, renewal], '2027-02-01')).toBe(renewal);
  });

  it.each(['pending', 'declined', 'expired'] as const)('ignores a renewal that is %s', (status) => {
    const contract = buildContract();

    expect(findCurrentContract([buildAcceptedRenewal({ status }), contract], '2027-02-01')).toBe(contract);
  });

  it('ignores an accepted move-out notice', () => {
    expect(findCurrentContract([buildAcceptedRenewal({ kind: 'move_out' })], '2027-02-01')).toBeUndefined();
  });

  it('keeps an expired contract until another one starts', () => {
    const expiredContract = buildContract({ status: 'expired' });
    const nextContract = buildContract({ startDate: '2027-03-01', endDate: null });

    expect(findCurrentContract([nextContract, expiredContract], '2027-02-15')).toBe(expiredContract);
  });

  it('starts a renewal with no startDate on the Bangkok day of its acceptance', () => {
    const contract = buildContract();
    const renewal = buildAcceptedRenewal({ startDate: null, respondedAt: '2027-01-10T17:00:00.000Z' });

    expect(findCurrentContract([renewal, contract], '2027-01-10')).toBe(contract);
    expect(findCurrentContract([renewal, contract], '2027-01-11')).toBe(renewal);
  });

  it('starts a contract with no startDate on the day of its creation', () => {
    const undatedContract = buildContract({ startDate: null, createdAt: '2026-06-01T03:00:00.000Z' });

    expect(findCurrentContract([buildContract(), undatedContract], '2026-06-01')).toBe(undatedContract);
  });

  it('keeps the current contract when an older one is imported later', () => {
    const contract = buildContract();
    const importedContract = buildContract({
      startDate: '2025-02-01',
      createdAt: '2026-06-01T03:00:00.000Z',
    });

    expect(findCurrentContract([importedContract, contract], '2026-07-01')).toBe(contract);
  });

  it('returns the next contract to start if none has started', () => {
    const nextContract = buildContract();

    expect(
      findCurrentContract([buildContract({ startDate: '2026-08-01' }), nextContract], '2026-01-25'),
    ).toBe(nextContract);
  });

  it.each(['2026-01-25', '2026-02-01'])(
    'prefers the newer of two contracts with one startDate on %s',
    (currentDate) => {
      const correctedContract = buildContract({ createdAt: '2026-01-20T04:00:00.000Z' });

      expect(findCurrentContract([buildContract(), correctedContract], currentDate)).toBe(correctedContract);
    },
  );
});
