import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Page } from '@hongdee/contract/schemas/common';

import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState, QueryState } from '@/app/queries/query-state';
import { useListItem } from '@/app/queries/useListItem';
import { useListQuery } from '@/app/queries/useListQuery';
import { fetchBills } from '@/app/services/bill.service';
import type { HttpClient } from '@/app/services/http-client';

import { listMismatches } from './bill-rules';

/** Screens show the server's figures, so a mismatch goes only to the log. */
async function fetchCheckedBills(httpClient: HttpClient, cursor: string | null): Promise<Page<Bill>> {
  const page = await fetchBills(httpClient, cursor);
  for (const bill of page.items) {
    for (const mismatch of listMismatches(bill)) console.warn(`Bill ${bill.id}: ${mismatch}`);
  }
  return page;
}

/** Newest first, over all the user's tenancies. */
export function useBills(): ListQueryState<Bill> {
  return useListQuery(queryKeys.bills, fetchCheckedBills);
}

export function useBill(billId: string): QueryState<Bill | null> {
  return useListItem(useBills(), billId);
}
