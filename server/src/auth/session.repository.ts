import type { Database } from '../database/connection';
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
