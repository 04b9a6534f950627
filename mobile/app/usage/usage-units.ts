import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import Big from 'big.js';

import { hasStatedUnits } from '@/app/bills/bill-rules';

import { pairLines } from './line-pairs';

export const UTILITIES = ['water', 'electricity'] as const;
export type Utility = (typeof UTILITIES)[number];

/** True for a second charge on the units that another line measured, such as the Ft charge on electricity. */
function isSurcharge(line: BillLine, lines: BillLine[]): boolean {
  const meterLine = lines
    .filter((candidate) => candidate.meterCurr !== null && !hasStatedUnits(candidate))
    .filter((candidate) => candidate.units === line.units)
    .find((candidate) => line.meterCurr === null || line.meterCurr === candidate.meterCurr);
  return meterLine !== undefined && meterLine !== line;
}

/** Sums the meters of `utility`. Null for a flat rate, or when a meter has readings but no units. */
export function calculateUsedUnits(bill: Bill, utility: Utility): string | null {
  const lines = bill.lines.filter((line) => line.kind === utility);
  if (lines.some((line) => line.meterCurr !== null && line.units === null)) return null;

  const lineUnits = lines.filter((line) => !isSurcharge(line, lines)).flatMap((line) => line.units ?? []);
  if (lineUnits.length === 0) return null;
  return lineUnits.reduce((sum, units) => sum.plus(units), new Big(0)).toFixed();
}

/** Null when either bill has no units, or when a charge is flat on one bill and metered on the other. */
export function calculateUnitDifference(previousBill: Bill, bill: Bill, utility: Utility): string | null {
  const previousUnits = calculateUsedUnits(previousBill, utility);
  const units = calculateUsedUnits(bill, utility);
  const hasMeteringChanged = pairLines(previousBill, bill)
    .pairs.filter(({ line }) => line.kind === utility)
    .some(({ previousLine, line }) => (previousLine.units === null) !== (line.units === null));
  if (previousUnits === null || units === null || hasMeteringChanged) return null;
  return new Big(units).minus(previousUnits).toFixed();
}

/** Electricity, which usually costs more, unless only water has units. */
export function getDefaultUtility(bill: Bill): Utility {
  const hasOnlyWaterUnits =
    calculateUsedUnits(bill, 'electricity') === null && calculateUsedUnits(bill, 'water') !== null;
  return hasOnlyWaterUnits ? 'water' : 'electricity';
}
