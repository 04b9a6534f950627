import { randomUUID } from 'expo-crypto';

import { queryKeys } from '@/app/queries/query-keys';
import { reportUnexpectedError } from '@/app/runtime/error-reporting';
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
  private currentPass = Promise.resolve();
  private abortController: AbortController | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private isStopped = false;

  constructor(context: UploadContext) {
    this.context = context;
    this.store = context.uploadStore;
  }

  /** Resolves once the item and copies of its photos are stored. Rejects with `STORAGE_FAILED`. */
  async addItem(payload: UploadPayload, photoUris: string[]): Promise<void> {
    const { device, clock } = this.context;
    const id = randomUUID();
    try {
      const photos: UploadPhoto[] = [];
      for (const [index, uri] of photoUris.entries()) {
        const path = `${this.getPhotoDirectory(id)}/${index}.jpg`;
        await device.documentFiles.copyFile(uri, path);
        photos.push({ path, mediaKey: null });
      }
      const item = { id, payload, photos, createdAt: clock.now().toISOString() };
      await this.store.saveChanges(({ items }) => ({ items: [...items, item] }));
    } catch (error) {
      await device.documentFiles.deleteDirectory(this.getPhotoDirectory(id));
      throwStorageError(error);
    }
    void this.sendItems();
  }

  async removeItem(item: UploadItem): Promise<void> {
    if (this.store.getState().activeUpload?.itemId === item.id) this.abortController?.abort();
    await this.deleteItem(item);
  }

  dismissRefusal(refusalId: string): Promise<void> {
    return this.store.saveChanges(({ refusals }) => ({
      refusals: refusals.filter(({ id }) => id !== refusalId),
    }));
  }

  /** Attempts every item, after the pass that is running, and schedules a retry if any remains. Never rejects. */
  sendItems(): Promise<void> {
    this.currentPass = this.currentPass.then(() => this.runPass());
    return this.currentPass;
  }

  /** The items stay in storage for the same user's next sign-in. */
  stopSending(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.abortController?.abort();
    return this.store.waitForWrites();
  }

  private async runPass(): Promise<void> {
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
      this.retryTimer = setTimeout(() => void this.sendItems(), getRetryDelayMs(this.retryCount));
      this.retryCount += 1;
    }
  }

  /** Rejects when the item stays in the queue. */
  private async attemptItem(item: UploadItem): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({ activeUpload: { itemId: item.id, progress: 0 } });
    try {
      await sendItem(this.context, item, signal);
      if (!signal.aborted) await this.deleteItem(item);
    } catch (error) {
      if (signal.aborted || !isRefusal(error)) throw error;
      await this.deleteItem(item, { id: item.id, payload: item.payload, errorCode: getErrorCode(error) });
    } finally {
      this.store.setState({ activeUpload: null });
    }
  }

  private async deleteItem(item: UploadItem, refusal?: UploadRefusal): Promise<void> {
    const { device, queryClient } = this.context;
    await this.store.saveChanges(({ items, refusals }) => ({
      items: items.filter(({ id }) => id !== item.id),
      refusals: refusal ? [...refusals, refusal] : refusals,
    }));
    void queryClient.invalidateQueries({
      queryKey: item.payload.kind === 'slip' ? queryKeys.bills : queryKeys.repairs,
    });
    await device.documentFiles.deleteDirectory(this.getPhotoDirectory(item.id));
  }

  private getPhotoDirectory(itemId: string): string {
    return getUserPath(this.context.userId, `uploads/${itemId}`);
  }
}
