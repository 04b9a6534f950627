import { sumAmounts } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';

import { isOpenBill } from '@/app/bills/bill-rules';

function sumAmountsDue(bills: Bill[]): string {
  return sumAmounts(bills.map((bill) => bill.amountDue));
}

/** True when `amount` pays `bill` and the other open bills, with or without those that have a submitted slip. */
export function isSumOfOpenBills(amount: string, bill: Bill, allBills: Bill[]): boolean {
  const otherBills = allBills.filter(isOpenBill).filter(({ id }) => id !== bill.id);
  const billsWithoutSlip = otherBills.filter(({ status }) => status !== 'slip_submitted');
  return (
    amount === sumAmountsDue([bill, ...otherBills]) || amount === sumAmountsDue([bill, ...billsWithoutSlip])
  );
}
