import { RECEIPT_NUMBER_PREFIX } from '@hongdee/contract/schemas/receipt';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { PropertyOwner } from '../database/owner';
import { ApiError } from '../http/api-error';
import { createNotifications } from '../notifications/notify';
import { incrementCounter } from '../properties/counter.repository';
import { hasReceipt, insertReceipt, voidReceipt } from '../receipts/receipt.repository';
import { updateBillSlips } from '../slips/slip.repository';

import { type BillChange, changeBill, notifyAmountDue } from './bill-change';
import { buildPaymentConfirmedNotification, buildPaymentReversedNotification } from './bill.notifications';
import { type BillWithKeys, updateBill } from './bill.repository';

const RECEIPT_NUMBER_DIGIT_COUNT = 6;

export async function markBillPaid(
  transaction: Database,
  bill: BillWithKeys,
  { paidAt, receiptNumber }: { paidAt: Date; receiptNumber: string },
): Promise<void> {
  await updateBill(transaction, bill.id, { status: 'paid', paidAt });
  await insertReceipt(transaction, bill, { number: receiptNumber, issuedAt: paidAt });
}

/** Pays an unpaid bill: accepts all its submitted slips, issues the next receipt and tells the tenant. */
export async function payBill({ transaction, bill, now }: BillChange): Promise<void> {
  await updateBillSlips(transaction, { billId: bill.id, state: 'submitted' }, { state: 'accepted' });
  await createNotifications(transaction, [buildPaymentConfirmedNotification(bill)], now);

  const sequence = await incrementCounter(transaction, bill.propertyId, 'receiptNumber');
  const receiptNumber = RECEIPT_NUMBER_PREFIX + String(sequence).padStart(RECEIPT_NUMBER_DIGIT_COUNT, '0');
  await markBillPaid(transaction, bill, { paidAt: now, receiptNumber });
}

export function recordOfficePayment(
  context: ServerContext,
  owner: PropertyOwner,
  billId: string,
): Promise<void> {
  return changeBill(context, owner, billId, async (change) => {
    if (change.bill.status !== 'paid') await payBill(change);
  });
}

export function reversePayment(context: ServerContext, owner: PropertyOwner, billId: string): Promise<void> {
  return changeBill(context, owner, billId, async (change) => {
    const { transaction, bill, now } = change;
    if (bill.status !== 'paid') {
      const isAlreadyReversed = await hasReceipt(transaction, billId);
      if (isAlreadyReversed) return;
      throw new ApiError('BILL_NOT_PAID', `Bill ${billId} is ${bill.status} and was never paid.`);
    }

    await updateBillSlips(transaction, { billId, state: 'accepted' }, { state: 'rejected', reversedAt: now });
    await voidReceipt(transaction, billId, now);
    await updateBill(transaction, billId, { status: 'unpaid', paidAt: null });
    await notifyAmountDue(change, buildPaymentReversedNotification);
  });
}
