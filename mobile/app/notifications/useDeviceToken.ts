import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { DeviceServices, Unsubscribe } from '@/app/device/device-services';
import { runInBackground } from '@/app/runtime/error-reporting';
import { subscribeToResume } from '@/app/runtime/resume-events';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { TaskQueue } from '@/app/runtime/task-queue';
import { saveDevice } from '@/app/services/device.service';
import type { HttpClient } from '@/app/services/http-client';

import { usePushPermission } from './usePushPermission';

function startTokenSync({ pushService, crashReporter }: DeviceServices, httpClient: HttpClient): Unsubscribe {
  // One request at a time, so that an old token cannot overwrite a new one.
  const requests = new TaskQueue();
  let savedToken: string | null = null;

  function postToken(token: string): void {
    const request = requests.runTask(async () => {
      if (token === savedToken) return;
      await saveDevice(httpClient, { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
      savedToken = token;
    });
    runInBackground(crashReporter, request);
  }

  function registerDevice(): void {
    // It fails while offline and on a phone without Google Play services. Neither is a crash.
    pushService.register().then(postToken, () => undefined);
  }

  const unsubscribeFromToken = pushService.onTokenChange(postToken);
  const unsubscribeFromResume = subscribeToResume(registerDevice);
  registerDevice();
  return () => {
    unsubscribeFromToken();
    unsubscribeFromResume();
  };
}

/** Posts the token now, when it changes and when the permission changes. A failure is retried on resume. */
export function useDeviceToken(): void {
  const { device } = useAppRuntime();
  const { httpClient } = useUserRuntime();
  const permission = usePushPermission();

  useEffect(() => {
    if (permission !== undefined) return startTokenSync(device, httpClient);
  }, [device, httpClient, permission]);
}
