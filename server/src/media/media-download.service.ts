import type { MediaPurpose } from '@hongdee/contract/schemas/media';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { PropertyOwner } from '../database/owner';
import type { MediaTable } from '../database/tables/media';
import { ApiError } from '../http/api-error';
import type { FileResponse } from '../http/file-response';

import { hasMediaReference } from './media-reference.repository';
import { findMedia } from './media.repository';

interface TenantReader {
  userId: string;
  /** The user's approved tenancy. */
  tenancy: PropertyOwner | undefined;
}

type MediaReader = TenantReader | PropertyOwner;

/** The files of a bill, which stays readable after its tenancy ends. */
const BILL_PURPOSES: MediaPurpose[] = ['slip', 'meter'];

async function canReadMedia(database: Database, reader: MediaReader, media: MediaTable): Promise<boolean> {
  if (!('userId' in reader)) return media.propertyId === reader.propertyId;

  const isCurrentTenant = media.propertyId === reader.tenancy?.propertyId;
  if (!isCurrentTenant && !BILL_PURPOSES.includes(media.purpose)) return false;
  return media.uploaderUserId === reader.userId || hasMediaReference(database, media.mediaKey, reader.userId);
}

/** Throws `MEDIA_NOT_FOUND` for an unknown key, and for a file that `reader` may not read. */
export async function getMediaFile(
  { database, mediaStorage }: ServerContext,
  reader: MediaReader,
  mediaKey: string,
): Promise<FileResponse> {
  const media = await findMedia(database, mediaKey);
  if (media && (await canReadMedia(database, reader, media))) {
    const content = await mediaStorage.readFile(media.mediaKey);
    if (content) return { content, contentType: media.contentType };
  }
  throw new ApiError('MEDIA_NOT_FOUND', `Media ${mediaKey} does not exist.`);
}
