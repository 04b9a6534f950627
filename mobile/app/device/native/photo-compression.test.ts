import { randomUUID } from 'node:crypto';

import { MAX_IMAGE_BYTES } from '@hongdee/contract/limits';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { compressPhoto } from './photo-compression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const TRAILERS = { jpeg: Buffer.from('ffd9', 'hex'), png: Buffer.from('49454e44ae426082', 'hex') };

/** Names each saved file `<width>x<height>-<quality>.<format>`. */
function mockImage({ width = 4000, height = 3000, getByteCount = () => 1000, isTruncated = false } = {}) {
  const outputDirectory = Paths.cache.createDirectory(randomUUID());
  const unreleasedObjects = new Set();
  let size = { width, height };

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
    unreleasedObjects.add(sharedObject);
    return sharedObject;
  }

  async function saveAsync({ format, compress }) {
    const content = Buffer.alloc(getByteCount({ format, compress }));
    if (!isTruncated) content.set(TRAILERS[format], content.length - TRAILERS[format].length);
    const file = new File(outputDirectory, `${this.width}x${this.height}-${compress}.${format}`);
    file.write(content);
    return { uri: file.uri };
  }

  const context = createSharedObject({
    renderAsync: async () => createSharedObject({ ...size, saveAsync }),
    resize(newSize) {
      size = newSize;
      return context;
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { outputDirectory, unreleasedObjects };
}

it.each([
  { width: 4032, height: 3024, expected: '1600x1200' },
  { width: 3024, height: 4032, expected: '1200x1600' },
  { width: 1080, height: 7000, expected: '247x1600' },
  { width: 150, height: 100, expected: '150x100' },
])('saves $width × $height pixels as $expected', async ({ width, height, expected }) => {
  mockImage({ width, height });

  expect(await compressPhoto('file:///photo.jpg')).toContain(`/${expected}-`);
});

it('refuses a screenshot so tall that scaling would make it illegible', async () => {
  mockImage({ width: 1080, height: 20_000 });

  await expect(compressPhoto('file:///photo.png')).rejects.toMatchObject({ code: 'IMAGE_TOO_LARGE' });
});

it('converts a HEIC photo that is already within the limits', async () => {
  mockImage({ width: 800, height: 600 });

  expect(await compressPhoto('file:///photo.heic')).toMatch(/\.jpeg$/);
});

it('keeps the alpha channel of a PNG on Android only', async () => {
  mockImage();

  expect(await compressPhoto('file:///slip.png')).toMatch(
    Platform.select({ android: /\.png$/, ios: /\.jpeg$/ }),
  );
});

it('converts a PNG that exceeds the byte limit', async () => {
  mockImage({ getByteCount: ({ format }) => (format === 'png' ? MAX_IMAGE_BYTES + 1 : 1000) });

  expect(await compressPhoto('file:///slip.png')).toMatch(/\.jpeg$/);
});

it('keeps only the best quality that is within the byte limit', async () => {
  const { outputDirectory } = mockImage({
    getByteCount: ({ compress }) => (compress > 0.4 ? MAX_IMAGE_BYTES + 1 : MAX_IMAGE_BYTES),
  });

  await compressPhoto('file:///photo.jpg');

  expect(outputDirectory.list().map((file) => file.name)).toEqual(['1600x1200-0.4.jpeg']);
});

it('refuses an image that exceeds the byte limit at every quality', async () => {
  mockImage({ getByteCount: () => MAX_IMAGE_BYTES + 1 });

  await expect(compressPhoto('file:///photo.jpg')).rejects.toMatchObject({ code: 'IMAGE_TOO_LARGE' });
});

it('reports a file that a full disk truncated', async () => {
  mockImage({ isTruncated: true });

  await expect(compressPhoto('file:///photo.jpg')).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
});

it.each([
  ['a success', {}],
  ['a refused size', { height: 90_000 }],
  ['a failed write', { isTruncated: true }],
])('releases the native images after %s', async (_outcome, options) => {
  const { unreleasedObjects } = mockImage(options);

  await Promise.allSettled([compressPhoto('file:///photo.jpg')]);

  expect(unreleasedObjects.size).toBe(0);
});
