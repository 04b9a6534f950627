import type { Insertable } from 'kysely';

import type { Database } from '../database/connection';
import type { MediaTable } from '../database/tables/media';

export function findMedia(database: Database, mediaKey: string): Promise<MediaTable | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('mediaKey', '=', mediaKey)
    .where('isStored', '=', true)
    .executeTakeFirst();
}

export async function insertMedia(database: Database, media: Insertable<MediaTable>): Promise<void> {
  await database.insertInto('media').values(media).execute();
}

export async function markMediaStored(database: Database, mediaKey: string): Promise<void> {
  await database.updateTable('media').set({ isStored: true }).where('mediaKey', '=', mediaKey).execute();
}

/**
 * Makes the uploads of a deleted user that nothing references due for the next purge. Skips an upload in
 * progress, whose file could be written after the purge has deleted its row.
 */
export async function expireUnreferencedUploads(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('media')
    .set({ unreferencedSince: new Date(0) })
    .where('uploaderUserId', '=', userId)
    .where('unreferencedSince', 'is not', null)
    .where('isStored', '=', true)
    .execute();
}

/**
 * Clears `isStored` on up to `limit` rows that are unreferenced since `cutoffTime` or earlier, and returns
 * their keys. Includes the rows of an interrupted upload or purge.
 */
export async function claimMediaForPurge(
  transaction: Database,
  cutoffTime: Date,
  limit: number,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('media')
    .select('mediaKey')
    .where('unreferencedSince', '<=', cutoffTime)
    .orderBy('unreferencedSince')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  if (rows.length === 0) return [];

  const mediaKeys = rows.map((row) => row.mediaKey);
  await transaction
    .updateTable('media')
    .set({ isStored: false })
    .where('mediaKey', 'in', mediaKeys)
    .execute();
  return mediaKeys;
}

export async function deleteMedia(database: Database, mediaKeys: string[]): Promise<void> {
  if (mediaKeys.length === 0) return;
  await database.deleteFrom('media').where('mediaKey', 'in', mediaKeys).execute();
}
