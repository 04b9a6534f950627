import { getBangkokDate, getBangkokInstant } from '@hongdee/contract/dates';

import { calculateAmountDue } from '../bills/bill-rules';
import { buildReminderNotification } from '../bills/bill.notifications';
import type { ServerContext } from '../context';
import { groupRows } from '../database/group-rows';
import { runTransaction } from '../database/transaction';
import { createNotifications } from '../notifications/notify';
import { listBillSlips } from '../slips/slip.repository';

import { claimReminders, listBillsToRemind } from './reminder.repository';

// A reminder is due at the start of the window. One that was missed goes out before its end, never at night.
const WINDOW_START_TIME = '09:00';
const WINDOW_END_TIME = '21:00';
const BATCH_SIZE = 200;

function createReminders(
  { database, clock }: ServerContext,
  billIds: string[],
  windowStart: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const bills = await claimReminders(transaction, billIds, windowStart);
    const slipsByBill = groupRows(await listBillSlips(transaction, billIds), 'billId');
    const notifications = bills.map((bill) => {
      const slips = slipsByBill.get(bill.id) ?? [];
      return buildReminderNotification({ ...bill, amountDue: calculateAmountDue(bill, slips) });
    });
    await createNotifications(transaction, notifications, clock.now());
  });
}

/** Creates one reminder per unpaid bill and due date. `signal` ends the run after the current batch. */
export async function createDueReminders(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const now = context.clock.now();
  const currentDate = getBangkokDate(now);
  const windowStart = getBangkokInstant(currentDate, WINDOW_START_TIME);
  if (now < windowStart || now >= getBangkokInstant(currentDate, WINDOW_END_TIME)) return;

  let cursor: string | undefined;
  do {
    const page = await listBillsToRemind(context.database, windowStart, { cursor, limit: BATCH_SIZE });
    const billIds = page.items.map((bill) => bill.id);
    if (billIds.length > 0) await createReminders(context, billIds, windowStart);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && !signal?.aborted);
}
