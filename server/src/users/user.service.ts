import type { UpdateUserInput, UserResult } from '@hongdee/contract/schemas/user';

import { hasBills } from '../bills/bill.repository';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { findLatestTenancy } from '../tenancies/tenancy.repository';
import { recordTenancyEvent } from '../tenancies/tenancy.service';

import { findUser, lockUser, requireUser, updateUser, type UserRow } from './user.repository';

export async function getUser(database: Database, userId: string): Promise<UserResult> {
  const { passwordHash, ...profile } = requireUser(await findUser(database, userId));
  const tenancy = await findLatestTenancy(database, userId);
  return { ...profile, tenancy: tenancy ?? null, hasBillHistory: await hasBills(database, userId) };
}

/** Locks the user, runs `change`, and returns the user's new state. */
function changeUser(
  database: Database,
  userId: string,
  change: (transaction: Database, user: UserRow) => Promise<void>,
): Promise<UserResult> {
  return runTransaction(database, async (transaction) => {
    await change(transaction, requireUser(await lockUser(transaction, userId)));
    return getUser(transaction, userId);
  });
}

export function updateProfile(
  { database, clock }: ServerContext,
  userId: string,
  input: UpdateUserInput,
): Promise<UserResult> {
  return changeUser(database, userId, async (transaction, user) => {
    const { displayName = user.displayName, phone = user.phone, locale = user.locale } = input;
    const notifyPrefs = JSON.stringify({ ...user.notifyPrefs, ...input.notifyPrefs });
    await updateUser(transaction, userId, { displayName, phone, locale, notifyPrefs });
    if (displayName === user.displayName && phone === user.phone) return;

    const tenancy = await findLatestTenancy(transaction, userId);
    if (tenancy?.status === 'pending' || tenancy?.status === 'approved') {
      await recordTenancyEvent(transaction, tenancy, 'tenant_updated', clock.now());
    }
  });
}

export function requestAccountDeletion(
  { database, clock }: ServerContext,
  userId: string,
): Promise<UserResult> {
  const now = clock.now();
  return changeUser(database, userId, async (transaction, user) => {
    if (user.deletionRequestedAt) return;
    await updateUser(transaction, userId, { deletionRequestedAt: now });
    const tenancy = await findLatestTenancy(transaction, userId);
    if (tenancy) await recordTenancyEvent(transaction, tenancy, 'deletion_requested', now);
  });
}

export function cancelAccountDeletion(
  { database, clock }: ServerContext,
  userId: string,
): Promise<UserResult> {
  return changeUser(database, userId, async (transaction, user) => {
    if (!user.deletionRequestedAt) return;
    await updateUser(transaction, userId, { deletionRequestedAt: null });
    const tenancy = await findLatestTenancy(transaction, userId);
    if (tenancy) await recordTenancyEvent(transaction, tenancy, 'deletion_cancelled', clock.now());
  });
}
