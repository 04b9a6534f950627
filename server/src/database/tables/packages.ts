import type { PackageStatus } from '@hongdee/contract/schemas/package';

export interface PackageTable {
  id: string;
  tenancyId: string;
  propertyId: string;
  carrier: string | null;
  photoKey: string | null;
  arrivedAt: Date;
  status: PackageStatus;
  collectedAt: Date | null;
  deletedAt: Date | null;
}

export interface PackageTables {
  packages: PackageTable;
}
