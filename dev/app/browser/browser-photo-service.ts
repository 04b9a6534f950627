import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from '@hongdee/contract/limits';

import type { PhotoService } from '@/app/device/photo-service';

import { encodeJpeg, loadImage } from './blobs';

const JPEG_QUALITIES = [0.85, 0.6, 0.4, 0.2];

const temporaryUris: string[] = [];

function createTemporaryUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryUris.push(uri);
  return uri;
}

function pickPhotos(maxCount: number): Promise<string[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], createTemporaryUri)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The file chooser stands in for both the gallery and the camera. */
export const browserPhotoService: PhotoService = {
  requestCameraPermission: () => Promise.resolve(true),
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  recoverPhotos: () => Promise.resolve([]),

  async compressPhoto(uri) {
    const image = await loadImage(uri);
    const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(image.width, image.height));
    for (const quality of JPEG_QUALITIES) {
      const jpeg = await encodeJpeg(image, scale, quality);
      if (jpeg.size <= MAX_IMAGE_BYTES) return createTemporaryUri(jpeg);
    }
    throw new Error(`Photo ${uri} exceeds ${MAX_IMAGE_BYTES} bytes at the lowest JPEG quality.`);
  },

  deleteTemporaryPhotos() {
    for (const uri of temporaryUris.splice(0)) URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};
