import { addMonthsToPeriod } from '@hongdee/contract/dates';
import { calculateMeteredAmount, subtractAmount, sumAmounts } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import Big from 'big.js';

import { isUnitsTimesRate } from '@/app/bills/bill-rules';

import { type LinePair, pairLines } from './line-pairs';

/** `amount` is this cause's share of the difference in totals. */
export type ChangePart = { amount: string } & (
  | { cause: 'usage'; unitDifference: string }
  | { cause: 'rate' | 'amount'; previous: string; current: string }
  | { cause: 'added' | 'removed' }
);

export interface ChargeChange {
  /** For a removed charge, the line of the previous bill. */
  line: BillLine;
  /** The sum of `parts`. */
  amount: string;
  parts: ChangePart[];
}

interface BillComparison {
  /** Largest first. */
  changes: ChargeChange[];
  /** Zero, unless the total of either bill is not the sum of its lines. */
  unexplainedAmount: string;
  totalDifference: string;
}

interface ReadingDiscrepancy {
  line: BillLine;
  startReading: string;
  previousEndReading: string;
}

/** The usage part is priced at the previous rate. The rate part is the remainder, so rounding loses nothing. */
function splitDifference({ previousLine, line }: LinePair): ChangePart[] {
  if (!isUnitsTimesRate(previousLine) || !isUnitsTimesRate(line)) {
    const amount = subtractAmount(line.amount, previousLine.amount);
    return [{ cause: 'amount', amount, previous: previousLine.amount, current: line.amount }];
  }

  const amountAtPreviousRate = calculateMeteredAmount(line.units, previousLine.unitRate);
  return [
    {
      cause: 'usage',
      amount: subtractAmount(amountAtPreviousRate, previousLine.amount),
      unitDifference: new Big(line.units).minus(previousLine.units).toFixed(),
    },
    {
      cause: 'rate',
      amount: subtractAmount(line.amount, amountAtPreviousRate),
      previous: previousLine.unitRate,
      current: line.unitRate,
    },
  ];
}

function buildChange(line: BillLine, parts: ChangePart[]): ChargeChange {
  return {
    line,
    amount: sumAmounts(parts.map((part) => part.amount)),
    parts: parts.filter((part) => Number(part.amount) !== 0),
  };
}

export function compareBills(previousBill: Bill, bill: Bill): BillComparison {
  const { pairs, addedLines, removedLines } = pairLines(previousBill, bill);
  const changes = [
    ...pairs.map((pair) => buildChange(pair.line, splitDifference(pair))),
    ...addedLines.map((line) => buildChange(line, [{ cause: 'added', amount: line.amount }])),
    ...removedLines.map((line) =>
      buildChange(line, [{ cause: 'removed', amount: subtractAmount('0', line.amount) }]),
    ),
  ]
    .filter((change) => change.parts.length > 0)
    .sort((first, second) => Math.abs(Number(second.amount)) - Math.abs(Number(first.amount)));

  const totalDifference = subtractAmount(bill.total, previousBill.total);
  const explainedAmount = sumAmounts(changes.map((change) => change.amount));
  return { changes, totalDifference, unexplainedAmount: subtractAmount(totalDifference, explainedAmount) };
}

export function isMonthBefore(previousBill: Bill, bill: Bill): boolean {
  return previousBill.period === addMonthsToPeriod(bill.period, -1);
}

export function hasMissingMonth(previousBill: Bill, bill: Bill): boolean {
  return previousBill.period < addMonthsToPeriod(bill.period, -1);
}

/** Empty after a missing month, during which the meters kept running. */
export function listReadingDiscrepancies(previousBill: Bill, bill: Bill): ReadingDiscrepancy[] {
  if (hasMissingMonth(previousBill, bill)) return [];
  return pairLines(previousBill, bill).pairs.flatMap(({ previousLine, line }) => {
    const startReading = line.meterPrev;
    const previousEndReading = previousLine.meterCurr;
    if (startReading === null || previousEndReading === null || startReading === previousEndReading)
      return [];
    return [{ line, startReading, previousEndReading }];
  });
}
