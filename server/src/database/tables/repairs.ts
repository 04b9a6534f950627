import type { RepairCategory } from '@hongdee/contract/repairs';
import type { RepairStatus } from '@hongdee/contract/schemas/repair';
import type { JSONColumnType } from 'kysely';

export interface RepairTable {
  id: string;
  tenancyId: string;
  userId: string;
  propertyId: string;
  category: RepairCategory;
  description: string;
  photoKeys: JSONColumnType<string[]>;
  status: RepairStatus;
  createdAt: Date;
}

/** A change after the submission: a new status, a note, or both. */
export interface RepairUpdateTable {
  repairId: string;
  position: number;
  status: RepairStatus | null;
  note: string | null;
  createdAt: Date;
}

export interface RepairTables {
  repairs: RepairTable;
  repair_updates: RepairUpdateTable;
}
