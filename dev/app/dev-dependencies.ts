import { systemClock } from '@hongdee/contract/dates';
import { focusManager } from '@tanstack/react-query';
import axios, { type AxiosAdapter } from 'axios';

import type { CrashReporter } from '@/app/device/crash-reporter';
import type { DeviceServices } from '@/app/device/device-services';
import type { AppDependencies } from '@/app/runtime/app-runtime';

import { PollingPushService } from './polling-push-service';

const POLL_INTERVAL_MS = 2000;

const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error('Crash report:', error),
  setUserId: (userId) => console.debug('Crash report user:', userId),
};

/** Completes a platform's services with the stand-ins for push and crash reports, and starts the polling. */
export function createDevDependencies(
  apiUrl: string,
  platformServices: Omit<DeviceServices, 'pushService' | 'crashReporter'>,
): { dependencies: AppDependencies; pushService: PollingPushService } {
  // A focus event makes the app refetch, and so renew its access token.
  const pushService = new PollingPushService(apiUrl, () => focusManager.onFocus());
  setInterval(() => void pushService.pollNotifications(), POLL_INTERVAL_MS);

  const sendRequest = axios.getAdapter('xhr');
  const httpAdapter: AxiosAdapter = (config) => {
    const authorization = config.headers.get('Authorization');
    if (typeof authorization === 'string') void pushService.setAuthorization(authorization);
    return sendRequest(config);
  };

  const device = { ...platformServices, pushService, crashReporter: consoleCrashReporter };
  return { dependencies: { apiUrl, httpAdapter, device, clock: systemClock }, pushService };
}
