// Repairs, packages, lease documents and announcements, with defaults that a test overrides.
import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { Package } from '@hongdee/contract/schemas/package';
import type { Repair } from '@hongdee/contract/schemas/repair';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';

import { PROPERTY_ID, TENANCY_ID } from './builders';

/** `status` defaults to the last of `statusHistory`. */
export function buildRepair(overrides: Partial<Repair> = {}): Repair {
  const statusHistory = overrides.statusHistory ?? [{ status: 'submitted', at: TEST_START_TIME }];
  return {
    id: 'repair-1',
    tenancyId: TENANCY_ID,
    category: 'plumbing',
    description: 'The shower drips all night',
    photoKeys: [],
    status: statusHistory.at(-1)!.status,
    statusHistory,
    notes: [],
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildPackage(overrides: Partial<Package> = {}): Package {
  return {
    id: 'package-1',
    tenancyId: TENANCY_ID,
    carrier: 'Thailand Post',
    photoKey: null,
    arrivedAt: TEST_START_TIME,
    status: 'waiting',
    collectedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

/** 4,500.00 a month with a deposit of 9,000.00, from 1 February 2026 to 31 January 2027. */
export function buildContract(overrides: Partial<LeaseDocument> = {}): LeaseDocument {
  return {
    id: 'contract-1',
    tenancyId: TENANCY_ID,
    kind: 'contract',
    startDate: '2026-02-01',
    endDate: '2027-01-31',
    monthlyRent: '4500.00',
    deposit: '9000.00',
    fileKey: null,
    status: 'active',
    respondBy: null,
    respondedAt: null,
    createdAt: TEST_START_TIME,
    deletedAt: null,
    ...overrides,
  };
}

/** 4,800.00 a month from 1 February 2027, to answer by 15 January. It states no deposit. */
export function buildRenewal(overrides: Partial<LeaseDocument> = {}): LeaseDocument {
  return buildContract({
    id: 'renewal-1',
    kind: 'renewal',
    startDate: '2027-02-01',
    endDate: '2028-01-31',
    monthlyRent: '4800.00',
    deposit: null,
    status: 'pending',
    respondBy: '2027-01-15',
    ...overrides,
  });
}

export function buildMoveOutNotice(): LeaseDocument {
  return buildRenewal({
    id: 'move-out-1',
    kind: 'move_out',
    startDate: null,
    endDate: '2027-02-28',
    monthlyRent: null,
  });
}

export function buildAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: 'announcement-1',
    propertyId: PROPERTY_ID,
    title: 'Water shut-off',
    body: 'Please store some water beforehand.',
    pinned: false,
    startsAt: null,
    endsAt: null,
    publishedAt: TEST_START_TIME,
    deletedAt: null,
    readAt: null,
    ...overrides,
  };
}
