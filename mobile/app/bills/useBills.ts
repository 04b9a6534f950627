import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Page } from '@hongdee/contract/schemas/common';
import type { Tenancy } from '@hongdee/contract/schemas/tenancy';

import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState, QueryState } from '@/app/queries/query-state';
import { useListItem } from '@/app/queries/useListItem';
import { useListQuery } from '@/app/queries/useListQuery';
import { useUser } from '@/app/queries/useUser';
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

/** A bill that was cached before its tenancy ended still has `isReadOnly: false`. */
function applyTenancyStatus(bill: Bill, tenancy: Tenancy | null): Bill {
  const isCurrentTenancy = tenancy?.status === 'approved' && tenancy.id === bill.tenancyId;
  return isCurrentTenancy ? bill : { ...bill, isReadOnly: true };
}

/** The bills of all the user's tenancies. Newest first, except for the unpaid bills of later pages. */
export function useBills(): ListQueryState<Bill> {
  const { tenancy } = useUser();
  const billsQuery = useListQuery(queryKeys.bills, fetchCheckedBills);
  return { ...billsQuery, data: billsQuery.data?.map((bill) => applyTenancyStatus(bill, tenancy)) };
}

export function useBill(billId: string): QueryState<Bill | null> {
  return useListItem(useBills(), billId);
}
