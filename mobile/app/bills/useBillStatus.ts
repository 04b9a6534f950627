import type { Bill, BillStatus } from '@hongdee/contract/schemas/bill';

import { useQueuedSlips } from '@/app/uploads/useQueuedItems';
import { useCurrentDate } from '@/hooks/useNow';

export type DisplayedBillStatus = BillStatus | 'slip_uploading';

/** Adds what the server could not know when it sent `bill`: a slip in the queue, and today's date. */
export function useBillStatus(bill: Bill): DisplayedBillStatus {
  const currentDate = useCurrentDate();
  const queuedSlips = useQueuedSlips(bill);
  if (bill.status === 'paid' || bill.status === 'slip_submitted') return bill.status;
  if (queuedSlips.length > 0) return 'slip_uploading';
  return currentDate > bill.dueDate ? 'overdue' : bill.status;
}

export function hasPendingSlip(status: DisplayedBillStatus): boolean {
  return status === 'slip_submitted' || status === 'slip_uploading';
}
