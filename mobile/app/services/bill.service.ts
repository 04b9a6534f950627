import { MAX_PAGE_SIZE } from '@hongdee/contract/limits';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Page } from '@hongdee/contract/schemas/common';

import type { HttpClient } from './http-client';

/** The first page also holds the unpaid bills of later pages, so that none is hidden. */
export async function fetchBills(httpClient: HttpClient, cursor: string | null): Promise<Page<Bill>> {
  const { data: page } = await httpClient.get<Page<Bill>>('/bills', { params: { cursor } });
  if (cursor !== null || page.nextCursor === null) return page;

  const { data: olderUnpaidBills } = await httpClient.get<Page<Bill>>('/bills', {
    params: { cursor: page.nextCursor, isPaid: false, limit: MAX_PAGE_SIZE },
  });
  return { ...page, items: [...page.items, ...olderUnpaidBills.items] };
}

/** Resolves to a PNG. The server refuses an `amountDue` that is out of date. */
export async function fetchPaymentQr(
  httpClient: HttpClient,
  billId: string,
  amountDue: string,
): Promise<Uint8Array> {
  const response = await httpClient.get<ArrayBuffer>(`/bills/${billId}/payment-qr`, {
    params: { amount: amountDue },
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
