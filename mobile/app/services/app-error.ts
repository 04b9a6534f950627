import type { ErrorCode } from '@hongdee/contract/errors';

/** The API's codes, and those of failures on the phone. Each has a message in `locales/`. */
export type AppErrorCode =
  ErrorCode | 'NETWORK_FAILED' | 'REQUEST_TIMED_OUT' | 'STORAGE_FAILED' | 'PHOTO_UNREADABLE';

/** An expected failure, which the app explains to the user and does not report as a crash. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** The HTTP status, when the API itself answered. */
  readonly status?: number;

  constructor(code: AppErrorCode, message: string, options: { status?: number; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = options.status;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'INTERNAL_ERROR';
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof AppError ? error.status : undefined;
}

/** For the `catch` of a write to the phone's storage, which fails when the disk is full. */
export function throwStorageError(cause: unknown): never {
  throw new AppError('STORAGE_FAILED', "A write to the phone's storage failed.", { cause });
}
