import type { TokenPair } from '@hongdee/contract/schemas/auth';
import { createStore, type StoreApi } from 'zustand';

import { readJson, writeJson } from '@/app/device/key-value-storage';
import type { AppDependencies } from '@/app/runtime/app-runtime';
import { reportUnexpectedError, runInBackground } from '@/app/runtime/error-reporting';
import { TaskQueue } from '@/app/runtime/task-queue';
import { createUserRuntime, type UserRuntime } from '@/app/runtime/user-runtime';
import { throwStorageError } from '@/app/services/app-error';
import type { HttpClient } from '@/app/services/http-client';
import { addPendingLogout, sendPendingLogouts } from '@/app/session/pending-logouts';
import { readUserId, Session, type StoredSession } from '@/app/session/session';
import { deleteDownloadedFiles, deleteUserData } from '@/app/session/user-data';

export const SESSION_STORAGE_KEY = 'session';

interface SessionRecord extends StoredSession {
  /** Set from the first step of a sign-out to its last, so that the next launch can finish it. */
  isSigningOut?: boolean;
}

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
  const { tokenStorage, crashReporter, pushService } = device;
  // Every change of the session runs here, so a refresh cannot store its token in the middle of a sign-out.
  const sessionTasks = new TaskQueue();

  function reportError(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
  }

  /** An unreadable record leads to Sign in, which replaces it. */
  async function readSession(): Promise<SessionRecord | null> {
    try {
      return await readJson<SessionRecord>(tokenStorage, SESSION_STORAGE_KEY);
    } catch {
      // The original error can quote the token.
      reportError(new Error('The stored session is unreadable.'));
      return null;
    }
  }

  function storeSession(record: SessionRecord): Promise<void> {
    return writeJson(tokenStorage, SESSION_STORAGE_KEY, record).catch(throwStorageError);
  }

  /** Every step is idempotent. */
  async function finishSignOut({ userId, refreshToken }: StoredSession): Promise<void> {
    await addPendingLogout(tokenStorage, refreshToken);
    await deleteUserData(device, userId);
    await pushService.clearNotifications();
    await tokenStorage.removeItem(SESSION_STORAGE_KEY);
  }

  return createStore<SessionState>((set, get) => {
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
      set({ userRuntime: null, endReason });
      crashReporter.setUserId(null);
      await userRuntime.stopRuntime();
      await userRuntime.deleteQueryCache().catch(reportError);
    }

    // A refresh can finish after its session has ended, so both handlers check that it is still current.
    function handleRotation(session: Session, refreshToken: string): Promise<void> {
      return sessionTasks.runTask(async () => {
        if (get().userRuntime?.session !== session) return;
        await storeSession({ userId: session.userId, refreshToken });
      });
    }

    function handleExpiry(session: Session): Promise<void> {
      return sessionTasks.runTask(async () => {
        const { userRuntime } = get();
        if (userRuntime?.session !== session) return;
        await endSession(userRuntime, 'expired');
        await deleteDownloadedFiles(device, session.userId);
        await pushService.clearNotifications();
        // Last: after an interruption, the next launch gets the same 401 and repeats these steps.
        await tokenStorage.removeItem(SESSION_STORAGE_KEY);
      });
    }

    async function signIn(tokens: TokenPair): Promise<void> {
      // The late response to an abandoned attempt must not replace the current user.
      if (get().userRuntime) return;
      const previousSession = await readSession();
      if (previousSession?.isSigningOut) await finishSignOut(previousSession).catch(reportError);
      // The previous user's pushes keep arriving until the server has their logout.
      runInBackground(crashReporter, sendPendingLogouts(tokenStorage, httpClient));
      await pushService.clearNotifications().catch(reportError);

      const storedSession = { userId: readUserId(tokens), refreshToken: tokens.refreshToken };
      await storeSession(storedSession);
      await startSession(storedSession, tokens.accessToken);
    }

    async function signOut(): Promise<void> {
      const { userRuntime } = get();
      if (!userRuntime) return;
      const { userId, refreshToken } = userRuntime.session;
      await storeSession({ userId, refreshToken, isSigningOut: true });
      await endSession(userRuntime, 'signedOut');
      await finishSignOut({ userId, refreshToken }).catch(reportError);
      runInBackground(crashReporter, sendPendingLogouts(tokenStorage, httpClient));
    }

    return {
      userRuntime: null,
      endReason: null,
      async restoreSession() {
        const record = await readSession();
        if (record?.isSigningOut) await finishSignOut(record).catch(reportError);
        else if (record) await sessionTasks.runTask(() => startSession(record));
      },
      signIn: (tokens) => sessionTasks.runTask(() => signIn(tokens)),
      signOut: () => sessionTasks.runTask(signOut),
    };
  });
}
