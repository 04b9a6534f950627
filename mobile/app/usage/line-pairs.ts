import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';

/** One charge, as it appears on two bills. */
export interface LinePair {
  previousLine: BillLine;
  line: BillLine;
}

interface LinePairing {
  pairs: LinePair[];
  addedLines: BillLine[];
  removedLines: BillLine[];
}

function hasSameLabel({ previousLine, line }: LinePair): boolean {
  return line.label === previousLine.label;
}

function hasContinuousReading({ previousLine, line }: LinePair): boolean {
  return line.meterPrev !== null && line.meterPrev === previousLine.meterCurr;
}

function isOnlyLineOfKind({ kind }: BillLine, bill: Bill): boolean {
  return kind !== 'other' && bill.lines.filter((line) => line.kind === kind).length === 1;
}

/**
 * Lines have no identity across bills: a label can repeat, or change each month. So lines of one kind are
 * paired by the strongest evidence first, and each line is used once.
 */
export function pairLines(previousBill: Bill, bill: Bill): LinePairing {
  const predicates: ((pair: LinePair) => boolean)[] = [
    (pair) => hasSameLabel(pair) && hasContinuousReading(pair),
    (pair) => hasSameLabel(pair) && pair.line.amount === pair.previousLine.amount,
    hasSameLabel,
    hasContinuousReading,
    (pair) => isOnlyLineOfKind(pair.previousLine, previousBill) && isOnlyLineOfKind(pair.line, bill),
  ];
  const unpairedLines = new Set(bill.lines);
  const unpairedPreviousLines = new Set(previousBill.lines);
  const pairs: LinePair[] = [];

  for (const isSameCharge of predicates) {
    for (const line of unpairedLines) {
      const previousLine = [...unpairedPreviousLines].find(
        (candidate) => candidate.kind === line.kind && isSameCharge({ previousLine: candidate, line }),
      );
      if (!previousLine) continue;
      pairs.push({ previousLine, line });
      unpairedLines.delete(line);
      unpairedPreviousLines.delete(previousLine);
    }
  }
  return { pairs, addedLines: [...unpairedLines], removedLines: [...unpairedPreviousLines] };
}
