// Runs the app's session, cache and upload queue without rendering. Importing it turns on fake timers.
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';

import { type AppDependencies, type AppRuntime, createAppRuntime } from '@/app/runtime/app-runtime';

import { buildTokens } from './builders';
import { type FakeApi, throwNetworkError } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { buildSlipPayload, UploadApi } from './upload-builders';

let currentRuntime: AppRuntime | undefined;

beforeEach(() => jest.useFakeTimers({ timerLimit: 1000 }));
afterEach(() => currentRuntime?.stopRuntime());

export function createDependencies(api: FakeApi, device: FakeDevice) {
  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: async (config) =>
      device.networkMonitor.isOnline ? api.httpAdapter(config) : throwNetworkError(),
    device,
    clock: new FakeClock(TEST_START_TIME),
  } satisfies AppDependencies;
}

/** Lets all work finish that does not wait for a timer. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function resolveAfter<Value>(delayMs: number, getValue: () => Value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs)).then(getValue);
}

/** Starts with the default user signed in. */
export async function launchRuntime() {
  const api = new UploadApi();
  const device = createFakeDevice();
  const dependencies = createDependencies(api, device);
  const getSessionState = () => currentRuntime!.sessionStore.getState();
  const getUserRuntime = () => getSessionState().userRuntime!;
  const stopRuntime = () => currentRuntime!.stopRuntime();

  async function restartRuntime(whileStopped?: () => unknown) {
    await stopRuntime();
    await whileStopped?.();
    currentRuntime = await createAppRuntime(dependencies);
    await flushPromises();
  }

  async function setOnline(isOnline: boolean) {
    device.networkMonitor.setOnline(isOnline);
    await flushPromises();
  }

  /** Resolves after the first attempt to send it. */
  async function queueSlip() {
    await getUserRuntime().uploadQueue.addItem(buildSlipPayload(), [device.addPhoto()]);
    await flushPromises();
  }

  currentRuntime = await createAppRuntime(dependencies);
  await getSessionState().signIn(buildTokens());
  await flushPromises();
  return {
    api,
    device,
    clock: dependencies.clock,
    getSessionState,
    getUserRuntime,
    getUploads: () => getUserRuntime().uploadQueue.store.getState(),
    stopRuntime,
    restartRuntime,
    setOnline,
    queueSlip,
  };
}
