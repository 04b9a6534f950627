import type { Locale } from '@hongdee/contract/locales';
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { focusManager } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { App } from '@/app/App';
import { writeJson } from '@/app/device/key-value-storage';
import { SESSION_STORAGE_KEY } from '@/app/store/sessionStore';

import { USER_ID } from './builders';
import { FakeApi, throwNetworkError } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';

// Longer than the throttle of the cache's writes to storage.
const CACHE_WRITE_DELAY_MS = 250;

interface RenderOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  device: FakeDevice;
  clock: FakeClock;
}

/** Renders the whole app. Requests fail while the device is offline. */
export async function renderApp({ httpAdapter, ...options }: RenderOptions) {
  const { device, clock } = options;
  const sendRequest: AxiosAdapter = async (config) =>
    device.networkMonitor.isOnline ? httpAdapter(config) : throwNetworkError();
  const app = <App dependencies={{ ...options, httpAdapter: sendRequest }} />;
  await renderAsync(app);

  /** Keeps the device's storage and files. `whileStopped` runs between the exit and the next launch. */
  async function restartApp(whileStopped?: () => unknown) {
    await act(() => new Promise((resolve) => setTimeout(resolve, CACHE_WRITE_DELAY_MS)));
    await screen.unmountAsync();
    await whileStopped?.();
    await renderAsync(app);
  }

  function setOnline(isOnline: boolean) {
    return act(async () => device.networkMonitor.setOnline(isOnline));
  }

  return { device, clock, restartApp, setOnline };
}

/** Moves the app to the background and back. */
export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

interface LaunchOptions {
  api?: FakeApi;
  device?: FakeDevice;
  clock?: FakeClock;
  /** The fake phone's own language is English. */
  locale?: Locale;
  isSignedIn?: boolean;
}

/** Launches the app on a fake phone, against a fake API. */
export async function launchApp({
  api = new FakeApi(),
  device = createFakeDevice(),
  clock = new FakeClock(TEST_START_TIME),
  locale,
  isSignedIn = true,
}: LaunchOptions = {}) {
  if (isSignedIn)
    await writeJson(device.tokenStorage, SESSION_STORAGE_KEY, {
      userId: USER_ID,
      refreshToken: 'stored-refresh-token',
    });
  if (locale) await writeJson(device.storage, 'preferences', { state: { chosenLocale: locale }, version: 1 });
  return {
    api,
    ...(await renderApp({ apiUrl: 'https://api.example.com', httpAdapter: api.httpAdapter, device, clock })),
  };
}
