import { MAX_REPAIR_PHOTO_COUNT } from '@hongdee/contract/limits';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices } from '@/app/device/device-services';
import { readJson, writeJson } from '@/app/device/key-value-storage';
import { AppError, throwStorageError } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

/** A draft of another version is discarded. */
const DRAFT_FORMAT_VERSION = 1;

// `FileStore` deletes only directories, so each photo has its own.
const PHOTO_PATH_SUFFIX = '/photo.jpg';

interface RepairDraft {
  /** Empty until the user chooses one. */
  category: string;
  description: string;
  /** Relative to the document directory. */
  photoPaths: string[];
}

const EMPTY_DRAFT: RepairDraft = { category: '', description: '', photoPaths: [] };

export interface RepairDraftStore extends StoreApi<RepairDraft> {
  saveChanges: (changes: Partial<RepairDraft>) => Promise<void>;
  /** Copies photos until the draft is full, and resolves to the number that it refused. */
  addPhotos: (photoUris: string[]) => Promise<number>;
  removePhoto: (path: string) => Promise<void>;
  /** Rejects with `PHOTO_UNREADABLE` when a file is missing. */
  listPhotoUris: () => Promise<string[]>;
  /** Later changes are not saved. */
  deleteDraft: () => Promise<void>;
}

async function readDraft(
  { storage, crashReporter }: DeviceServices,
  storageKey: string,
): Promise<RepairDraft> {
  const storedValue = await readJson<{ version: number; draft: RepairDraft }>(storage, storageKey).catch(
    (error: unknown) => crashReporter.recordError(error),
  );
  return storedValue?.version === DRAFT_FORMAT_VERSION ? storedValue.draft : EMPTY_DRAFT;
}

export async function loadRepairDraftStore(
  device: DeviceServices,
  userId: string,
): Promise<RepairDraftStore> {
  const { storage, documentFiles } = device;
  // Both the storage key and the directory of the photos.
  const draftPath = getUserPath(userId, 'repair-draft');
  const storedDraft = await readDraft(device, draftPath);
  const store = createStore<RepairDraft>(() => storedDraft);
  let isDeleted = false;

  async function saveChanges(changes: Partial<RepairDraft>): Promise<void> {
    if (isDeleted) return;
    store.setState(changes);
    await writeJson(storage, draftPath, { version: DRAFT_FORMAT_VERSION, draft: store.getState() }).catch(
      throwStorageError,
    );
  }

  async function addPhotos(photoUris: string[]): Promise<number> {
    const acceptedUris = photoUris.slice(0, MAX_REPAIR_PHOTO_COUNT - store.getState().photoPaths.length);
    for (const uri of acceptedUris) {
      const path = `${draftPath}/${randomUUID()}${PHOTO_PATH_SUFFIX}`;
      await documentFiles.copyFile(uri, path).catch(throwStorageError);
      await saveChanges({ photoPaths: [...store.getState().photoPaths, path] });
    }
    return photoUris.length - acceptedUris.length;
  }

  async function removePhoto(path: string): Promise<void> {
    await saveChanges({ photoPaths: store.getState().photoPaths.filter((photoPath) => photoPath !== path) });
    await documentFiles.deleteDirectory(path.replace(PHOTO_PATH_SUFFIX, ''));
  }

  async function getPhotoUri(path: string): Promise<string> {
    const uri = await documentFiles.findFileUri(path);
    if (uri === null) throw new AppError('PHOTO_UNREADABLE', `The draft photo ${path} does not exist.`);
    return uri;
  }

  function listPhotoUris(): Promise<string[]> {
    return Promise.all(store.getState().photoPaths.map(getPhotoUri));
  }

  async function deleteDraft(): Promise<void> {
    isDeleted = true;
    await storage.removeItem(draftPath);
    await documentFiles.deleteDirectory(draftPath);
  }

  return { ...store, saveChanges, addPhotos, removePhoto, listPhotoUris, deleteDraft };
}
