import { MAX_IMAGE_BYTES, MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { isTenantMediaPurpose, type MediaPurpose, type UploadedMedia } from '@hongdee/contract/schemas/media';
import type { FastifyBaseLogger } from 'fastify';

import type { ServerContext } from '../context';
import { createId } from '../database/ids';
import { ApiError } from '../http/api-error';

import { CONTENT_TYPES, detectExtension, type FileExtension, isCompletePdf } from './file-format';
import { normalizeImage } from './image-normalization';
import { insertMedia, markMediaStored } from './media.repository';
import type { IncomingFile } from './multipart-upload';
import { readSlipReference, type SlipReference } from './slip-qr';
import { createUploadQueue } from './upload-queue';

interface Upload {
  file: IncomingFile;
  purpose: MediaPurpose;
  propertyId: string;
  uploaderUserId: string | null;
}

interface PreparedFile {
  content: Buffer;
  extension: FileExtension;
  slipReference?: SlipReference;
}

// Separate queues keep a landlord's large photos from delaying slips. Together they use three of Node's
// four I/O threads, which leaves one for file access and password hashing.
const enqueueTenantUpload = createUploadQueue({
  maxQueuedBytes: 50 * MAX_IMAGE_BYTES,
  concurrencyPerCaller: 4,
  processingConcurrency: 2,
});
const enqueueManagementUpload = createUploadQueue({
  maxQueuedBytes: 5 * MAX_MANAGEMENT_FILE_BYTES,
  concurrencyPerCaller: 2,
  processingConcurrency: 1,
});

async function prepareFile(
  content: Buffer,
  purpose: MediaPurpose,
  logger: FastifyBaseLogger,
): Promise<PreparedFile> {
  const extension = detectExtension(content);
  if (extension === undefined || (extension === 'pdf' && purpose !== 'lease')) {
    const formats = purpose === 'lease' ? 'JPEG, PNG or PDF' : 'JPEG or PNG';
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', `A file with purpose ${purpose} must be ${formats}.`);
  }

  if (extension === 'pdf') {
    if (!isCompletePdf(content)) throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'The PDF is truncated.');
    return { content, extension };
  }

  const image = await normalizeImage(content, extension, purpose);
  const slipReference = purpose === 'slip' ? await readSlipReference(image, logger) : undefined;
  return { content: image, extension, slipReference };
}

/** Inserts the row before it writes the file, so the purge finds whatever a crash leaves behind. */
async function storeFile(
  { database, clock, mediaStorage }: ServerContext,
  { purpose, propertyId, uploaderUserId }: Upload,
  file: PreparedFile,
): Promise<UploadedMedia> {
  const mediaKey = `${purpose}s/${createId()}.${file.extension}`;
  const contentType = CONTENT_TYPES[file.extension];
  const now = clock.now();
  await insertMedia(database, {
    ...file.slipReference,
    mediaKey,
    propertyId,
    uploaderUserId,
    purpose,
    contentType,
    isStored: false,
    createdAt: now,
    unreferencedSince: now,
  });
  await mediaStorage.writeFile(mediaKey, file.content, contentType);
  await markMediaStored(database, mediaKey);
  return { key: mediaKey };
}

/** Reads and stores the file inside its queue, so neither slow clients nor slow storage can fill the memory. */
export function storeUpload(
  context: ServerContext,
  upload: Upload,
  logger: FastifyBaseLogger,
): Promise<UploadedMedia> {
  const { file, purpose, propertyId, uploaderUserId } = upload;
  const enqueueUpload = isTenantMediaPurpose(purpose) ? enqueueTenantUpload : enqueueManagementUpload;
  return enqueueUpload(uploaderUserId ?? propertyId, file.maxByteCount, async (limitProcessing) => {
    const content = await file.readContent();
    const preparedFile = await limitProcessing(() => prepareFile(content, purpose, logger));
    return storeFile(context, upload, preparedFile);
  });
}
