import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createNativeError, mockPlatform } from '@/testing/native-mocks';

import { nativePhotoService } from './native-photo-service';

jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///photo.heic' }] };

afterEach(() => jest.restoreAllMocks());

it('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoService.requestCameraPermission()).toBe(false);
});

it.each([
  { os: 'android', version: 28, expected: false },
  { os: 'android', version: 29, expected: true },
  { os: 'ios', version: 18, expected: true },
])(
  'reports $expected for the camera without storage access on $os $version',
  async ({ os, version, expected }) => {
    mockPlatform(os, version);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotoService.requestCameraPermission()).toBe(expected);
  },
);

it('picks photos while library access is denied', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await nativePhotoService.pickPhotos(1)).toEqual(['file:///photo.heic']);
});

it('limits the selection to maxCount images', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await nativePhotoService.pickPhotos(3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

it('returns no photo when the gallery is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await nativePhotoService.pickPhotos(1)).toEqual([]);
});

it('returns no photo when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await nativePhotoService.takePhoto()).toEqual([]);
});

it.each([
  createNativeError('ERR_FAILED_TO_WRITE_IMAGE'),
  createNativeError('ERR_UNEXPECTED', 'java.io.IOException: write failed: ENOSPC (No space left on device)'),
])('reports a full disk for $message', async (error) => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(error);

  await expect(nativePhotoService.pickPhotos(1)).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
});

it.each([
  { pendingResult: PICKED_RESULT, expected: ['file:///photo.heic'] },
  { pendingResult: { code: 'ERR_FAILED_TO_PICK_MEDIA' }, expected: [] },
  { pendingResult: null, expected: [] },
])('recovers $expected from $pendingResult', async ({ pendingResult, expected }) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await nativePhotoService.recoverPhotos()).toEqual(expected);
});

it.each(['ImagePicker', 'ImageManipulator'])('deletes the temporary photos in %s', async (directoryName) => {
  const file = new File(Paths.cache, directoryName, 'photo.jpg');
  file.create({ intermediates: true });

  await nativePhotoService.deleteTemporaryPhotos();

  expect(file.exists).toBe(false);
});
