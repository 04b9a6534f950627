import { MAX_IMAGE_SIDE_PIXELS, MAX_MANAGEMENT_IMAGE_PIXELS } from '@hongdee/contract/limits';
import { isTenantMediaPurpose, type MediaPurpose } from '@hongdee/contract/schemas/media';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../http/api-error';

import type { ImageExtension } from './file-format';

/** An A4 page at 200 dpi. */
const MAX_LEASE_SIDE_PIXELS = 2340;
/** A progressive JPEG or interlaced PNG is decoded whole in memory; any other image is streamed. */
const MAX_PROGRESSIVE_IMAGE_PIXELS = MAX_MANAGEMENT_IMAGE_PIXELS / 4;
/** `optimiseCoding` saves 4% of the bytes, but doubles the time and buffers the whole image. */
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

// No image is decoded twice, so the cache would only hold memory. The upload queues set the parallelism.
sharp.cache(false);
sharp.concurrency(1);

function assertPixelLimit({ width, height, isProgressive }: Metadata, purpose: MediaPurpose): void {
  if (isTenantMediaPurpose(purpose) && Math.max(width, height) > MAX_IMAGE_SIDE_PIXELS) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `The image has ${width} × ${height} pixels; the maximum is ${MAX_IMAGE_SIDE_PIXELS} per side.`,
    );
  }

  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_IMAGE_PIXELS : MAX_MANAGEMENT_IMAGE_PIXELS;
  if (width * height > maxPixelCount) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `The image has ${width} × ${height} pixels; the maximum is ${MAX_MANAGEMENT_IMAGE_PIXELS} in total, or ${MAX_PROGRESSIVE_IMAGE_PIXELS} if it is progressive or interlaced.`,
    );
  }
}

function throwDecodingError(cause: unknown): never {
  throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'The image is truncated or corrupt.', { cause });
}

/** Re-encodes an image in its own format: upright, downscaled for `purpose` and without metadata. */
export async function normalizeImage(
  content: Buffer,
  extension: ImageExtension,
  purpose: MediaPurpose,
): Promise<Buffer> {
  // Some phone cameras write JPEG files that decode with a warning, which the default `failOn` refuses.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  assertPixelLimit(await image.metadata().catch(throwDecodingError), purpose);

  const maxSide = purpose === 'lease' ? MAX_LEASE_SIDE_PIXELS : MAX_IMAGE_SIDE_PIXELS;
  const resizedImage = image.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
  const encodedImage = extension === 'jpg' ? resizedImage.jpeg(JPEG_OPTIONS) : resizedImage.png();
  return encodedImage.toBuffer().catch(throwDecodingError);
}
