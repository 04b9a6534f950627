import { idSchema, type Page, timestampSchema } from '@hongdee/contract/schemas/common';
import type { TenancyListQuery, TenancyResult } from '@hongdee/contract/schemas/tenancy';
import type { InferResult, Insertable, Selectable, Updateable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { isDuplicateKeyError } from '../database/errors';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { TenancyTable } from '../database/tables/properties';
import { ApiError, requireFound } from '../http/api-error';

/** The three columns by which a tenancy's resources are found. */
export interface TenancyKeys {
  tenancyId: string;
  userId: string;
  propertyId: string;
}

export type TenancyRow = Selectable<TenancyTable>;

const TENANCY_ORDER: SortOrder = {
  table: 'tenancies',
  direction: 'desc',
  cursorSchema: z.object({ requestedAt: timestampSchema, id: idSchema }),
};

function selectTenancies(database: Database, owner: Owner) {
  return database
    .selectFrom('tenancies')
    .innerJoin('rooms', 'rooms.id', 'tenancies.roomId')
    .innerJoin('properties', 'properties.id', 'tenancies.propertyId')
    .leftJoin('users', 'users.id', 'tenancies.userId')
    .selectAll('tenancies')
    .select(['rooms.number', 'rooms.floor', 'rooms.occupancy'])
    .select(['properties.code', 'properties.name', 'properties.contactPhone'])
    .select(['users.displayName', 'users.email', 'users.phone'])
    .where(filterByOwner('tenancies', owner));
}

function buildTenancy(row: InferResult<ReturnType<typeof selectTenancies>>[number]): TenancyResult {
  const { number, floor, occupancy, code, name, contactPhone, displayName, email, phone, ...tenancy } = row;
  return {
    ...tenancy,
    room: { id: tenancy.roomId, propertyId: tenancy.propertyId, number, floor, occupancy },
    property: { id: tenancy.propertyId, code, name, contactPhone },
    tenant: displayName === null || email === null ? null : { displayName, email, phone },
  };
}

export async function findTenancy(
  database: Database,
  owner: Owner,
  tenancyId: string,
): Promise<TenancyResult | undefined> {
  const row = await selectTenancies(database, owner).where('tenancies.id', '=', tenancyId).executeTakeFirst();
  return row && buildTenancy(row);
}

export async function getTenancy(
  database: Database,
  owner: Owner,
  tenancyId: string,
): Promise<TenancyResult> {
  return requireFound(await findTenancy(database, owner, tenancyId), `Tenancy ${tenancyId}`);
}

/** Returns the user's pending or approved tenancy, or else the one that was requested last. */
export async function findLatestTenancy(
  database: Database,
  userId: string,
): Promise<TenancyResult | undefined> {
  const row = await selectTenancies(database, { userId })
    .orderBy('tenancies.activeUserId', 'desc')
    .orderBy('tenancies.requestedAt', 'desc')
    .orderBy('tenancies.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && buildTenancy(row);
}

export async function listTenancies(
  database: Database,
  owner: Owner,
  listQuery: TenancyListQuery,
): Promise<Page<TenancyResult>> {
  let query = selectTenancies(database, owner);
  if (listQuery.status) query = query.where('tenancies.status', '=', listQuery.status);
  const page = await selectPage(query, TENANCY_ORDER, listQuery);
  return { ...page, items: page.items.map(buildTenancy) };
}

export function lockTenancy(
  transaction: Database,
  owner: Owner,
  tenancyId: string,
): Promise<TenancyRow | undefined> {
  return transaction
    .selectFrom('tenancies')
    .selectAll()
    .where(filterByOwner('tenancies', owner))
    .where('id', '=', tenancyId)
    .forUpdate()
    .executeTakeFirst();
}

export function listRoomTenancies(
  database: Database,
  roomId: string,
  status: TenancyRow['status'],
): Promise<TenancyRow[]> {
  return database
    .selectFrom('tenancies')
    .selectAll()
    .where('roomId', '=', roomId)
    .where('status', '=', status)
    .execute();
}

export async function hasEndedTenancy(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('tenancies')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'ended')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertTenancy(transaction: Database, tenancy: Insertable<TenancyTable>): Promise<void> {
  try {
    await transaction.insertInto('tenancies').values(tenancy).execute();
  } catch (error) {
    if (!isDuplicateKeyError(error, 'tenancies_active_user')) throw error;
    throw new ApiError(
      'TENANCY_ALREADY_ACTIVE',
      `User ${tenancy.userId} already has a pending or approved tenancy.`,
    );
  }
}

export async function rejectPendingTenancies(
  transaction: Database,
  roomId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('tenancies')
    .set({ status: 'rejected', decidedAt: now })
    .where('roomId', '=', roomId)
    .where('status', '=', 'pending')
    .execute();
}

export async function updateTenancy(
  transaction: Database,
  tenancyId: string,
  changes: Updateable<TenancyTable>,
): Promise<void> {
  await transaction.updateTable('tenancies').set(changes).where('id', '=', tenancyId).execute();
}
