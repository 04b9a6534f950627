import type { Database } from '../database/connection';
import type { SessionTable } from '../database/tables/accounts';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

export interface Session {
  sessionId: string;
  userId: string;
}

interface SessionWithTenancy {
  session: Session;
  /** The user's approved tenancy. */
  tenancy: TenancyKeys | null;
}

export async function findSession(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<SessionWithTenancy | undefined> {
  const row = await database
    .selectFrom('sessions')
    .leftJoin('tenancies', (join) =>
      join.onRef('tenancies.activeUserId', '=', 'sessions.userId').on('tenancies.status', '=', 'approved'),
    )
    .select(['sessions.userId', 'tenancies.id as tenancyId', 'tenancies.propertyId'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) return undefined;

  const { userId, tenancyId, propertyId } = row;
  return {
    session: { sessionId, userId },
    tenancy: tenancyId && propertyId ? { tenancyId, userId, propertyId } : null,
  };
}

export function lockSession(
  transaction: Database,
  sessionId: string,
  now: Date,
): Promise<SessionTable | undefined> {
  return transaction
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertSession(transaction: Database, session: SessionTable): Promise<void> {
  await transaction.insertInto('sessions').values(session).execute();
}

export async function updateSession(
  transaction: Database,
  sessionId: string,
  changes: Pick<SessionTable, 'lastUsedTokenId' | 'expiresAt'>,
): Promise<void> {
  await transaction.updateTable('sessions').set(changes).where('id', '=', sessionId).execute();
}

export async function deleteSession(transaction: Database, sessionId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  transaction: Database,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  let query = transaction.deleteFrom('sessions').where('userId', '=', userId);
  if (exceptSessionId) query = query.where('id', '!=', exceptSessionId);
  await query.execute();
}
