import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Owner } from '../database/owner';
import { runTransaction } from '../database/transaction';
import { createNotifications, type NewNotification } from '../notifications/notify';

import { assertPositiveAmountDue } from './bill-rules';
import { type BillWithKeys, getBill, lockBill } from './bill.repository';

export interface BillChange {
  transaction: Database;
  /** The state of the bill when its lock was taken. */
  bill: BillWithKeys;
  now: Date;
}

/** Runs `operation` in a transaction that holds the bill's lock. */
export function changeBill(
  { database, clock }: ServerContext,
  owner: Owner,
  billId: string,
  operation: (change: BillChange) => Promise<void>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockBill(transaction, owner, billId);
    const now = clock.now();
    await operation({ transaction, bill: await getBill(transaction, owner, billId, now), now });
  });
}

/** Ends a change of an unpaid bill's amount due: refuses one that is not positive, and tells the tenant. */
export async function notifyAmountDue(
  { transaction, bill, now }: BillChange,
  buildNotification: (changedBill: BillWithKeys) => NewNotification,
): Promise<void> {
  const changedBill = await getBill(transaction, { propertyId: bill.propertyId }, bill.id, now);
  assertPositiveAmountDue(changedBill);
  await createNotifications(transaction, [buildNotification(changedBill)], now);
}
