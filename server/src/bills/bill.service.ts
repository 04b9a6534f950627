import { isDeepStrictEqual } from 'node:util';

import type { BillResult, CorrectBillInput, IssueBillInput } from '@hongdee/contract/schemas/bill';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createOnce, type CreationResult } from '../database/create-once';
import type { PropertyOwner } from '../database/owner';
import { runTransaction } from '../database/transaction';
import { ApiError, requireFound } from '../http/api-error';
import { attachMedia, detachMedia } from '../media/media-reference.repository';
import { createNotifications, deleteNotifications } from '../notifications/notify';
import { lockApprovedTenancy } from '../tenancies/tenancy.service';

import { calculateBill, type CalculatedLine } from './bill-calculation';
import { changeBill, notifyAmountDue } from './bill-change';
import { deleteBillLines, insertBillLines } from './bill-line.repository';
import {
  BILL_NOTIFICATION_TYPES,
  buildBillIssuedNotification,
  buildBillUpdatedNotification,
} from './bill.notifications';
import { type BillWithKeys, findBill, getBill, insertBill, lockBill, updateBill } from './bill.repository';
import { markBillPaid } from './payment.service';

function getMeterPhotoKeys(lines: CalculatedLine[]): string[] {
  return lines.flatMap((line) => line.meterPhotoKey ?? []);
}

async function addLines(
  transaction: Database,
  bill: Pick<BillWithKeys, 'id' | 'userId' | 'propertyId'>,
  lines: CalculatedLine[],
): Promise<void> {
  await insertBillLines(transaction, bill.id, lines);
  await attachMedia(transaction, { mediaKeys: getMeterPhotoKeys(lines), purpose: 'meter', resource: bill });
}

function hasSameLines(bill: BillResult, lines: CalculatedLine[]): boolean {
  return isDeepStrictEqual(
    bill.lines.map(({ id, billId, ...line }) => line),
    lines,
  );
}

/** Compares the fields that no correction changes, so that a reused id is not taken for a repeat. */
function isSameBill(bill: BillResult, { tenancyId, period, isFinal }: IssueBillInput): boolean {
  return bill.tenancyId === tenancyId && bill.period === period && bill.isFinal === isFinal;
}

function assertEditable({ id, status }: BillResult): void {
  if (status === 'unpaid' || status === 'overdue') return;
  throw new ApiError('BILL_NOT_EDITABLE', `Bill ${id} is ${status}; it must be unpaid or overdue.`);
}

export function issueBill(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  input: IssueBillInput,
): Promise<CreationResult<BillResult>> {
  const now = clock.now();
  const { period, isFinal, dueDate, payment } = input;
  const issuedAt = input.issuedAt ?? payment?.paidAt ?? now;
  const { lines, total } = calculateBill(input.lines);

  return createOnce({
    clientId: input.id,
    find: async (id) => {
      const bill = await findBill(database, owner, id, now);
      return bill && isSameBill(bill, input) ? bill : undefined;
    },
    create: (id) =>
      runTransaction(database, async (transaction) => {
        const tenancyKeys = await lockApprovedTenancy(transaction, owner, input.tenancyId);
        await insertBill(transaction, {
          ...tenancyKeys,
          id,
          period,
          isFinal,
          issuedAt,
          dueDate,
          total,
          status: 'unpaid',
        });
        await addLines(transaction, { ...tenancyKeys, id }, lines);

        const bill = await getBill(transaction, owner, id, now);
        if (payment) await markBillPaid(transaction, bill, payment);
        else await createNotifications(transaction, [buildBillIssuedNotification(bill)], now);
      }),
  });
}

export function correctBill(
  context: ServerContext,
  owner: PropertyOwner,
  billId: string,
  input: CorrectBillInput,
): Promise<void> {
  const { lines, total } = calculateBill(input.lines);
  return changeBill(context, owner, billId, async (change) => {
    const { transaction, bill, now } = change;
    assertEditable(bill);
    if (bill.dueDate === input.dueDate && hasSameLines(bill, lines)) return;

    await detachMedia(transaction, { mediaKeys: getMeterPhotoKeys(bill.lines), resourceId: billId }, now);
    await deleteBillLines(transaction, billId);
    await addLines(transaction, bill, lines);
    await updateBill(transaction, billId, { dueDate: input.dueDate, total });
    await notifyAmountDue(change, buildBillUpdatedNotification);
  });
}

export function deleteBill(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  billId: string,
): Promise<void> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await lockBill(transaction, owner, billId);
    const bill = requireFound(await findBill(transaction, owner, billId, now), `Bill ${billId}`);
    if (bill.deletedAt) return;
    assertEditable(bill);
    if (bill.amountDue !== bill.total) {
      throw new ApiError(
        'BILL_NOT_EDITABLE',
        `Bill ${billId} has a slip with a receivedAmount, so it cannot be deleted.`,
      );
    }

    await updateBill(transaction, billId, { deletedAt: now });
    await detachMedia(transaction, { mediaKeys: getMeterPhotoKeys(bill.lines), resourceId: billId }, now);
    await deleteNotifications(transaction, billId, BILL_NOTIFICATION_TYPES);
  });
}
