import type { MediaPurpose } from '@hongdee/contract/schemas/media';

import type { Database } from '../database/connection';
import type { MediaTable } from '../database/tables/media';
import { ApiError } from '../http/api-error';

interface MediaAttachment {
  mediaKeys: string[];
  purpose: MediaPurpose;
  /** The resource that uses the files, with its tenant and property. */
  resource: { id: string; userId: string; propertyId: string };
}

/**
 * Records that a resource uses `mediaKeys`, which lets its tenant read the files and exempts them from
 * the purge. Throws `MEDIA_NOT_FOUND` for a key of another purpose, property or uploader.
 */
export async function attachMedia(
  transaction: Database,
  { mediaKeys, purpose, resource }: MediaAttachment,
): Promise<MediaTable[]> {
  if (mediaKeys.length === 0) return [];

  const mediaRows = await transaction
    .selectFrom('media')
    .selectAll()
    .where('mediaKey', 'in', mediaKeys)
    .where('isStored', '=', true)
    .where('purpose', '=', purpose)
    .where('propertyId', '=', resource.propertyId)
    .where((builder) => builder('uploaderUserId', 'is', null).or('uploaderUserId', '=', resource.userId))
    .forUpdate()
    .execute();
  const missingKey = mediaKeys.find((mediaKey) => !mediaRows.some((row) => row.mediaKey === mediaKey));
  if (missingKey !== undefined) {
    throw new ApiError('MEDIA_NOT_FOUND', `Media ${missingKey} with purpose ${purpose} does not exist.`);
  }

  await transaction
    .insertInto('media_references')
    .values(mediaRows.map(({ mediaKey }) => ({ mediaKey, resourceId: resource.id, userId: resource.userId })))
    .execute();
  await transaction
    .updateTable('media')
    .set({ unreferencedSince: null })
    .where('mediaKey', 'in', mediaKeys)
    .execute();
  return mediaRows;
}

/** Ends the use of `mediaKeys` by a resource. A file that nothing else uses becomes due for the purge. */
export async function detachMedia(
  transaction: Database,
  { mediaKeys, resourceId }: { mediaKeys: string[]; resourceId: string },
  now: Date,
): Promise<void> {
  if (mediaKeys.length === 0) return;

  await transaction
    .selectFrom('media')
    .select('mediaKey')
    .where('mediaKey', 'in', mediaKeys)
    .forUpdate()
    .execute();
  await transaction
    .deleteFrom('media_references')
    .where('resourceId', '=', resourceId)
    .where('mediaKey', 'in', mediaKeys)
    .execute();
  await transaction
    .updateTable('media')
    .set({ unreferencedSince: now })
    .where('mediaKey', 'in', mediaKeys)
    .where('mediaKey', 'not in', (builder) =>
      builder
        .selectFrom('media_references')
        .select('media_references.mediaKey')
        .where('media_references.mediaKey', 'in', mediaKeys),
    )
    .execute();
}

export async function hasMediaReference(
  database: Database,
  mediaKey: string,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('media_references')
    .select('resourceId')
    .where('mediaKey', '=', mediaKey)
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
