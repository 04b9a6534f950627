import type { RejectSlipInput, SlipResult } from '@hongdee/contract/schemas/slip';
import type { Updateable } from 'kysely';

import { type BillChange, changeBill, notifyAmountDue } from '../bills/bill-change';
import { assertTenantCanWrite } from '../bills/bill-rules';
import { buildBillUpdatedNotification, buildSlipRejectedNotification } from '../bills/bill.notifications';
import { updateBill } from '../bills/bill.repository';
import { payBill } from '../bills/payment.service';
import type { ServerContext } from '../context';
import type { Owner, PropertyOwner } from '../database/owner';
import type { SlipTable } from '../database/tables/bills';
import { recordEvent } from '../events/event.repository';
import { ApiError } from '../http/api-error';

import { getSlip, updateSlip } from './slip.repository';

/** Runs `operation` under the lock of the slip's bill, and returns the slip's new state. */
async function changeSlip(
  context: ServerContext,
  owner: Owner,
  slipId: string,
  operation: (change: BillChange, slip: SlipResult) => Promise<void>,
): Promise<SlipResult> {
  const { billId } = await getSlip(context.database, owner, slipId);
  await changeBill(context, owner, billId, async (change) => {
    await operation(change, await getSlip(change.transaction, owner, slipId));
  });
  return getSlip(context.database, owner, slipId);
}

function assertSubmitted({ id, state }: SlipResult): void {
  if (state !== 'submitted')
    throw new ApiError('SLIP_NOT_SUBMITTED', `Slip ${id} is ${state}; it must be submitted.`);
}

/** The bill returns to unpaid with the last of its submitted slips. */
async function markSlipRejected(
  { transaction, bill }: BillChange,
  slipId: string,
  details: Updateable<SlipTable>,
): Promise<void> {
  await updateSlip(transaction, slipId, { ...details, state: 'rejected' });
  const hasOtherSubmittedSlip = bill.slips.some((slip) => slip.state === 'submitted' && slip.id !== slipId);
  if (!hasOtherSubmittedSlip) await updateBill(transaction, bill.id, { status: 'unpaid' });
}

export function acceptSlip(
  context: ServerContext,
  owner: PropertyOwner,
  slipId: string,
): Promise<SlipResult> {
  return changeSlip(context, owner, slipId, async (change, slip) => {
    if (slip.state === 'accepted') return;
    assertSubmitted(slip);
    await payBill(change);
  });
}

export function rejectSlip(
  context: ServerContext,
  owner: PropertyOwner,
  slipId: string,
  { reason, receivedAmount }: RejectSlipInput,
): Promise<SlipResult> {
  return changeSlip(context, owner, slipId, async (change, slip) => {
    if (slip.rejectReason === reason && slip.receivedAmount === receivedAmount) return;
    assertSubmitted(slip);
    await markSlipRejected(change, slipId, { rejectReason: reason, receivedAmount });
    await notifyAmountDue(change, (bill) => buildSlipRejectedNotification(bill, reason));
  });
}

export function correctReceivedAmount(
  context: ServerContext,
  owner: PropertyOwner,
  slipId: string,
  receivedAmount: string | null,
): Promise<SlipResult> {
  return changeSlip(context, owner, slipId, async (change, slip) => {
    if (slip.state !== 'rejected')
      throw new ApiError('SLIP_NOT_REJECTED', `Slip ${slipId} is ${slip.state}; it must be rejected.`);
    if (slip.receivedAmount === receivedAmount) return;
    if (change.bill.status === 'paid')
      throw new ApiError('BILL_ALREADY_PAID', `Bill ${slip.billId} is paid.`);
    await updateSlip(change.transaction, slipId, { receivedAmount });
    await notifyAmountDue(change, buildBillUpdatedNotification);
  });
}

export function cancelSlip(context: ServerContext, owner: Owner, slipId: string): Promise<SlipResult> {
  return changeSlip(context, owner, slipId, async (change, slip) => {
    const { transaction, bill, now } = change;
    if (slip.cancelledAt) return;
    assertTenantCanWrite(bill);
    assertSubmitted(slip);
    await markSlipRejected(change, slipId, { cancelledAt: now });
    await recordEvent(transaction, {
      propertyId: bill.propertyId,
      type: 'slip_cancelled',
      resourceId: slipId,
      createdAt: now,
    });
  });
}
