import type { NotifyPrefs } from '@hongdee/contract/schemas/user';
import type { Selectable, Updateable } from 'kysely';

import type { Database } from '../database/connection';
import { isDuplicateKeyError } from '../database/errors';
import { createId } from '../database/ids';
import type { UserTable } from '../database/tables/accounts';
import { ApiError } from '../http/api-error';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

export type UserRow = Selectable<UserTable>;

type NewUser = Pick<UserRow, 'email' | 'passwordHash' | 'displayName' | 'phone' | 'locale'>;

const DEFAULT_NOTIFY_PREFS: NotifyPrefs = {
  bills: true,
  reminders: true,
  packages: true,
  repairs: true,
  notices: true,
};

/** Returns the user of a request, or throws the 401 for an account that was deleted after the session check. */
export function requireUser(user: UserRow | undefined): UserRow {
  if (!user) throw new ApiError('UNAUTHORIZED', 'The account of this session is deleted.');
  return user;
}

export function findUser(database: Database, userId: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function lockUser(transaction: Database, userId: string): Promise<UserRow | undefined> {
  return transaction.selectFrom('users').selectAll().where('id', '=', userId).forUpdate().executeTakeFirst();
}

/** Returns the ids of the users who requested deletion at or before `cutoff`. */
export async function listUserIdsDueForDeletion(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', cutoff)
    .orderBy('deletionRequestedAt')
    .execute();
  return rows.map((row) => row.id);
}

/** Sorts by property, so that concurrent callers lock the event counters in the same order. */
export function listUserTenancyKeys(database: Database, userId: string): Promise<TenancyKeys[]> {
  return database
    .selectFrom('tenancies')
    .select(['id as tenancyId', 'userId', 'propertyId'])
    .where('userId', '=', userId)
    .orderBy('propertyId')
    .execute();
}

/** Returns the id of the new user. */
export async function insertUser(
  transaction: Database,
  { email, passwordHash, displayName, phone, locale }: NewUser,
  createdAt: Date,
): Promise<string> {
  const id = createId();
  const notifyPrefs = JSON.stringify(DEFAULT_NOTIFY_PREFS);
  try {
    await transaction
      .insertInto('users')
      .values({ id, email, passwordHash, displayName, phone, locale, notifyPrefs, createdAt })
      .execute();
  } catch (error) {
    if (!isDuplicateKeyError(error, 'users_email')) throw error;
    throw new ApiError(
      'EMAIL_ALREADY_REGISTERED',
      'Another registration of this address was verified first.',
    );
  }
  return id;
}

export async function updateUser(
  transaction: Database,
  userId: string,
  changes: Updateable<UserTable>,
): Promise<void> {
  await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Cascades to the user's sessions, device tokens, notifications and announcement reads. */
export async function deleteUser(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
