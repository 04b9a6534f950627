import { AxiosError } from 'axios';

import { fetchUser } from '@/app/services/user.service';
import { buildTokens, buildUser } from '@/testing/builders';
import { throwApiError, throwNetworkError } from '@/testing/fake-api';
import { flushPromises, launchRuntime, resolveAfter } from '@/testing/launch-runtime';

const REFRESH_ROUTE = 'POST /auth/refresh';

it('refreshes once for five requests on an expired token', async () => {
  const { api, clock, getUserRuntime, getSessionState } = await launchRuntime();
  clock.advanceTime({ minutes: 15 });

  await Promise.all(Array.from({ length: 5 }, () => fetchUser(getUserRuntime().httpClient)));

  expect(api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(getSessionState().userRuntime).not.toBeNull();
});

it('refreshes once when five requests get their 401 at different times', async () => {
  const { api, getUserRuntime } = await launchRuntime();
  const { httpClient, session } = getUserRuntime();
  const expiredHeader = `Bearer ${await session.getAccessToken()}`;
  api.setHandler('GET /me', ({ config }) =>
    config.headers.Authorization === expiredHeader
      ? resolveAfter(api.requests.length * 100, () => throwApiError('UNAUTHORIZED'))
      : buildUser(),
  );

  const users = Promise.all(Array.from({ length: 5 }, () => fetchUser(httpClient)));
  await jest.runAllTimersAsync();

  expect(await users).toHaveLength(5);
  expect(api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it.each([
  ['REQUEST_TIMED_OUT', () => throwNetworkError(AxiosError.ETIMEDOUT)],
  ['RATE_LIMITED', () => throwApiError('RATE_LIMITED')],
  ['SERVICE_UNAVAILABLE', () => throwApiError('SERVICE_UNAVAILABLE')],
])('stays signed in when the refresh fails with %s', async (code, handler) => {
  const { api, clock, getUserRuntime } = await launchRuntime();
  clock.advanceTime({ minutes: 15 });
  api.setHandler(REFRESH_ROUTE, jest.fn(() => buildTokens()).mockImplementationOnce(handler));

  await expect(fetchUser(getUserRuntime().httpClient)).rejects.toMatchObject({ code });

  expect(await fetchUser(getUserRuntime().httpClient)).toEqual(buildUser());
});

it('ends the session when the refresh gets a 401', async () => {
  const { api, clock, getUserRuntime, getSessionState } = await launchRuntime();
  clock.advanceTime({ minutes: 15 });
  api.setError(REFRESH_ROUTE, 'UNAUTHORIZED');

  await expect(fetchUser(getUserRuntime().httpClient)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });

  expect(getSessionState()).toMatchObject({ userRuntime: null, endReason: 'expired' });
});

it('uses the rotated refresh token after a restart', async () => {
  const { api, clock, getUserRuntime, restartRuntime } = await launchRuntime();
  const tokens = buildTokens();
  api.setResponse(REFRESH_ROUTE, tokens);
  clock.advanceTime({ minutes: 15 });
  await fetchUser(getUserRuntime().httpClient);

  await restartRuntime();
  await fetchUser(getUserRuntime().httpClient);

  expect(api.listRequests(REFRESH_ROUTE)[1]?.body).toEqual({ refreshToken: tokens.refreshToken });
});

it('continues with the stored refresh token when its successor cannot be stored', async () => {
  const { api, clock, device, getUserRuntime } = await launchRuntime();
  const { httpClient, session } = getUserRuntime();
  const body = { refreshToken: session.refreshToken };
  jest.spyOn(device.tokenStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  for (let index = 0; index < 2; index += 1) {
    clock.advanceTime({ minutes: 15 });
    await fetchUser(httpClient);
  }

  expect(api.listRequests(REFRESH_ROUTE)).toMatchObject([{ body }, { body }]);
});

describe('after the session expired with a slip in the queue', () => {
  async function expireSession() {
    const runtime = await launchRuntime();
    runtime.clock.advanceTime({ days: 91 });
    runtime.api.setError(REFRESH_ROUTE, 'UNAUTHORIZED');
    await runtime.queueSlip();
    await runtime.restartRuntime();
    return runtime;
  }

  it('sends the slip when the same user signs in', async () => {
    const { api, getSessionState } = await expireSession();

    await getSessionState().signIn(buildTokens());
    await flushPromises();

    expect(api.slips.size).toBe(1);
  });

  it('does not give the slip to another user', async () => {
    const { api, getSessionState, getUploads } = await expireSession();

    await getSessionState().signIn(buildTokens('user-2'));
    await jest.runAllTimersAsync();

    expect(getUploads().items).toEqual([]);
    expect(api.listRequests('POST /media')).toEqual([]);
  });
});
