import { DELETION_GRACE_DAYS } from '@hongdee/contract/limits';
import type { TenancyResult } from '@hongdee/contract/schemas/tenancy';
import { milliseconds } from 'date-fns/milliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { deletePasswordReset } from '../auth/password-reset.repository';
import { deleteRegistrationsByEmail } from '../auth/registration.repository';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { recordEvent } from '../events/event.repository';
import { expireUnreferencedUploads } from '../media/media.repository';
import { removeRepairPhotos } from '../repairs/repair.repository';
import { findLatestTenancy } from '../tenancies/tenancy.repository';
import {
  lockRoomAndTenancy,
  markTenancyCancelled,
  markTenancyEnded,
  recordTenancyEvent,
} from '../tenancies/tenancy.service';
import type { WorkerContext } from '../worker/worker-context';

import { deleteUser, listUserIdsDueForDeletion, listUserTenancyKeys, lockUser } from './user.repository';

async function lockLatestTenancy(transaction: Database, userId: string): Promise<TenancyResult | undefined> {
  const tenancy = await findLatestTenancy(transaction, userId);
  return tenancy && lockRoomAndTenancy(transaction, tenancy);
}

async function terminateTenancy(transaction: Database, tenancy: TenancyResult, now: Date): Promise<void> {
  if (tenancy.status === 'approved') {
    await markTenancyEnded(transaction, tenancy, now);
    await recordTenancyEvent(transaction, tenancy, 'tenancy_ended', now);
  } else if (tenancy.status === 'pending') {
    await markTenancyCancelled(transaction, tenancy, now);
  }
}

function getDeletionCutoff(now: Date): Date {
  return subMilliseconds(now, milliseconds({ days: DELETION_GRACE_DAYS }));
}

/** Does nothing when another worker deleted the user, or the user cancelled, before the row was locked. */
async function deleteAccountIfDue(transaction: Database, userId: string, now: Date): Promise<void> {
  const user = await lockUser(transaction, userId);
  if (!user?.deletionRequestedAt || user.deletionRequestedAt > getDeletionCutoff(now)) return;

  // The tenancy lock keeps a concurrent repair from adding photos after their removal.
  const tenancy = await lockLatestTenancy(transaction, userId);
  await removeRepairPhotos(transaction, userId, now);
  await expireUnreferencedUploads(transaction, userId);
  await deleteRegistrationsByEmail(transaction, user.email);
  await deletePasswordReset(transaction, user.email);
  await deleteUser(transaction, userId);

  if (tenancy) await terminateTenancy(transaction, tenancy, now);
  // Earlier landlords get the event too, because their systems may hold a copy of the profile.
  for (const { tenancyId, propertyId } of await listUserTenancyKeys(transaction, userId)) {
    await recordEvent(transaction, {
      propertyId,
      type: 'account_deleted',
      resourceId: tenancyId,
      createdAt: now,
    });
  }
}

/** Deletes each account in its own transaction. A failed one is logged, and retried by the next run. */
export async function deleteDueAccounts(
  { database, clock, logger }: WorkerContext,
  signal?: AbortSignal,
): Promise<void> {
  const now = clock.now();
  for (const userId of await listUserIdsDueForDeletion(database, getDeletionCutoff(now))) {
    if (signal?.aborted) return;
    try {
      await runTransaction(database, (transaction) => deleteAccountIfDue(transaction, userId, now));
    } catch (error) {
      logger.error({ err: error, userId }, 'The account deletion failed.');
    }
  }
}
