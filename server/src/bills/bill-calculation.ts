import { MAX_AMOUNT } from '@hongdee/contract/limits';
import { calculateMeteredAmount, sumAmounts } from '@hongdee/contract/money';
import type { BillLine, BillLineInput } from '@hongdee/contract/schemas/bill-line';
import Big from 'big.js';

import { createValidationError } from '../http/api-error';

export type CalculatedLine = Omit<BillLine, 'id' | 'billId'>;

function calculateUnits({ units, meterPrev, meterCurr, amount }: BillLineInput, path: string): string | null {
  if (units) return units;
  if (!meterPrev || !meterCurr) return null;

  const difference = new Big(meterCurr).minus(meterPrev);
  if (difference.gte(0)) return difference.toFixed(3);
  if (amount) return null;
  throw createValidationError({
    [`${path}.meterCurr`]: `Is below meterPrev (${meterPrev}); after a rollover or replacement, state units.`,
  });
}

function calculateLine(line: BillLineInput, index: number): CalculatedLine {
  const path = `lines.${index}`;
  const { kind, label, meterPrev = null, meterCurr = null, unitRate = null, meterPhotoKey = null } = line;
  const units = calculateUnits(line, path);
  const amount = line.amount ?? (units && unitRate ? calculateMeteredAmount(units, unitRate) : null);

  if (amount === null) {
    throw createValidationError({
      [`${path}.amount`]: 'Is required, unless the line has unitRate and either units or both readings.',
    });
  }
  if (new Big(amount).lt(0) && kind !== 'other') {
    throw createValidationError({ [`${path}.amount`]: 'Must not be negative; a discount has kind "other".' });
  }
  if (new Big(amount).gt(MAX_AMOUNT)) {
    throw createValidationError({ [`${path}.amount`]: `Is ${amount}; the maximum is ${MAX_AMOUNT}.` });
  }
  return { kind, label, meterPrev, meterCurr, units, unitRate, amount, meterPhotoKey };
}

/** Computes each line's units and amount, unless the landlord stated them, and the total. */
export function calculateBill(lineInputs: BillLineInput[]): { lines: CalculatedLine[]; total: string } {
  const lines = lineInputs.map(calculateLine);
  const total = sumAmounts(lines.map((line) => line.amount));
  if (new Big(total).lte(0) || new Big(total).gt(MAX_AMOUNT)) {
    throw createValidationError({
      lines: `The total is ${total}; it must be above 0 and at most ${MAX_AMOUNT}.`,
    });
  }
  return { lines, total };
}
