import { MAX_REPAIR_PHOTO_COUNT } from '@hongdee/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showInfoToast } from '@/app/components/toast';
import { type PhotoPicker, usePhotoPicker } from '@/app/media/usePhotoPicker';

import type { RepairDraftStore } from './repair-draft';

interface DraftPhotoPicker extends PhotoPicker {
  /** True until the picked photos are compressed and in the draft. */
  isAddingPhotos: boolean;
}

/** Adds photos to the draft, and refuses those over the limit with a message. */
export function useDraftPhotoPicker(draftStore: RepairDraftStore): DraftPhotoPicker {
  const { t } = useTranslation();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const remainingCount = useStore(draftStore, ({ photoPaths }) => MAX_REPAIR_PHOTO_COUNT - photoPaths.length);

  async function addPhotos(photoUris: string[]): Promise<void> {
    const refusedCount = await draftStore.addPhotos(photoUris);
    if (refusedCount > 0) {
      showInfoToast(t('repairs.photosRefused', { count: refusedCount, limit: MAX_REPAIR_PHOTO_COUNT }));
    }
  }

  async function runPicker(openPicker: () => Promise<void>): Promise<void> {
    if (isAddingPhotos) return;
    if (remainingCount === 0) {
      showInfoToast(t('repairs.photoLimitReached', { limit: MAX_REPAIR_PHOTO_COUNT }));
      return;
    }
    setIsAddingPhotos(true);
    await openPicker().finally(() => setIsAddingPhotos(false));
  }

  const picker = usePhotoPicker({ formId: 'repair', maxCount: remainingCount, onPick: addPhotos });
  return {
    isAddingPhotos,
    openGallery: () => runPicker(picker.openGallery),
    openCamera: () => runPicker(picker.openCamera),
  };
}
