import type { LeaseKind, LeaseStatus } from '@hongdee/contract/schemas/lease';
import type { GeneratedAlways } from 'kysely';

export interface LeaseDocumentTable {
  id: string;
  tenancyId: string;
  propertyId: string;
  kind: LeaseKind;
  startDate: string | null;
  endDate: string | null;
  monthlyRent: string | null;
  deposit: string | null;
  fileKey: string | null;
  status: Exclude<LeaseStatus, 'expired'>;
  respondBy: string | null;
  respondedAt: Date | null;
  createdAt: Date;
  deletedAt: Date | null;
  /** The last day before `getLeaseStatus` returns `expired`, or null if it never does. */
  lastValidDate: GeneratedAlways<string | null>;
}

export interface LeaseTables {
  lease_documents: LeaseDocumentTable;
}
