import type { Device } from '@hongdee/contract/schemas/notification';

import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { ApiError } from '../http/api-error';

/** Replaces the session's previous token, and takes `device.token` from any other session. */
export function saveDevice(database: Database, sessionId: string, device: Device, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!session)
      throw new ApiError('UNAUTHORIZED', `Session ${sessionId} was revoked by a concurrent request.`);

    await transaction
      .replaceInto('devices')
      .values({ ...device, sessionId, updatedAt: now })
      .execute();
  });
}

export async function deleteDevices(database: Database, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await runTransaction(database, (transaction) =>
    transaction.deleteFrom('devices').where('token', 'in', tokens).execute(),
  );
}
