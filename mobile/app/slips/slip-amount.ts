import { sumAmounts } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';

import { listOpenBills } from '@/app/bills/bill-rules';

function sumAmountsDue(bills: Bill[]): string {
  return sumAmounts(bills.map((bill) => bill.amountDue));
}

/** A transfer is expected to cover `bill`, all open bills, or all open bills that have no submitted slip. */
export function isExpectedAmount(amount: string, bill: Bill, allBills: Bill[]): boolean {
  const openBills = listOpenBills(allBills);
  const billsWithoutSlip = openBills.filter(({ status }) => status !== 'slip_submitted');
  return [bill.amountDue, sumAmountsDue(openBills), sumAmountsDue(billsWithoutSlip)].includes(amount);
}
