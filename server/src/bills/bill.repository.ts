import { getBangkokDate } from '@hongdee/contract/dates';
import type { BillListQuery, BillResult } from '@hongdee/contract/schemas/bill';
import { idSchema, type Page, periodSchema, timestampSchema } from '@hongdee/contract/schemas/common';
import type { InferResult, Insertable, Updateable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { isDuplicateKeyError } from '../database/errors';
import { groupRows } from '../database/group-rows';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { BillTable } from '../database/tables/bills';
import { readSnapshot } from '../database/transaction';
import { ApiError, requireFound } from '../http/api-error';
import { listActiveReceipts } from '../receipts/receipt.repository';
import { listBillSlips } from '../slips/slip.repository';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

import { listBillLines } from './bill-line.repository';
import { calculateAmountDue, getBillStatus } from './bill-rules';

export type BillWithKeys = BillResult & TenancyKeys;

type BillRow = InferResult<ReturnType<typeof selectBills>>[number];

const BILL_ORDER: SortOrder = {
  table: 'bills',
  direction: 'desc',
  cursorSchema: z.object({ period: periodSchema, issuedAt: timestampSchema, id: idSchema }),
};

function selectBills(database: Database, owner: Owner) {
  return database
    .selectFrom('bills')
    .innerJoin('tenancies', 'tenancies.id', 'bills.tenancyId')
    .innerJoin('rooms', 'rooms.id', 'tenancies.roomId')
    .innerJoin('properties', 'properties.id', 'bills.propertyId')
    .selectAll('bills')
    .select([
      'tenancies.status as tenancyStatus',
      'rooms.number as roomNumber',
      'properties.name as propertyName',
    ])
    .select(['bankName', 'bankAccountName', 'bankAccountNo', 'promptPay'])
    .where(filterByOwner('bills', owner));
}

/** Adds lines, slips and receipts to `rows`, with three statements whatever their count. */
async function loadBillDetails(database: Database, rows: BillRow[], now: Date): Promise<BillWithKeys[]> {
  if (rows.length === 0) return [];

  const billIds = rows.map((row) => row.id);
  const linesByBill = groupRows(await listBillLines(database, billIds), 'billId');
  const slipsByBill = groupRows(await listBillSlips(database, billIds), 'billId');
  const receiptsByBill = groupRows(await listActiveReceipts(database, billIds), 'billId');
  const currentDate = getBangkokDate(now);

  // Lists each field, because spreading `row` took 5% of the CPU time of GET /bills.
  return rows.map((row) => {
    const { id, bankName, bankAccountName, bankAccountNo } = row;
    const slips = slipsByBill.get(id) ?? [];
    return {
      id,
      tenancyId: row.tenancyId,
      userId: row.userId,
      propertyId: row.propertyId,
      period: row.period,
      isFinal: Boolean(row.isFinal),
      issuedAt: row.issuedAt,
      dueDate: row.dueDate,
      total: row.total,
      amountDue: calculateAmountDue(row, slips),
      status: getBillStatus(row, currentDate),
      paidAt: row.paidAt,
      deletedAt: row.deletedAt,
      isReadOnly: row.tenancyStatus !== 'approved',
      roomNumber: row.roomNumber,
      propertyName: row.propertyName,
      bankAccount: { bankName, bankAccountName, bankAccountNo },
      hasPromptPay: row.promptPay !== null,
      lines: linesByBill.get(id) ?? [],
      slips,
      receipt: receiptsByBill.get(id)?.[0] ?? null,
    };
  });
}

/** Also finds a deleted bill, for the reply to a repeated create. */
export function findBill(
  database: Database,
  owner: Owner,
  billId: string,
  now: Date,
): Promise<BillWithKeys | undefined> {
  return readSnapshot(database, async (snapshot) => {
    const rows = await selectBills(snapshot, owner).where('bills.id', '=', billId).execute();
    const [bill] = await loadBillDetails(snapshot, rows, now);
    return bill;
  });
}

/** Throws `NOT_FOUND` for an unknown, foreign or deleted bill. */
export async function getBill(
  database: Database,
  owner: Owner,
  billId: string,
  now: Date,
): Promise<BillWithKeys> {
  const bill = await findBill(database, owner, billId, now);
  return requireFound(bill?.deletedAt ? undefined : bill, `Bill ${billId}`);
}

/** Serializes every write to a bill and to its lines, slips and receipt. */
export async function lockBill(transaction: Database, owner: Owner, billId: string): Promise<void> {
  await transaction
    .selectFrom('bills')
    .selectAll()
    .where('id', '=', billId)
    .where(filterByOwner('bills', owner))
    .forUpdate()
    .execute();
}

function selectFilteredBills(database: Database, owner: Owner, listQuery: BillListQuery, now: Date) {
  const { status, isPaid, tenancyId } = listQuery;
  let query = selectBills(database, owner).where('bills.deletedAt', 'is', null);
  if (tenancyId) query = query.where('bills.tenancyId', '=', tenancyId);
  if (isPaid !== undefined)
    query = query.where('bills.status', 'in', isPaid ? ['paid'] : ['unpaid', 'slip_submitted']);
  if (status === 'unpaid' || status === 'overdue') {
    const operator = status === 'overdue' ? '<' : '>=';
    query = query.where('bills.status', '=', 'unpaid').where('bills.dueDate', operator, getBangkokDate(now));
  } else if (status) {
    query = query.where('bills.status', '=', status);
  }
  return query;
}

export function listBills(
  database: Database,
  owner: Owner,
  listQuery: BillListQuery,
  now: Date,
): Promise<Page<BillResult>> {
  return readSnapshot(database, async (snapshot) => {
    const page = await selectPage(
      selectFilteredBills(snapshot, owner, listQuery, now),
      BILL_ORDER,
      listQuery,
    );
    return { ...page, items: await loadBillDetails(snapshot, page.items, now) };
  });
}

export async function countUnpaidBills(database: Database, tenancyId: string): Promise<number> {
  const { billCount } = await database
    .selectFrom('bills')
    .select((builder) => builder.fn.countAll<number>().as('billCount'))
    .where('tenancyId', '=', tenancyId)
    .where('status', '!=', 'paid')
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return billCount;
}

export async function hasBills(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('bills')
    .select('id')
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertBill(transaction: Database, bill: Insertable<BillTable>): Promise<void> {
  try {
    await transaction.insertInto('bills').values(bill).execute();
  } catch (error) {
    if (!isDuplicateKeyError(error, 'bills_period')) throw error;
    throw new ApiError(
      'BILL_ALREADY_EXISTS',
      `Tenancy ${bill.tenancyId} already has a bill with period ${bill.period} and isFinal ${bill.isFinal}.`,
    );
  }
}

export async function updateBill(
  transaction: Database,
  billId: string,
  changes: Updateable<BillTable>,
): Promise<void> {
  await transaction.updateTable('bills').set(changes).where('id', '=', billId).execute();
}
