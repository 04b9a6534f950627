import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showInfoToast } from '@/app/components/toast';
import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { AppError, throwStorageError } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

interface PhotoPickerOptions {
  /** Identifies the form, so that a photo recovered after a restart returns to the form that asked for it. */
  formId: string;
  maxCount: number;
  /** Receives compressed photos in the cache directory, possibly more than `maxCount`. Not called on cancel. */
  onPick: (photoUris: string[]) => void | Promise<void>;
}

export interface PhotoPicker {
  /** True from the opening of the gallery or camera until `onPick` has finished. */
  isPicking: boolean;
  openGallery: () => Promise<void>;
  /** Opens the gallery instead when the camera is denied. */
  openCamera: () => Promise<void>;
}

function throwPhotoError(cause: unknown): never {
  throw cause instanceof AppError
    ? cause
    : new AppError('PHOTO_UNREADABLE', 'The photo could not be read or compressed.', { cause });
}

export function usePhotoPicker({ formId, maxCount, onPick }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const { photoService, storage, crashReporter } = useAppRuntime().device;
  const lastFormKey = getUserPath(useUserRuntime().userId, 'photo-form');
  const [isPicking, setIsPicking] = useState(false);

  async function deliverPhotos(originalUris: string[]): Promise<void> {
    const photoUris: string[] = [];
    // One at a time: a decoded camera photo takes tens of megabytes.
    for (const uri of originalUris)
      photoUris.push(await photoService.compressPhoto(uri).catch(throwPhotoError));
    if (photoUris.length > 0) await onPick(photoUris);
  }

  async function runPicker(launchPicker: () => Promise<string[]>): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      await storage.setItem(lastFormKey, formId).catch(throwStorageError);
      await deliverPhotos(await launchPicker().catch(throwPhotoError));
    } finally {
      setIsPicking(false);
    }
  }

  function openGallery(): Promise<void> {
    return runPicker(() => photoService.pickPhotos(maxCount));
  }

  async function openCamera(): Promise<void> {
    if (await photoService.requestCameraPermission()) return runPicker(() => photoService.takePhoto());
    showInfoToast(t('photos.cameraDenied'));
    return openGallery();
  }

  const recoverPhotos = useEffectEvent(async () => {
    if ((await storage.getItem(lastFormKey)) === formId)
      await deliverPhotos(await photoService.recoverPhotos());
  });
  useEffect(() => runInBackground(crashReporter, recoverPhotos()), [crashReporter]);

  return { isPicking, openGallery, openCamera };
}
