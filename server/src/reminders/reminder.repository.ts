import { getBangkokDate } from '@hongdee/contract/dates';
import { dateSchema, idSchema, type Page, type PageQuery } from '@hongdee/contract/schemas/common';
import { type InferResult, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { selectPage, type SortOrder } from '../database/pagination';

type BillToRemind = InferResult<ReturnType<typeof selectBillsToRemind>>[number];

const DUE_DATE_ORDER: SortOrder = {
  table: 'bills',
  direction: 'asc',
  cursorSchema: z.object({ dueDate: dateSchema, id: idSchema }),
};

/** `windowStart` is the reminder time of the current Bangkok date. */
function selectBillsToRemind(database: Database, windowStart: Date) {
  const currentDate = getBangkokDate(windowStart);
  const remindAt = sql<Date>`TIMESTAMP(${windowStart})
    + INTERVAL DATEDIFF(bills.dueDate, ${currentDate}) DAY
    - INTERVAL properties.reminderDaysBefore DAY`;

  // STRAIGHT_JOIN reads bills first, in the order of the index bills_due, so a page needs no sort.
  return database
    .selectFrom('bills')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .leftJoin('bill_reminders', (join) =>
      join
        .onRef('bill_reminders.billId', '=', 'bills.id')
        .onRef('bill_reminders.dueDate', '=', 'bills.dueDate'),
    )
    .innerJoin('properties', 'properties.id', 'bills.propertyId')
    .innerJoin('tenancies', 'tenancies.id', 'bills.tenancyId')
    .select(['bills.id', 'bills.userId', 'bills.period', 'bills.dueDate', 'bills.status', 'bills.total'])
    .where('bills.status', '=', 'unpaid')
    .where('bills.dueDate', '>=', currentDate)
    .where('bills.deletedAt', 'is', null)
    .where('bill_reminders.billId', 'is', null)
    .where(remindAt, '<=', windowStart)
    .where('bills.issuedAt', '<', remindAt)
    .where('tenancies.status', '=', 'approved');
}

export function listBillsToRemind(
  database: Database,
  windowStart: Date,
  pageQuery: PageQuery,
): Promise<Page<BillToRemind>> {
  return selectPage(selectBillsToRemind(database, windowStart), DUE_DATE_ORDER, pageQuery);
}

/**
 * Records a reminder for each of `billIds` that still needs one under its lock, and returns those bills.
 * A bill that a request or another worker has locked is left to the next run.
 */
export async function claimReminders(
  transaction: Database,
  billIds: string[],
  windowStart: Date,
): Promise<BillToRemind[]> {
  const lockedRows = await transaction
    .selectFrom('bills')
    .select('id')
    .where('id', 'in', billIds)
    .forUpdate()
    .skipLocked()
    .execute();
  if (lockedRows.length === 0) return [];

  const lockedIds = lockedRows.map((row) => row.id);
  const bills = await selectBillsToRemind(transaction, windowStart)
    .where('bills.id', 'in', lockedIds)
    .execute();
  if (bills.length === 0) return [];

  await transaction
    .insertInto('bill_reminders')
    .values(bills.map(({ id, dueDate }) => ({ billId: id, dueDate })))
    .execute();
  return bills;
}
