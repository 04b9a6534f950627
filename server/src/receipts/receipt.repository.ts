import type { BillResult } from '@hongdee/contract/schemas/bill';
import { idSchema, type Page, type PageQuery, timestampSchema } from '@hongdee/contract/schemas/common';
import type { ReceiptResult } from '@hongdee/contract/schemas/receipt';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { isDuplicateKeyError } from '../database/errors';
import { createId } from '../database/ids';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import { ApiError, requireFound } from '../http/api-error';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

const RECEIPT_ORDER: SortOrder = {
  table: 'receipts',
  direction: 'desc',
  cursorSchema: z.object({ issuedAt: timestampSchema, id: idSchema }),
};

function selectReceipts(database: Database) {
  return database
    .selectFrom('receipts')
    .selectAll()
    .select((builder) => builder.lit(null).as('fileKey'));
}

export async function getReceipt(
  database: Database,
  owner: Owner,
  receiptId: string,
): Promise<ReceiptResult> {
  const receipt = await selectReceipts(database)
    .where(filterByOwner('receipts', owner))
    .where('id', '=', receiptId)
    .executeTakeFirst();
  return requireFound(receipt, `Receipt ${receiptId}`);
}

export function listReceipts(
  database: Database,
  owner: Owner,
  pageQuery: PageQuery,
): Promise<Page<ReceiptResult>> {
  return selectPage(
    selectReceipts(database).where(filterByOwner('receipts', owner)),
    RECEIPT_ORDER,
    pageQuery,
  );
}

/** Returns the receipts of `billIds` that are not voided. */
export function listActiveReceipts(database: Database, billIds: string[]): Promise<ReceiptResult[]> {
  return selectReceipts(database).where('activeBillId', 'in', billIds).execute();
}

/** Also counts a voided receipt. */
export async function hasReceipt(database: Database, billId: string): Promise<boolean> {
  const row = await database
    .selectFrom('receipts')
    .select('id')
    .where('billId', '=', billId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Copies the names and lines into the receipt, so that later edits do not change it. */
export async function insertReceipt(
  transaction: Database,
  bill: BillResult & TenancyKeys,
  { number, issuedAt }: { number: string; issuedAt: Date },
): Promise<void> {
  try {
    await transaction
      .insertInto('receipts')
      .values({
        id: createId(),
        billId: bill.id,
        userId: bill.userId,
        propertyId: bill.propertyId,
        number,
        issuedAt,
        amount: bill.total,
        period: bill.period,
        propertyName: bill.propertyName,
        roomNumber: bill.roomNumber,
        tenantName: transaction.selectFrom('users').select('displayName').where('users.id', '=', bill.userId),
        lines: JSON.stringify(bill.lines),
      })
      .execute();
  } catch (error) {
    if (!isDuplicateKeyError(error, 'receipts_number')) throw error;
    throw new ApiError('RECEIPT_NUMBER_TAKEN', `The property already has a receipt with number "${number}".`);
  }
}

export async function voidReceipt(transaction: Database, billId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('receipts')
    .set({ voidedAt: now })
    .where('activeBillId', '=', billId)
    .execute();
}
