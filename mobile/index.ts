import { systemClock } from '@hongdee/contract/dates';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createNativeCrashReporter } from './app/device/native/native-crash-reporter';
import { createNativeDevice } from './app/device/native/native-device';
import { createNativePushService } from './app/device/native/native-push-service';
import type { AppDependencies } from './app/runtime/app-runtime';

// First, so that it reports a failure of the statements below.
const crashReporter = createNativeCrashReporter();

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL.');

const dependencies: AppDependencies = {
  apiUrl,
  device: { ...createNativeDevice(), pushService: createNativePushService(), crashReporter },
  clock: systemClock,
};

registerRootComponent(() => createElement(App, { dependencies }));
