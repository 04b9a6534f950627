import { loadMediaFile } from '@/app/media/media-files';
import { queryKeys } from '@/app/queries/query-keys';
import { fetchUser } from '@/app/services/user.service';
import { SESSION_STORAGE_KEY } from '@/app/store/sessionStore';
import { buildTokens, buildUser, USER_ID } from '@/testing/builders';
import type { FakeDevice } from '@/testing/fake-device';
import { runUntilKilled } from '@/testing/killable-process';
import { createDependencies, flushPromises, launchRuntime, resolveAfter } from '@/testing/launch-runtime';
import { buildSlipPayload } from '@/testing/upload-builders';

const LOGOUT_ROUTE = 'POST /auth/logout';

/** Lists the storage keys and file URIs of the default user. */
function listUserData(device: FakeDevice) {
  return [...device.storage.values.keys(), ...device.files.keys()].filter((name) => name.includes(USER_ID));
}

/** Goes offline with a stored cache, a downloaded photo and a queued slip. */
async function launchWithUserData() {
  const runtime = await launchRuntime();
  runtime.getUserRuntime().queryClient.setQueryData(queryKeys.user, buildUser());
  await runtime.device.cacheFiles.writeFile(`${USER_ID}/media/slips/1.jpg`, new Uint8Array(1));
  await runtime.setOnline(false);
  await runtime.queueSlip();
  await jest.advanceTimersByTimeAsync(1000);
  return { ...runtime, refreshToken: runtime.getUserRuntime().session.refreshToken };
}

it("deletes the user's cache, files and queue while offline", async () => {
  const { device, getSessionState } = await launchWithUserData();
  expect(listUserData(device)).toHaveLength(4);

  await getSessionState().signOut();

  expect(listUserData(device)).toEqual([]);
});

it('sends an offline logout once on reconnect, also after a restart', async () => {
  const { api, refreshToken, getSessionState, restartRuntime, setOnline } = await launchWithUserData();
  await getSessionState().signOut();
  await restartRuntime();

  await setOnline(true);
  await restartRuntime();

  expect(api.listRequests(LOGOUT_ROUTE)).toMatchObject([{ body: { refreshToken } }]);
});

it('retries a failed logout when the next user signs in', async () => {
  const { api, getSessionState } = await launchRuntime();
  api.setError(LOGOUT_ROUTE, 'SERVICE_UNAVAILABLE');
  await getSessionState().signOut();
  await flushPromises();

  await getSessionState().signIn(buildTokens('user-2'));
  await flushPromises();

  expect(api.listRequests(LOGOUT_ROUTE)).toHaveLength(2);
});

it('signs out completely or not at all when the app is killed at any step', async () => {
  const signedInState = { isSignedIn: true, dataCount: 4, isLogoutSent: false };
  const signedOutState = { isSignedIn: false, dataCount: 0, isLogoutSent: true };
  let isKilled = true;

  for (let stepCount = 0; isKilled; stepCount += 1) {
    const { api, device, getSessionState, restartRuntime, setOnline, stopRuntime } =
      await launchWithUserData();
    await stopRuntime();
    isKilled = await runUntilKilled(createDependencies(api, device), stepCount, ({ sessionStore }) =>
      sessionStore.getState().signOut(),
    );

    await restartRuntime();
    const dataCount = listUserData(device).length;
    await setOnline(true);

    expect(isKilled ? [signedInState, signedOutState] : [signedOutState]).toContainEqual({
      isSignedIn: getSessionState().userRuntime !== null,
      dataCount,
      isLogoutSent: api.listRequests(LOGOUT_ROUTE).length > 0,
    });
    await stopRuntime();
  }
});

it('stays signed out when a refresh finishes during the sign-out', async () => {
  const { api, clock, device, getSessionState, getUserRuntime, restartRuntime } = await launchRuntime();
  clock.advanceTime({ minutes: 15 });
  api.setHandler('POST /auth/refresh', () => resolveAfter(10, () => buildTokens()));
  jest.spyOn(device.tokenStorage, 'removeItem').mockImplementationOnce((key) => {
    device.tokenStorage.values.delete(key);
    return resolveAfter(20, () => undefined);
  });
  void Promise.allSettled([fetchUser(getUserRuntime().httpClient)]);
  await flushPromises();

  await Promise.all([getSessionState().signOut(), jest.runAllTimersAsync()]);
  await restartRuntime();

  expect(getSessionState().userRuntime).toBeNull();
});

it('does not store a download that finishes after the sign-out', async () => {
  const { api, device, getSessionState, getUserRuntime } = await launchRuntime();
  api.setHandler('GET /media/lease.pdf', () => resolveAfter(1000, () => new ArrayBuffer(1)));
  void Promise.allSettled([loadMediaFile(getUserRuntime(), device.documentFiles, 'lease.pdf')]);
  await flushPromises();

  await getSessionState().signOut();
  await jest.runAllTimersAsync();

  expect(listUserData(device)).toEqual([]);
});

it('does not keep a slip whose photo is still being copied at the sign-out', async () => {
  const { device, getSessionState, getUserRuntime } = await launchRuntime();
  jest
    .spyOn(device.documentFiles, 'copyFile')
    .mockImplementation(async (_, path) =>
      resolveAfter(1000, () => device.documentFiles.writeFile(path, new Uint8Array(1))),
    );
  void getUserRuntime().uploadQueue.addItem(buildSlipPayload(), [device.addPhoto()]);

  await Promise.all([getSessionState().signOut(), jest.runAllTimersAsync()]);

  expect(listUserData(device)).toEqual([]);
});

it('drops a throttled write of the cache at the sign-out', async () => {
  const { device, getSessionState, getUserRuntime } = await launchRuntime();
  getUserRuntime().queryClient.setQueryData(queryKeys.user, buildUser());

  await getSessionState().signOut();
  await jest.runAllTimersAsync();

  expect(listUserData(device)).toEqual([]);
});

it('signs out when the stored pending logouts are corrupt', async () => {
  const { api, device, getSessionState } = await launchRuntime();
  await device.tokenStorage.setItem('pending-logouts', '["trunc');

  await getSessionState().signOut();
  await flushPromises();

  expect(api.listRequests(LOGOUT_ROUTE)).toHaveLength(1);
});

it('launches signed out when the stored session is corrupt', async () => {
  const { device, getSessionState, restartRuntime } = await launchRuntime();

  await restartRuntime(() => device.tokenStorage.setItem(SESSION_STORAGE_KEY, '{"refreshToken":"trunc'));

  expect(getSessionState().userRuntime).toBeNull();
});

it('ignores the late tokens of an abandoned sign-in', async () => {
  const { getSessionState, getUserRuntime } = await launchRuntime();

  await getSessionState().signIn(buildTokens('user-2'));

  expect(getUserRuntime().userId).toBe(USER_ID);
});
