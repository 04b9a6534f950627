import { createStore, type StoreApi } from 'zustand';

import { type KeyValueStorage, readJson, writeJson } from '@/app/device/key-value-storage';
import { TaskQueue } from '@/app/runtime/task-queue';
import { throwStorageError } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

import type { UploadItem, UploadRefusal } from './upload-item';

/** A later format must migrate this one in `loadUploadStore`: the queue holds the only copy of its items. */
const QUEUE_FORMAT_VERSION = 1;

interface StoredUploads {
  items: UploadItem[];
  refusals: UploadRefusal[];
  /** The stored queue was corrupt, and the user has not yet dismissed the message about it. */
  hasLostItems: boolean;
}

interface UploadState extends StoredUploads {
  /** `progress` is a fraction from 0 to 1. */
  activeUpload: { itemId: string; progress: number } | null;
}

export interface UploadStore extends StoreApi<UploadState> {
  /** Writes to storage first and then updates the state, so the screen never shows more than is saved. */
  saveChanges: (getChanges: (uploads: StoredUploads) => Partial<StoredUploads>) => Promise<void>;
  waitForWrites: () => Promise<void>;
}

async function readUploads(storage: KeyValueStorage, storageKey: string): Promise<Partial<StoredUploads>> {
  try {
    return (await readJson<StoredUploads>(storage, storageKey)) ?? {};
  } catch (error) {
    if (error instanceof SyntaxError) return { hasLostItems: true };
    // The next read may succeed, so an empty queue must not overwrite the stored one.
    throw error;
  }
}

export async function loadUploadStore(storage: KeyValueStorage, userId: string): Promise<UploadStore> {
  const storageKey = getUserPath(userId, 'upload-queue');
  const { items = [], refusals = [], hasLostItems = false } = await readUploads(storage, storageKey);
  const store = createStore<UploadState>(() => ({ items, refusals, hasLostItems, activeUpload: null }));
  const writes = new TaskQueue();

  async function writeChanges(changes: Partial<StoredUploads>): Promise<void> {
    const { activeUpload, ...uploads } = { ...store.getState(), ...changes };
    await writeJson(storage, storageKey, { version: QUEUE_FORMAT_VERSION, ...uploads }).catch(
      throwStorageError,
    );
    store.setState(changes);
  }

  return {
    ...store,
    saveChanges: (getChanges) => writes.runTask(() => writeChanges(getChanges(store.getState()))),
    waitForWrites: () => writes.waitForTasks(),
  };
}
