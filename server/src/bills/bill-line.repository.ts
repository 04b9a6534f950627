import type { BillLine } from '@hongdee/contract/schemas/bill-line';

import type { Database } from '../database/connection';
import { createId } from '../database/ids';

import type { CalculatedLine } from './bill-calculation';

export function listBillLines(database: Database, billIds: string[]): Promise<BillLine[]> {
  return database
    .selectFrom('bill_lines')
    .select(['id', 'billId', 'kind', 'label', 'meterPrev', 'meterCurr'])
    .select(['units', 'unitRate', 'amount', 'meterPhotoKey'])
    .where('billId', 'in', billIds)
    .orderBy('billId')
    .orderBy('position')
    .execute();
}

export async function insertBillLines(
  transaction: Database,
  billId: string,
  lines: CalculatedLine[],
): Promise<void> {
  const rows = lines.map((line, position) => ({ ...line, id: createId(), billId, position }));
  await transaction.insertInto('bill_lines').values(rows).execute();
}

export async function deleteBillLines(transaction: Database, billId: string): Promise<void> {
  await transaction.deleteFrom('bill_lines').where('billId', '=', billId).execute();
}
