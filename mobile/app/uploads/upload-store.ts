import { createStore, type StoreApi } from 'zustand';

import { type KeyValueStorage, readJson, writeJson } from '@/app/device/key-value-storage';
import { throwStorageError } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

import type { UploadItem, UploadRefusal } from './upload-item';

/** A later format must migrate this one in `loadUploadStore`: the queue holds the only copy of its items. */
const QUEUE_FORMAT_VERSION = 1;

export interface StoredUploads {
  items: UploadItem[];
  refusals: UploadRefusal[];
}

export interface UploadState extends StoredUploads {
  /** `progress` is a fraction from 0 to 1. */
  activeUpload: { itemId: string; progress: number } | null;
}

export interface UploadStore extends StoreApi<UploadState> {
  /** Writes to storage first and then updates the state, so the screen never shows more than is saved. */
  saveChanges: (getChanges: (uploads: StoredUploads) => Partial<StoredUploads>) => Promise<void>;
  waitForWrites: () => Promise<void>;
}

export async function loadUploadStore(storage: KeyValueStorage, userId: string): Promise<UploadStore> {
  const storageKey = getUserPath(userId, 'upload-queue');
  const storedUploads = await readJson<StoredUploads>(storage, storageKey);
  const store = createStore<UploadState>(() => ({
    items: storedUploads?.items ?? [],
    refusals: storedUploads?.refusals ?? [],
    activeUpload: null,
  }));
  let lastWrite = Promise.resolve();

  return {
    ...store,
    saveChanges(getChanges) {
      const write = lastWrite.then(async () => {
        const { items, refusals } = { ...store.getState(), ...getChanges(store.getState()) };
        await writeJson(storage, storageKey, { version: QUEUE_FORMAT_VERSION, items, refusals }).catch(
          throwStorageError,
        );
        store.setState({ items, refusals });
      });
      // The caller gets the failure; the next write must still run.
      lastWrite = write.catch(() => undefined);
      return write;
    },
    waitForWrites: () => lastWrite,
  };
}
