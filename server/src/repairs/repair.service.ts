import { MAX_REPAIR_NOTE_COUNT } from '@hongdee/contract/limits';
import type {
  RepairResult,
  RepairStatus,
  SubmitRepairInput,
  UpdateRepairInput,
} from '@hongdee/contract/schemas/repair';

import type { ServerContext } from '../context';
import { createOnce, type CreationResult } from '../database/create-once';
import type { PropertyOwner } from '../database/owner';
import { runTransaction } from '../database/transaction';
import { recordEvent } from '../events/event.repository';
import { ApiError } from '../http/api-error';
import { attachMedia } from '../media/media-reference.repository';
import { createNotifications } from '../notifications/notify';
import { getTenancy, type TenancyKeys } from '../tenancies/tenancy.repository';
import { lockApprovedTenancy } from '../tenancies/tenancy.service';

import { buildRepairUpdatedNotification } from './repair.notifications';
import { appendRepairUpdate, findRepair, getRepair, insertRepair, lockRepair } from './repair.repository';

/** The statuses that the landlord may set next. */
const NEXT_STATUSES: Record<RepairStatus, RepairStatus[]> = {
  submitted: ['acknowledged', 'in_progress', 'done', 'cancelled'],
  acknowledged: ['in_progress', 'done', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

/** Returns whether `repair` already has the `status`, and has the `note` as its latest. */
function isUpdateApplied(repair: RepairResult, { status, note }: UpdateRepairInput): boolean {
  const hasStatus = status === undefined || status === repair.status;
  const hasNote = note === undefined || note === repair.notes.at(-1)?.text;
  return hasStatus && hasNote;
}

function assertUpdateAllowed(repair: RepairResult, { status, note }: UpdateRepairInput): void {
  if (status && !NEXT_STATUSES[repair.status].includes(status)) {
    throw new ApiError(
      'REPAIR_TRANSITION_INVALID',
      `Repair ${repair.id} is ${repair.status}; it cannot become ${status}.`,
    );
  }
  if (note && repair.notes.length >= MAX_REPAIR_NOTE_COUNT) {
    throw new ApiError(
      'REPAIR_NOTE_LIMIT_EXCEEDED',
      `Repair ${repair.id} has ${repair.notes.length} notes; the maximum is ${MAX_REPAIR_NOTE_COUNT}.`,
    );
  }
}

async function createRepair(
  { database, clock, rateLimiter }: ServerContext,
  { tenancyId, userId, propertyId }: TenancyKeys,
  input: SubmitRepairInput,
  id: string,
): Promise<void> {
  await rateLimiter.consumePoint('submissionsPerUser', userId);
  const photoKeys = [...new Set(input.photoKeys)];
  const repairKeys = { id, tenancyId, userId, propertyId };
  const now = clock.now();

  await runTransaction(database, async (transaction) => {
    await lockApprovedTenancy(transaction, { propertyId }, tenancyId);
    await insertRepair(transaction, {
      ...input,
      ...repairKeys,
      photoKeys: JSON.stringify(photoKeys),
      status: 'submitted',
      createdAt: now,
    });
    await attachMedia(transaction, { mediaKeys: photoKeys, purpose: 'repair', resource: repairKeys });
    await recordEvent(transaction, { propertyId, type: 'repair_submitted', resourceId: id, createdAt: now });
  });
}

export function submitRepair(
  context: ServerContext,
  tenancy: TenancyKeys,
  input: SubmitRepairInput,
): Promise<CreationResult<RepairResult>> {
  return createOnce({
    clientId: input.id,
    find: (id) => findRepair(context.database, tenancy, id),
    create: (id) => createRepair(context, tenancy, input, id),
  });
}

export function cancelRepair(
  { database, clock }: ServerContext,
  tenancy: TenancyKeys,
  repairId: string,
): Promise<RepairResult> {
  return runTransaction(database, async (transaction) => {
    const repair = await lockRepair(transaction, tenancy, repairId);
    if (repair.status === 'cancelled') return repair;
    if (repair.status !== 'submitted') {
      throw new ApiError(
        'REPAIR_NOT_CANCELLABLE',
        `Repair ${repairId} is ${repair.status}; it must be submitted.`,
      );
    }

    const now = clock.now();
    await appendRepairUpdate(transaction, repair, { status: 'cancelled' }, now);
    await recordEvent(transaction, {
      propertyId: repair.propertyId,
      type: 'repair_cancelled',
      resourceId: repairId,
      createdAt: now,
    });
    return getRepair(transaction, tenancy, repairId);
  });
}

/** Notifies the tenant only while the tenancy lasts: a former tenant cannot open the repair. */
export function updateRepair(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  repairId: string,
  input: UpdateRepairInput,
): Promise<RepairResult> {
  return runTransaction(database, async (transaction) => {
    const repair = await lockRepair(transaction, owner, repairId);
    if (isUpdateApplied(repair, input)) return repair;
    const update = input.status === repair.status ? { note: input.note } : input;
    assertUpdateAllowed(repair, update);

    const now = clock.now();
    await appendRepairUpdate(transaction, repair, update, now);
    const tenancy = await getTenancy(transaction, owner, repair.tenancyId);
    if (tenancy.status === 'approved') {
      await createNotifications(transaction, [buildRepairUpdatedNotification(repair, update)], now);
    }
    return getRepair(transaction, owner, repairId);
  });
}
