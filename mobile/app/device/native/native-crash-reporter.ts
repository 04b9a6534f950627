import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/app/device/crash-reporter';
import { reportUnexpectedError } from '@/app/runtime/error-reporting';

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
};

/** Also starts to report uncaught errors and unhandled rejections. The SDK stores and retries reports. */
export function createNativeCrashReporter(): CrashReporter {
  // The first call installs the SDK's global error handler.
  const crashlytics = getCrashlytics();

  const crashReporter: CrashReporter = {
    recordError(error) {
      // The SDK ignores other values. Their content could be the user's data, so only the type is sent.
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown.`),
      );
    },
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
  };

  // The SDK tracks only the rejections of the `promise` polyfill, which the app does not use on Hermes.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reportUnexpectedError(crashReporter, error),
  });

  return crashReporter;
}
