import { subtractAmount, sumAmounts } from '@hongdee/contract/money';
import type { BillResult, BillStatus } from '@hongdee/contract/schemas/bill';
import Big from 'big.js';

import type { BillTable, SlipTable } from '../database/tables/bills';
import { ApiError } from '../http/api-error';

/** Returns `overdue` for an unpaid bill once `currentDate` (Bangkok, YYYY-MM-DD) is after `dueDate`. */
export function getBillStatus(bill: Pick<BillTable, 'status' | 'dueDate'>, currentDate: string): BillStatus {
  return bill.status === 'unpaid' && currentDate > bill.dueDate ? 'overdue' : bill.status;
}

/** Only a rejected slip has a `receivedAmount`. */
export function calculateAmountDue(
  bill: Pick<BillTable, 'status' | 'total'>,
  slips: Pick<SlipTable, 'receivedAmount'>[],
): string {
  if (bill.status === 'paid') return '0.00';
  return subtractAmount(bill.total, sumAmounts(slips.map((slip) => slip.receivedAmount ?? '0')));
}

/** Call it after a write to an unpaid bill and before the commit, which it then prevents. */
export function assertPositiveAmountDue({ id, total, amountDue }: BillResult): void {
  if (new Big(amountDue).gt(0)) return;
  throw new ApiError(
    'AMOUNT_DUE_NOT_POSITIVE',
    `The received amounts (${subtractAmount(total, amountDue)}) would cover the total (${total}) of bill ${id}; accept the slip or record the payment instead.`,
  );
}

export function assertTenantCanWrite({ id, isReadOnly }: { id: string; isReadOnly: boolean }): void {
  if (isReadOnly)
    throw new ApiError('TENANCY_ENDED', `Bill ${id} is read-only, because its tenancy has ended.`);
}
