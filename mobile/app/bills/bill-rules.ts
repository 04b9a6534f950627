import { calculateMeteredAmount, sumAmounts } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import type { Slip } from '@hongdee/contract/schemas/slip';
import Big from 'big.js';

/** An open bill is one that the tenant can still pay in the app. */
export function isOpenBill(bill: Bill): boolean {
  return bill.status !== 'paid' && !bill.isReadOnly;
}

/** Oldest due date first. */
export function listOpenBills(bills: Bill[]): Bill[] {
  return bills
    .filter(isOpenBill)
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

/** Returns the slip whose rejection by the landlord left the bill unpaid. */
export function findLatestRejectedSlip(bill: Bill): Slip | undefined {
  if (bill.status === 'paid' || bill.status === 'slip_submitted') return undefined;
  return bill.slips.find((slip) => slip.cancelledAt === null);
}

/** False for a minimum or flat charge, whose amount the landlord stated. */
export function isUnitsTimesRate({ units, unitRate, amount }: BillLine): boolean {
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
