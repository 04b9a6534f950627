import type { Clock } from '@hongdee/contract/dates';
import type { StoreApi } from 'zustand';

import type { DeviceServices } from '@/app/device/device-services';
import { createHttpClient, type HttpClient, type HttpOptions } from '@/app/services/http-client';
import { sendPendingLogouts } from '@/app/session/pending-logouts';
import { loadPreferenceStore, type PreferenceState } from '@/app/store/preferenceStore';
import { createSessionStore, type SessionState } from '@/app/store/sessionStore';
import { applyLocale } from '@/locales/i18n';

import { runInBackground } from './error-reporting';
import { connectResumeEvents, subscribeToResume } from './resume-events';

/** What an entry point passes to `<App>`. */
export interface AppDependencies extends HttpOptions {
  device: DeviceServices;
  clock: Clock;
}

/** The objects that live from launch to exit. */
export interface AppRuntime extends Pick<AppDependencies, 'device' | 'clock'> {
  /** Sends no access token. */
  publicHttpClient: HttpClient;
  preferenceStore: StoreApi<PreferenceState>;
  sessionStore: StoreApi<SessionState>;
  stopRuntime: () => Promise<void>;
}

/** Reads the phone's storage and waits for no request. */
export async function createAppRuntime(dependencies: AppDependencies): Promise<AppRuntime> {
  const { device, clock } = dependencies;
  const abortController = new AbortController();
  const publicHttpClient = createHttpClient(dependencies);
  publicHttpClient.defaults.signal = abortController.signal;
  const sessionStore = createSessionStore(dependencies, publicHttpClient);
  const preferenceStore = await loadPreferenceStore(device.storage);
  await sessionStore.getState().restoreSession();

  function retryLogouts(): void {
    runInBackground(device.crashReporter, sendPendingLogouts(device.tokenStorage, publicHttpClient));
  }

  const unsubscribeFunctions = [
    connectResumeEvents(device.networkMonitor),
    subscribeToResume(retryLogouts),
    preferenceStore.subscribe(({ chosenLocale }) => applyLocale(chosenLocale)),
  ];
  applyLocale(preferenceStore.getState().chosenLocale);
  retryLogouts();

  async function stopRuntime(): Promise<void> {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    abortController.abort();
    await sessionStore.getState().userRuntime?.stopRuntime();
  }

  return { device, clock, publicHttpClient, preferenceStore, sessionStore, stopRuntime };
}
