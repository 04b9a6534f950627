// The refresh tokens of sessions that ended on this phone and that the server has not yet revoked.
import { type KeyValueStorage, readJson, writeJson } from '@/app/device/key-value-storage';
import { logOut } from '@/app/services/auth.service';
import type { HttpClient } from '@/app/services/http-client';

const STORAGE_KEY = 'pending-logouts';

/** An unreadable list counts as empty, so that it cannot prevent a sign-out. */
async function readPendingLogouts(tokenStorage: KeyValueStorage): Promise<string[]> {
  return (await readJson<string[]>(tokenStorage, STORAGE_KEY).catch(() => null)) ?? [];
}

export async function addPendingLogout(tokenStorage: KeyValueStorage, refreshToken: string): Promise<void> {
  const tokens = await readPendingLogouts(tokenStorage);
  if (!tokens.includes(refreshToken)) await writeJson(tokenStorage, STORAGE_KEY, [...tokens, refreshToken]);
}

/** Rejects at the first failure, and keeps the remaining tokens for the next call. */
export async function sendPendingLogouts(
  tokenStorage: KeyValueStorage,
  httpClient: HttpClient,
): Promise<void> {
  for (const refreshToken of await readPendingLogouts(tokenStorage)) {
    await logOut(httpClient, refreshToken);
    const remainingTokens = (await readPendingLogouts(tokenStorage)).filter(
      (token) => token !== refreshToken,
    );
    await writeJson(tokenStorage, STORAGE_KEY, remainingTokens);
  }
}
