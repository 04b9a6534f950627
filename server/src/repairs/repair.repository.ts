import { idSchema, type Page, timestampSchema } from '@hongdee/contract/schemas/common';
import type { RepairListQuery, RepairResult, UpdateRepairInput } from '@hongdee/contract/schemas/repair';
import type { Insertable, Selectable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { groupRows } from '../database/group-rows';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { RepairTable, RepairUpdateTable } from '../database/tables/repairs';
import { readSnapshot } from '../database/transaction';
import { requireFound } from '../http/api-error';
import { detachMedia } from '../media/media-reference.repository';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

export type RepairWithKeys = RepairResult & TenancyKeys & { updateCount: number };

type RepairRow = Selectable<RepairTable>;

const REPAIR_ORDER: SortOrder = {
  table: 'repairs',
  direction: 'desc',
  cursorSchema: z.object({ createdAt: timestampSchema, id: idSchema }),
};

function selectRepairs(database: Database, owner: Owner) {
  return database.selectFrom('repairs').selectAll().where(filterByOwner('repairs', owner));
}

function buildRepair(row: RepairRow, updates: RepairUpdateTable[]): RepairWithKeys {
  return {
    ...row,
    statusHistory: [
      { status: 'submitted', at: row.createdAt },
      ...updates.flatMap(({ status, createdAt }) => (status ? { status, at: createdAt } : [])),
    ],
    notes: updates.flatMap(({ note, createdAt }) => (note ? { text: note, at: createdAt } : [])),
    updateCount: updates.length,
  };
}

/** Adds status histories and notes to `rows`, with one statement whatever their count. */
async function loadRepairDetails(database: Database, rows: RepairRow[]): Promise<RepairWithKeys[]> {
  if (rows.length === 0) return [];

  const repairIds = rows.map((row) => row.id);
  const allUpdates = await database
    .selectFrom('repair_updates')
    .selectAll()
    .where('repairId', 'in', repairIds)
    .orderBy('repairId')
    .orderBy('position')
    .execute();
  const updatesByRepair = groupRows(allUpdates, 'repairId');
  return rows.map((row) => buildRepair(row, updatesByRepair.get(row.id) ?? []));
}

export function findRepair(
  database: Database,
  owner: Owner,
  repairId: string,
): Promise<RepairWithKeys | undefined> {
  return readSnapshot(database, async (snapshot) => {
    const rows = await selectRepairs(snapshot, owner).where('id', '=', repairId).execute();
    const [repair] = await loadRepairDetails(snapshot, rows);
    return repair;
  });
}

export async function getRepair(database: Database, owner: Owner, repairId: string): Promise<RepairWithKeys> {
  return requireFound(await findRepair(database, owner, repairId), `Repair ${repairId}`);
}

/** Serializes every write to a repair, and returns its state under the lock. */
export async function lockRepair(
  transaction: Database,
  owner: Owner,
  repairId: string,
): Promise<RepairWithKeys> {
  const rows = await selectRepairs(transaction, owner).where('id', '=', repairId).forUpdate().execute();
  const [repair] = await loadRepairDetails(transaction, rows);
  return requireFound(repair, `Repair ${repairId}`);
}

export function listRepairs(
  database: Database,
  owner: Owner,
  listQuery: RepairListQuery,
): Promise<Page<RepairResult>> {
  return readSnapshot(database, async (snapshot) => {
    let query = selectRepairs(snapshot, owner);
    if (listQuery.status) query = query.where('status', '=', listQuery.status);
    const page = await selectPage(query, REPAIR_ORDER, listQuery);
    return { ...page, items: await loadRepairDetails(snapshot, page.items) };
  });
}

export async function insertRepair(transaction: Database, repair: Insertable<RepairTable>): Promise<void> {
  await transaction.insertInto('repairs').values(repair).execute();
}

/** Records an update and sets the repair's status to match. `repair` is the result of `lockRepair`. */
export async function appendRepairUpdate(
  transaction: Database,
  repair: RepairWithKeys,
  { status, note }: UpdateRepairInput,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('repair_updates')
    .values({ repairId: repair.id, position: repair.updateCount, status, note, createdAt: now })
    .execute();
  if (status) await transaction.updateTable('repairs').set({ status }).where('id', '=', repair.id).execute();
}

/** Makes the photos of the user's repairs due for the purge. The repairs stay as the landlord's records. */
export async function removeRepairPhotos(transaction: Database, userId: string, now: Date): Promise<void> {
  const repairs = await selectRepairs(transaction, { userId }).forUpdate().execute();
  for (const { id, photoKeys } of repairs) {
    await detachMedia(transaction, { mediaKeys: photoKeys, resourceId: id }, now);
  }
  await transaction.updateTable('repairs').set({ photoKeys: '[]' }).where('userId', '=', userId).execute();
}
