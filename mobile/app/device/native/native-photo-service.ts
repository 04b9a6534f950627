import { Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoService } from '@/app/device/photo-service';
import { throwStorageError } from '@/app/services/app-error';

import { hasErrorCode } from './native-error';
import { createNativeFileStore } from './native-file-store';
import { compressPhoto } from './photo-compression';

const ANDROID_10_API_LEVEL = 29;

function listPhotoUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

function throwPickerError(error: unknown): never {
  // Android has no error code for a full disk, only the errno in the message.
  const isDiskFull = hasErrorCode(error, ['ERR_FAILED_TO_WRITE_IMAGE']) || String(error).includes('ENOSPC');
  if (isDiskFull) throwStorageError(error);
  throw error;
}

export const nativePhotoService: PhotoService = {
  async requestCameraPermission() {
    if (!(await requestCameraPermissionsAsync()).granted) return false;
    // Before Android 10, `launchCameraAsync` also rejects without the permission to write to storage.
    const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
    return !needsStorage || (await requestMediaLibraryPermissionsAsync(true)).granted;
  },

  takePhoto: () => launchCameraAsync({ mediaTypes: 'images' }).then(listPhotoUris, throwPickerError),

  // The system's picker needs no permission, so denied or limited library access does not affect it.
  pickPhotos: (maxCount) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }).then(listPhotoUris, throwPickerError),

  async recoverPhotos() {
    const result = await getPendingResultAsync().catch(throwPickerError);
    return result && 'canceled' in result ? listPhotoUris(result) : [];
  },

  compressPhoto,

  async deleteTemporaryPhotos() {
    const cacheFiles = createNativeFileStore(Paths.cache);
    await cacheFiles.deleteDirectory('ImagePicker');
    await cacheFiles.deleteDirectory('ImageManipulator');
  },
};
