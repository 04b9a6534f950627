import type { CrashReporter } from '@/app/device/crash-reporter';
import { AppError } from '@/app/services/app-error';

export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof AppError)) crashReporter.recordError(error);
}

/** For work that no screen waits for and that a later launch, reconnect or return to the foreground repeats. */
export function runInBackground(crashReporter: CrashReporter, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportUnexpectedError(crashReporter, error));
}
