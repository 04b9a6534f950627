import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from '@hongdee/contract/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { AppError, throwStorageError } from '@/app/services/app-error';

interface ImageSize {
  width: number;
  height: number;
}

interface Encoding {
  format: SaveFormat;
  quality: number;
  /** The last bytes of every complete file of this format. */
  trailer: number[];
}

/** The text of a scrolling screenshot is illegible below this width. */
const MIN_SCALED_SIDE_PIXELS = 200;

const PNG_ENCODING: Encoding = { format: SaveFormat.PNG, quality: 1, trailer: [0xae, 0x42, 0x60, 0x82] };
const JPEG_ENCODINGS: Encoding[] = [0.8, 0.6, 0.4, 0.2].map((quality) => ({
  format: SaveFormat.JPEG,
  quality,
  trailer: [0xff, 0xd9],
}));

/** Returns the encodings to try, best first. Android's JPEG encoder turns a transparent background black. */
function listEncodings(sourceUri: string): Encoding[] {
  const needsAlphaChannel = Platform.OS === 'android' && sourceUri.endsWith('.png');
  return needsAlphaChannel ? [PNG_ENCODING, ...JPEG_ENCODINGS] : JPEG_ENCODINGS;
}

function getScaledSize({ width, height }: ImageSize): ImageSize {
  const scale = MAX_IMAGE_SIDE_PIXELS / Math.max(width, height);
  if (scale >= 1) return { width, height };

  if (Math.min(width, height) * scale < MIN_SCALED_SIDE_PIXELS) {
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `The image has ${width} × ${height} pixels; its shorter side would scale to less than ${MIN_SCALED_SIDE_PIXELS}.`,
    );
  }
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The platform's decoder reads HEIC and applies the EXIF orientation. The caller releases the result. */
async function loadScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  let originalImage: ImageRef | undefined;
  try {
    originalImage = await context.renderAsync();
    return await context.resize(getScaledSize(originalImage)).renderAsync();
  } finally {
    originalImage?.release();
    context.release();
  }
}

async function saveImage(image: ImageRef, { format, quality, trailer }: Encoding): Promise<File> {
  const { uri } = await image.saveAsync({ format, compress: quality });
  const file = new File(uri);
  // On Android, `saveAsync` resolves even when the disk fills up during the write.
  const lastBytes = (await file.bytes()).subarray(-trailer.length);
  if (trailer.some((byte, index) => byte !== lastBytes[index])) {
    file.delete();
    throw new Error(`The saved ${format} file is truncated.`);
  }
  return file;
}

export async function compressPhoto(uri: string): Promise<string> {
  const image = await loadScaledImage(uri);
  try {
    for (const encoding of listEncodings(uri)) {
      const file = await saveImage(image, encoding).catch(throwStorageError);
      if (file.size <= MAX_IMAGE_BYTES) return file.uri;
      file.delete();
    }
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `The image exceeds ${MAX_IMAGE_BYTES} bytes at the lowest quality.`,
    );
  } finally {
    image.release();
  }
}
