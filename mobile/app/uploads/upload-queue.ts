import { randomUUID } from 'expo-crypto';

import { queryKeys } from '@/app/queries/query-keys';
import { reportUnexpectedError } from '@/app/runtime/error-reporting';
import { TaskQueue } from '@/app/runtime/task-queue';
import { getErrorCode, throwStorageError } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

import { getRetryDelayMs, isRefusal } from './retry-policy';
import { sendItem, type UploadContext } from './send-item';
import type { UploadItem, UploadPayload, UploadPhoto, UploadRefusal } from './upload-item';
import type { UploadStore } from './upload-store';

/** Sends one user's slips and repairs, oldest first, until the server accepts or refuses each. */
export class UploadQueue {
  readonly store: UploadStore;
  private readonly context: UploadContext;
  private readonly photoDirectory: string;
  private readonly fileTasks = new TaskQueue();
  private readonly passes = new TaskQueue();
  private nextPass: Promise<void> | null = null;
  private abortController: AbortController | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private isStopped = false;

  constructor(context: UploadContext) {
    this.context = context;
    this.store = context.uploadStore;
    this.photoDirectory = getUserPath(context.userId, 'uploads');
  }

  /** Resolves once the item and copies of its photos are stored. Rejects with `STORAGE_FAILED`. */
  async addItem(payload: UploadPayload, photoUris: string[]): Promise<void> {
    await this.fileTasks.runTask(() => this.storeItem(payload, photoUris)).catch(throwStorageError);
    void this.sendItems();
  }

  async removeItem(item: UploadItem): Promise<void> {
    await this.dequeueItem(item);
    // Not earlier: while the item is in the store, the next pass would start it again.
    if (this.store.getState().activeUpload?.itemId === item.id) this.abortController?.abort();
    await this.deletePhotos(item.id);
  }

  dismissRefusal(refusalId: string): Promise<void> {
    return this.store.saveChanges(({ refusals }) => ({
      refusals: refusals.filter(({ id }) => id !== refusalId),
    }));
  }

  /** Attempts every item, after the pass that is running, and restarts the backoff. Never rejects. */
  sendItems(): Promise<void> {
    this.retryCount = 0;
    return this.schedulePass();
  }

  /** Deletes what a killed app left behind while it added or removed an item. Acts only on an empty queue. */
  deleteOrphanedPhotos(): Promise<void> {
    return this.fileTasks.runTask(async () => {
      if (this.store.getState().items.length > 0) return;
      await this.context.device.documentFiles.deleteDirectory(this.photoDirectory);
    });
  }

  /** Resolves after the last write. The items stay in storage for the same user's next sign-in. */
  async stopSending(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.abortController?.abort();
    await this.fileTasks.waitForTasks();
    await this.store.waitForWrites();
  }

  private async storeItem(payload: UploadPayload, photoUris: string[]): Promise<void> {
    const { device, clock } = this.context;
    const id = randomUUID();
    try {
      const photos: UploadPhoto[] = [];
      for (const [index, uri] of photoUris.entries()) {
        const path = `${this.photoDirectory}/${id}/${index}.jpg`;
        await device.documentFiles.copyFile(uri, path);
        photos.push({ path, mediaKey: null });
      }
      const item = { id, payload, photos, createdAt: clock.now().toISOString() };
      await this.store.saveChanges(({ items }) => ({ items: [...items, item] }));
    } catch (error) {
      await this.deletePhotos(id);
      throw error;
    }
  }

  /** All calls during one pass share the next one. */
  private schedulePass(): Promise<void> {
    this.nextPass ??= this.passes.runTask(() => this.runPass());
    return this.nextPass;
  }

  private async runPass(): Promise<void> {
    this.nextPass = null;
    clearTimeout(this.retryTimer);
    for (const item of this.store.getState().items) {
      const isStillQueued = this.store.getState().items.some(({ id }) => id === item.id);
      if (this.isStopped || !isStillQueued) continue;
      await this.attemptItem(item).catch((error: unknown) =>
        reportUnexpectedError(this.context.device.crashReporter, error),
      );
    }

    if (this.store.getState().items.length === 0) {
      this.retryCount = 0;
    } else if (!this.isStopped) {
      this.retryTimer = setTimeout(() => void this.schedulePass(), getRetryDelayMs(this.retryCount));
      this.retryCount += 1;
    }
  }

  private async attemptItem(item: UploadItem): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({ activeUpload: { itemId: item.id, progress: 0 } });
    try {
      await sendItem(this.context, item, signal);
      if (signal.aborted) return;
      await this.dequeueItem(item);
    } catch (error) {
      if (signal.aborted) return;
      if (!isRefusal(error)) throw error;
      await this.dequeueItem(item, { id: item.id, payload: item.payload, errorCode: getErrorCode(error) });
    } finally {
      this.store.setState({ activeUpload: null });
    }
    await this.deletePhotos(item.id);
  }

  private async dequeueItem(item: UploadItem, refusal?: UploadRefusal): Promise<void> {
    await this.store.saveChanges(({ items, refusals }) => ({
      items: items.filter(({ id }) => id !== item.id),
      refusals: refusal ? [...refusals, refusal] : refusals,
    }));
    void this.context.queryClient.invalidateQueries({
      queryKey: item.payload.kind === 'slip' ? queryKeys.bills : queryKeys.repairs,
    });
  }

  private deletePhotos(itemId: string): Promise<void> {
    return this.context.device.documentFiles.deleteDirectory(`${this.photoDirectory}/${itemId}`);
  }
}
