import type { QueryClient } from '@tanstack/react-query';

import { restoreQueryCache } from '@/app/queries/query-cache';
import { createAuthorizedHttpClient, type HttpClient } from '@/app/services/http-client';
import type { Session } from '@/app/session/session';
import { UploadQueue } from '@/app/uploads/upload-queue';
import { loadUploadStore } from '@/app/uploads/upload-store';

import type { AppDependencies } from './app-runtime';
import { runInBackground } from './error-reporting';
import { subscribeToResume } from './resume-events';

/** The objects of one sign-in. The next user gets new ones, so nothing can pass from one user to another. */
export interface UserRuntime {
  userId: string;
  session: Session;
  httpClient: HttpClient;
  queryClient: QueryClient;
  uploadQueue: UploadQueue;
  /** Cancels all requests and ends the writes to storage, so a late response cannot leave data behind. */
  stopRuntime: () => Promise<void>;
  deleteQueryCache: () => Promise<void>;
}

export async function createUserRuntime(
  dependencies: AppDependencies,
  session: Session,
): Promise<UserRuntime> {
  const { device, clock } = dependencies;
  const { userId } = session;
  const httpClient = createAuthorizedHttpClient(dependencies, (rejectedToken) =>
    session.getAccessToken(rejectedToken),
  );
  const abortController = new AbortController();
  httpClient.defaults.signal = abortController.signal;
  const [{ queryClient, stopPersisting, deleteQueryCache }, uploadStore] = await Promise.all([
    restoreQueryCache(device, userId),
    loadUploadStore(device.storage, userId),
  ]);

  const uploadQueue = new UploadQueue({ userId, device, clock, httpClient, queryClient, uploadStore });
  const unsubscribeFromResume = subscribeToResume(() => void uploadQueue.sendItems());
  runInBackground(device.crashReporter, uploadQueue.deleteOrphanedPhotos());
  void uploadQueue.sendItems();

  async function stopRuntime(): Promise<void> {
    unsubscribeFromResume();
    stopPersisting();
    abortController.abort();
    await uploadQueue.stopSending();
  }

  return { userId, session, httpClient, queryClient, uploadQueue, stopRuntime, deleteQueryCache };
}
