import { addMonthsToPeriod } from '@hongdee/contract/dates';
import type { Bill } from '@hongdee/contract/schemas/bill';

import { isPaidBill } from '@/app/bills/bill-rules';

import { calculateUsedUnits, type Utility } from './usage-units';

const CHART_MONTH_COUNT = 12;

export interface ChartColumn {
  period: string;
  /** Null for a month that has no bill. */
  bill: Bill | null;
  units: string | null;
}

/** A final bill follows the regular bill of its period. */
function compareBillOrder(first: Bill, second: Bill): number {
  if (first.period !== second.period) return first.period < second.period ? -1 : 1;
  return Number(first.isFinal) - Number(second.isFinal);
}

/**
 * Returns the bills of the same tenancy that precede `bill`, oldest first. Unpaid bills load ahead of their
 * page, so while `hasNextPage` is true, `loadedBills` is free of gaps only back to its oldest paid bill.
 */
export function listEarlierBills(bill: Bill, loadedBills: Bill[], hasNextPage: boolean): Bill[] {
  const [oldestPaidBill] = loadedBills.filter(isPaidBill).sort(compareBillOrder);
  const oldestLoadedPeriod = oldestPaidBill?.period ?? bill.period;
  return loadedBills
    .filter(({ period }) => !hasNextPage || period >= oldestLoadedPeriod)
    .filter((candidate) => candidate.tenancyId === bill.tenancyId && compareBillOrder(candidate, bill) < 0)
    .sort(compareBillOrder);
}

export function getChartStartPeriod(endPeriod: string): string {
  return addMonthsToPeriod(endPeriod, 1 - CHART_MONTH_COUNT);
}

/** One column for each bill and each missing month, from the first of `bills` (oldest first) at the earliest. */
export function listChartColumns(bills: Bill[], endPeriod: string, utility: Utility): ChartColumn[] {
  const startPeriod = getChartStartPeriod(endPeriod);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => addMonthsToPeriod(startPeriod, index))
    .filter((period) => bills.some((bill) => bill.period <= period))
    .flatMap((period): ChartColumn[] => {
      const periodBills = bills.filter((bill) => bill.period === period);
      if (periodBills.length === 0) return [{ period, bill: null, units: null }];
      return periodBills.map((bill) => ({ period, bill, units: calculateUsedUnits(bill, utility) }));
    });
}
