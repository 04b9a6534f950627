import { calculateMeteredAmount, sumAmounts } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import type { Slip } from '@hongdee/contract/schemas/slip';
import Big from 'big.js';

/** An open bill is one that the tenant can still pay in the app. */
export function isOpenBill(bill: Bill): boolean {
  return !isPaidBill(bill) && !bill.isReadOnly;
}

export function isPaidBill(bill: Bill): boolean {
  return bill.status === 'paid';
}

/** True when the landlord has counted a transfer that did not cover the bill. */
export function hasShortPayment(bill: Bill): boolean {
  return !isPaidBill(bill) && bill.amountDue !== bill.total;
}

/** The total of a paid bill, or what is left to pay of any other. */
export function getDisplayedAmount(bill: Bill): string {
  return isPaidBill(bill) ? bill.total : bill.amountDue;
}

/** Oldest due date first. Includes the read-only bills of an ended tenancy. */
export function listUnpaidBills(bills: Bill[]): Bill[] {
  return bills
    .filter((bill) => !isPaidBill(bill))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

/** Returns the slip whose rejection by the landlord left the bill unpaid. */
export function findLatestRejectedSlip(bill: Bill): Slip | undefined {
  if (bill.status === 'paid' || bill.status === 'slip_submitted') return undefined;
  return bill.slips.find((slip) => slip.state === 'rejected' && slip.cancelledAt === null);
}

/** False for a minimum or flat charge, whose amount the landlord stated. */
export function isUnitsTimesRate(line: BillLine): line is BillLine & { units: string; unitRate: string } {
  const { units, unitRate, amount } = line;
  return units !== null && unitRate !== null && calculateMeteredAmount(units, unitRate) === amount;
}

/** True after a rollover or a meter replacement, when the landlord stated the units. */
export function hasStatedUnits({ meterPrev, meterCurr, units }: BillLine): boolean {
  return (
    meterPrev !== null &&
    meterCurr !== null &&
    units !== null &&
    !new Big(meterCurr).minus(meterPrev).eq(units)
  );
}

/** Describes each figure of `bill` that does not follow from the others. */
export function listMismatches(bill: Bill): string[] {
  const mismatches: string[] = [];
  for (const line of bill.lines) {
    if (hasStatedUnits(line)) {
      mismatches.push(
        `Line ${line.id} has units ${line.units} for readings ${line.meterPrev} to ${line.meterCurr}.`,
      );
    }
    if (line.units !== null && line.unitRate !== null && !isUnitsTimesRate(line)) {
      mismatches.push(
        `Line ${line.id} has amount ${line.amount} for ${line.units} units at ${line.unitRate}.`,
      );
    }
  }

  const lineSum = sumAmounts(bill.lines.map((line) => line.amount));
  if (lineSum !== bill.total) mismatches.push(`The total is ${bill.total}, but the lines sum to ${lineSum}.`);
  return mismatches;
}
