import { MAX_REPAIR_PHOTO_COUNT } from '@hongdee/contract/limits';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showInfoToast } from '@/app/components/toast';
import { type PhotoPicker, usePhotoPicker } from '@/app/media/usePhotoPicker';

import type { RepairDraftStore } from './repair-draft';

/** Adds photos to the draft, and refuses those over the limit with a message. */
export function useDraftPhotoPicker(draftStore: RepairDraftStore): PhotoPicker {
  const { t } = useTranslation();
  const remainingCount = useStore(draftStore, ({ photoPaths }) => MAX_REPAIR_PHOTO_COUNT - photoPaths.length);

  async function addPhotos(photoUris: string[]): Promise<void> {
    const refusedCount = await draftStore.addPhotos(photoUris);
    if (refusedCount > 0) {
      showInfoToast(t('repairs.photosRefused', { count: refusedCount, limit: MAX_REPAIR_PHOTO_COUNT }));
    }
  }

  async function runPicker(openPicker: () => Promise<void>): Promise<void> {
    if (remainingCount > 0) await openPicker();
    else showInfoToast(t('repairs.photoLimitReached', { limit: MAX_REPAIR_PHOTO_COUNT }));
  }

  const picker = usePhotoPicker({ formId: 'repair', maxCount: remainingCount, onPick: addPhotos });
  return {
    isPicking: picker.isPicking,
    openGallery: () => runPicker(picker.openGallery),
    openCamera: () => runPicker(picker.openCamera),
  };
}
