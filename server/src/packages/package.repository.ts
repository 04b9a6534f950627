import { idSchema, type Page, timestampSchema } from '@hongdee/contract/schemas/common';
import { type PackageListQuery, type PackageResult, packageSchema } from '@hongdee/contract/schemas/package';
import type { Insertable, Updateable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { PackageTable } from '../database/tables/packages';
import { requireFound } from '../http/api-error';

// Descending text order puts `waiting` before `collected`.
const PACKAGE_ORDER: SortOrder = {
  table: 'packages',
  direction: 'desc',
  cursorSchema: z.object({ status: packageSchema.shape.status, arrivedAt: timestampSchema, id: idSchema }),
};

function selectPackages(database: Database, owner: Owner) {
  return database.selectFrom('packages').selectAll().where(filterByOwner('packages', owner));
}

/** Also finds a deleted package, for the reply to a repeated create. */
export function findPackage(
  database: Database,
  owner: Owner,
  packageId: string,
): Promise<PackageResult | undefined> {
  return selectPackages(database, owner).where('id', '=', packageId).executeTakeFirst();
}

/** Throws `NOT_FOUND` for an unknown, foreign or deleted package. */
export async function getPackage(
  database: Database,
  owner: Owner,
  packageId: string,
): Promise<PackageResult> {
  const packageRow = await findPackage(database, owner, packageId);
  return requireFound(packageRow?.deletedAt ? undefined : packageRow, `Package ${packageId}`);
}

export async function lockPackage(transaction: Database, owner: Owner, packageId: string): Promise<void> {
  await selectPackages(transaction, owner).where('id', '=', packageId).forUpdate().execute();
}

export function listPackages(
  database: Database,
  owner: Owner,
  listQuery: PackageListQuery,
): Promise<Page<PackageResult>> {
  let query = selectPackages(database, owner).where('deletedAt', 'is', null);
  if (listQuery.status) query = query.where('status', '=', listQuery.status);
  return selectPage(query, PACKAGE_ORDER, listQuery);
}

export async function insertPackage(
  transaction: Database,
  packageRow: Insertable<PackageTable>,
): Promise<void> {
  await transaction.insertInto('packages').values(packageRow).execute();
}

export async function updatePackage(
  transaction: Database,
  packageId: string,
  changes: Updateable<PackageTable>,
): Promise<void> {
  await transaction.updateTable('packages').set(changes).where('id', '=', packageId).execute();
}
