import type { EventType } from '@hongdee/contract/schemas/event';
import type { RequestTenancyInput, TenancyResult } from '@hongdee/contract/schemas/tenancy';

import type { Session } from '../auth/session.repository';
import { countUnpaidBills } from '../bills/bill.repository';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createOnce, type CreationResult } from '../database/create-once';
import type { Owner, PropertyOwner } from '../database/owner';
import { runTransaction } from '../database/transaction';
import { recordEvent } from '../events/event.repository';
import { ApiError, requireFound } from '../http/api-error';
import { createNotifications } from '../notifications/notify';
import { lookUpProperty } from '../properties/property.service';
import { getRoom, lockRoom, updateRoom } from '../rooms/room.repository';
import { lockUser, requireUser } from '../users/user.repository';

import { buildApprovalNotification, buildRejectionNotification } from './tenancy.notifications';
import {
  findTenancy,
  getTenancy,
  insertTenancy,
  listRoomTenancies,
  lockTenancy,
  rejectPendingTenancies,
  type TenancyKeys,
  type TenancyRow,
  updateTenancy,
} from './tenancy.repository';

function assertStatus(
  { id, status }: Pick<TenancyRow, 'id' | 'status'>,
  expectedStatus: 'pending' | 'approved',
): void {
  if (status === expectedStatus) return;
  const code = expectedStatus === 'pending' ? 'TENANCY_NOT_PENDING' : 'TENANCY_NOT_APPROVED';
  throw new ApiError(code, `Tenancy ${id} is ${status}; it must be ${expectedStatus}.`);
}

/** Locks a tenancy that a new resource will belong to, so that it cannot end before the commit. */
export async function lockApprovedTenancy(
  transaction: Database,
  owner: PropertyOwner,
  tenancyId: string,
): Promise<TenancyKeys> {
  const tenancy = requireFound(await lockTenancy(transaction, owner, tenancyId), `Tenancy ${tenancyId}`);
  assertStatus(tenancy, 'approved');
  return { tenancyId, userId: tenancy.userId, propertyId: tenancy.propertyId };
}

/** Serializes the changes of a tenancy's status, and returns its state under the locks. */
export async function lockRoomAndTenancy(
  transaction: Database,
  { id, userId, roomId }: TenancyResult,
): Promise<TenancyResult> {
  await lockRoom(transaction, roomId);
  await lockTenancy(transaction, { userId }, id);
  return getTenancy(transaction, { userId }, id);
}

export function recordTenancyEvent(
  transaction: Database,
  { id, property }: { id: string; property: { id: string } },
  type: EventType,
  createdAt: Date,
): Promise<void> {
  return recordEvent(transaction, { propertyId: property.id, type, resourceId: id, createdAt });
}

/** Runs `change` under the locks of `lockRoomAndTenancy`, and returns the tenancy's new state. */
function changeTenancy(
  database: Database,
  owner: Owner,
  tenancyId: string,
  change: (transaction: Database, tenancy: TenancyResult) => Promise<void>,
): Promise<TenancyResult> {
  return runTransaction(database, async (transaction) => {
    const tenancy = await getTenancy(transaction, owner, tenancyId);
    await change(transaction, await lockRoomAndTenancy(transaction, tenancy));
    return getTenancy(transaction, owner, tenancyId);
  });
}

async function createTenancyRequest(
  context: ServerContext,
  userId: string,
  input: RequestTenancyInput,
  id: string,
): Promise<void> {
  const property = await lookUpProperty(context, userId, input.propertyCode);
  const room = await getRoom(context.database, { propertyId: property.id }, input.roomId);
  const now = context.clock.now();

  await runTransaction(context.database, async (transaction) => {
    // The lock keeps a concurrent account deletion from leaving a pending tenancy with no user.
    const user = requireUser(await lockUser(transaction, userId));
    await lockRoom(transaction, room.id);
    await insertTenancy(transaction, {
      id,
      userId,
      propertyId: property.id,
      roomId: room.id,
      status: 'pending',
      requestedAt: now,
    });
    const approvedTenancies = await listRoomTenancies(transaction, room.id, 'approved');
    if (approvedTenancies.length > 0)
      throw new ApiError('ROOM_UNAVAILABLE', `Room ${room.id} has an approved tenancy.`);

    const tenancy = { id, property };
    await recordTenancyEvent(transaction, tenancy, 'tenancy_requested', now);
    if (user.deletionRequestedAt) await recordTenancyEvent(transaction, tenancy, 'deletion_requested', now);
  });
}

export function requestTenancy(
  context: ServerContext,
  session: Session,
  input: RequestTenancyInput,
): Promise<CreationResult<TenancyResult>> {
  return createOnce({
    clientId: input.id,
    find: async (id) => {
      const tenancy = await findTenancy(context.database, session, id);
      return tenancy?.roomId === input.roomId ? tenancy : undefined;
    },
    create: (id) => createTenancyRequest(context, session.userId, input, id),
  });
}

/** The caller holds the locks of `lockRoomAndTenancy`. */
export async function markTenancyCancelled(
  transaction: Database,
  tenancy: TenancyResult,
  now: Date,
): Promise<void> {
  await updateTenancy(transaction, tenancy.id, { status: 'cancelled', decidedAt: now });
  await recordTenancyEvent(transaction, tenancy, 'tenancy_cancelled', now);
}

export function cancelTenancy(
  { database, clock }: ServerContext,
  owner: Owner,
  tenancyId: string,
): Promise<TenancyResult> {
  const now = clock.now();
  return changeTenancy(database, owner, tenancyId, async (transaction, tenancy) => {
    if (tenancy.status === 'cancelled') return;
    assertStatus(tenancy, 'pending');
    await markTenancyCancelled(transaction, tenancy, now);
  });
}

/** Also rejects the room's other pending requests. */
export function approveTenancy(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  tenancyId: string,
): Promise<TenancyResult> {
  const now = clock.now();
  return changeTenancy(database, owner, tenancyId, async (transaction, tenancy) => {
    if (tenancy.status === 'approved') return;
    assertStatus(tenancy, 'pending');
    await updateTenancy(transaction, tenancyId, { status: 'approved', decidedAt: now });
    await updateRoom(transaction, tenancy.roomId, { occupancy: 'occupied' });

    const otherRequests = await listRoomTenancies(transaction, tenancy.roomId, 'pending');
    await rejectPendingTenancies(transaction, tenancy.roomId, now);
    const rejections = otherRequests.map(({ id, userId }) =>
      buildRejectionNotification({ ...tenancy, id, userId }, null),
    );
    await createNotifications(transaction, [buildApprovalNotification(tenancy), ...rejections], now);
  });
}

export function rejectTenancy(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  tenancyId: string,
  reason: string,
): Promise<TenancyResult> {
  const now = clock.now();
  return changeTenancy(database, owner, tenancyId, async (transaction, tenancy) => {
    if (tenancy.status === 'rejected' && tenancy.rejectReason === reason) return;
    assertStatus(tenancy, 'pending');
    await updateTenancy(transaction, tenancyId, { status: 'rejected', rejectReason: reason, decidedAt: now });
    await createNotifications(transaction, [buildRejectionNotification(tenancy, reason)], now);
  });
}

/** The caller holds the locks of `lockRoomAndTenancy`. */
export async function markTenancyEnded(
  transaction: Database,
  tenancy: TenancyResult,
  now: Date,
): Promise<void> {
  await updateTenancy(transaction, tenancy.id, { status: 'ended', endedAt: now });
  await updateRoom(transaction, tenancy.roomId, { occupancy: 'vacant' });
}

export function endTenancy(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  tenancyId: string,
  { allowUnpaidBills }: { allowUnpaidBills?: boolean },
): Promise<TenancyResult> {
  return changeTenancy(database, owner, tenancyId, async (transaction, tenancy) => {
    if (tenancy.status === 'ended') return;
    assertStatus(tenancy, 'approved');
    const unpaidBillCount = await countUnpaidBills(transaction, tenancyId);
    if (unpaidBillCount > 0 && !allowUnpaidBills) {
      throw new ApiError(
        'TENANCY_HAS_UNPAID_BILLS',
        `Tenancy ${tenancyId} has ${unpaidBillCount} unpaid bills, which would become read-only; send allowUnpaidBills: true to end it.`,
      );
    }
    await markTenancyEnded(transaction, tenancy, clock.now());
  });
}
