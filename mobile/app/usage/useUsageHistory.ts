import type { Bill } from '@hongdee/contract/schemas/bill';
import { useEffect } from 'react';

import { useBills } from '@/app/bills/useBills';

import { getChartStartPeriod, listEarlierBills } from './usage-history';

interface UsageHistory {
  /** The tenancy's bills up to `lastBill`, oldest first. */
  bills: Bill[];
  /** False while a page that is not loaded may hold an earlier bill. */
  isComplete: boolean;
}

/** Loads further pages until each bill in the chart has its previous bill. */
export function useUsageHistory(lastBill: Bill): UsageHistory {
  const { data: loadedBills = [], error, isFetching, hasNextPage, fetchNextPage } = useBills();
  const bills = [...listEarlierBills(lastBill, loadedBills, hasNextPage), lastBill];
  const startPeriod = getChartStartPeriod(lastBill.period);
  const needsNextPage = hasNextPage && bills.every((bill) => bill.period >= startPeriod);

  useEffect(() => {
    if (needsNextPage && !isFetching && !error) void fetchNextPage();
  }, [needsNextPage, isFetching, error, loadedBills.length, fetchNextPage]);

  return { bills, isComplete: !hasNextPage };
}
