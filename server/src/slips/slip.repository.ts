import { idSchema, type Page, timestampSchema } from '@hongdee/contract/schemas/common';
import type { SlipListQuery, SlipResult } from '@hongdee/contract/schemas/slip';
import type { Insertable, Updateable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { SlipTable } from '../database/tables/bills';
import { requireFound } from '../http/api-error';

const SLIP_ORDER: SortOrder = {
  table: 'slips',
  direction: 'desc',
  cursorSchema: z.object({ createdAt: timestampSchema, id: idSchema }),
};

function buildSlip(row: SlipTable): SlipResult {
  return { ...row, isDuplicate: Boolean(row.isDuplicate) };
}

export async function findSlip(
  database: Database,
  owner: Owner,
  slipId: string,
): Promise<SlipResult | undefined> {
  const row = await database
    .selectFrom('slips')
    .selectAll()
    .where(filterByOwner('slips', owner))
    .where('id', '=', slipId)
    .executeTakeFirst();
  return row && buildSlip(row);
}

export async function getSlip(database: Database, owner: Owner, slipId: string): Promise<SlipResult> {
  return requireFound(await findSlip(database, owner, slipId), `Slip ${slipId}`);
}

export async function listSlips(
  database: Database,
  owner: Owner,
  listQuery: SlipListQuery,
): Promise<Page<SlipResult>> {
  let query = database.selectFrom('slips').selectAll().where(filterByOwner('slips', owner));
  if (listQuery.state) query = query.where('state', '=', listQuery.state);
  const page = await selectPage(query, SLIP_ORDER, listQuery);
  return { ...page, items: page.items.map(buildSlip) };
}

export async function listBillSlips(database: Database, billIds: string[]): Promise<SlipResult[]> {
  const rows = await database
    .selectFrom('slips')
    .selectAll()
    .where('billId', 'in', billIds)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(buildSlip);
}

/** Returns the property's other bills that hold `transactionRef` on a slip that its tenant has not cancelled. */
export function listOtherBillsByTransactionRef(
  database: Database,
  bill: { id: string; propertyId: string },
  transactionRef: string,
): Promise<{ userId: string; period: string }[]> {
  return database
    .selectFrom('slips')
    .innerJoin('bills', 'bills.id', 'slips.billId')
    .select(['bills.userId', 'bills.period'])
    .where('slips.transactionRef', '=', transactionRef)
    .where('slips.propertyId', '=', bill.propertyId)
    .where('slips.billId', '!=', bill.id)
    .where('slips.cancelledAt', 'is', null)
    .where('bills.deletedAt', 'is', null)
    .orderBy('slips.createdAt')
    .execute();
}

export async function insertSlip(transaction: Database, slip: Insertable<SlipTable>): Promise<void> {
  await transaction.insertInto('slips').values(slip).execute();
}

export async function updateSlip(
  transaction: Database,
  slipId: string,
  changes: Updateable<SlipTable>,
): Promise<void> {
  await transaction.updateTable('slips').set(changes).where('id', '=', slipId).execute();
}

export async function updateBillSlips(
  transaction: Database,
  { billId, state }: Pick<SlipTable, 'billId' | 'state'>,
  changes: Updateable<SlipTable>,
): Promise<void> {
  await transaction
    .updateTable('slips')
    .set(changes)
    .where('billId', '=', billId)
    .where('state', '=', state)
    .execute();
}
