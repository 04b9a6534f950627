import type { TokenPair } from '@hongdee/contract/schemas/auth';
import { createStore, type StoreApi } from 'zustand';

import { readJson, writeJson } from '@/app/device/key-value-storage';
import type { AppDependencies } from '@/app/runtime/app-runtime';
import { runInBackground } from '@/app/runtime/error-reporting';
import { createUserRuntime, type UserRuntime } from '@/app/runtime/user-runtime';
import { throwStorageError } from '@/app/services/app-error';
import type { HttpClient } from '@/app/services/http-client';
import { addPendingLogout, sendPendingLogouts } from '@/app/session/pending-logouts';
import { readUserId, Session, type StoredSession } from '@/app/session/session';
import { deleteDownloadedFiles, deleteUserData } from '@/app/session/user-data';

export const SESSION_STORAGE_KEY = 'session';

export interface SessionState {
  /** Null while nobody is signed in. */
  userRuntime: UserRuntime | null;
  /** Why the last session of this launch ended. */
  endReason: 'signedOut' | 'expired' | null;
  restoreSession: () => Promise<void>;
  signIn: (tokens: TokenPair) => Promise<void>;
  /** Deletes the user's data from the phone, unsent uploads included. Works offline. */
  signOut: () => Promise<void>;
}

export function createSessionStore(
  dependencies: AppDependencies,
  httpClient: HttpClient,
): StoreApi<SessionState> {
  const { device, clock } = dependencies;
  const { tokenStorage, crashReporter } = device;

  return createStore<SessionState>((set, get) => {
    function storeSession(storedSession: StoredSession): Promise<void> {
      return writeJson(tokenStorage, SESSION_STORAGE_KEY, storedSession).catch(throwStorageError);
    }

    async function startSession(storedSession: StoredSession, accessToken?: string): Promise<void> {
      const session = new Session(storedSession, {
        httpClient,
        clock,
        onRotate: handleRotation,
        onExpire: handleExpiry,
      });
      if (accessToken) session.setAccessToken(accessToken);
      crashReporter.setUserId(session.userId);
      set({ userRuntime: await createUserRuntime(dependencies, session), endReason: null });
    }

    async function endSession(userRuntime: UserRuntime, endReason: SessionState['endReason']): Promise<void> {
      await tokenStorage.removeItem(SESSION_STORAGE_KEY);
      set({ userRuntime: null, endReason });
      crashReporter.setUserId(null);
      await userRuntime.stopRuntime();
      await userRuntime.deleteQueryCache();
      runInBackground(crashReporter, device.pushService.clearNotifications());
    }

    // A refresh can finish after its session has ended, so both handlers check that it is still current.
    async function handleRotation(session: Session, refreshToken: string): Promise<void> {
      if (get().userRuntime?.session === session)
        await storeSession({ userId: session.userId, refreshToken });
    }

    async function handleExpiry(session: Session): Promise<void> {
      const { userRuntime } = get();
      if (userRuntime?.session !== session) return;
      await endSession(userRuntime, 'expired');
      await deleteDownloadedFiles(device, session.userId);
    }

    return {
      userRuntime: null,
      endReason: null,

      async restoreSession() {
        const storedSession = await readJson<StoredSession>(tokenStorage, SESSION_STORAGE_KEY);
        if (storedSession) await startSession(storedSession);
      },

      async signIn(tokens) {
        const storedSession = { userId: readUserId(tokens), refreshToken: tokens.refreshToken };
        await storeSession(storedSession);
        await startSession(storedSession, tokens.accessToken);
      },

      async signOut() {
        const { userRuntime } = get();
        if (!userRuntime) return;
        await addPendingLogout(tokenStorage, userRuntime.session.refreshToken);
        await endSession(userRuntime, 'signedOut');
        runInBackground(crashReporter, sendPendingLogouts(tokenStorage, httpClient));
        await deleteUserData(device, userRuntime.userId);
      },
    };
  });
}
