import { ApiError } from '../http/api-error';

/** Stores files by key. Each method rejects with `SERVICE_UNAVAILABLE` when the storage cannot be reached. */
export interface MediaStorage {
  writeFile: (key: string, content: Buffer, contentType: string) => Promise<void>;
  /** Resolves to `undefined` for an unknown key. */
  readFile: (key: string) => Promise<Buffer | undefined>;
  /** Succeeds for an unknown key. */
  deleteFile: (key: string) => Promise<void>;
}

const STORAGE_TIMEOUT_MS = 3000;

/**
 * Rejects with `SERVICE_UNAVAILABLE` when `operation` fails or times out. The timeout does not wait for
 * `operation` to react to `abortSignal`, because a system call on a stalled mount cannot be aborted.
 */
export async function runStorageOperation<Result>(
  operation: (abortSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The storage operation timed out after ${STORAGE_TIMEOUT_MS} ms.`));
      abortController.abort();
    }, STORAGE_TIMEOUT_MS);
  });

  try {
    return await Promise.race([operation(abortController.signal), timeout]);
  } catch (cause) {
    throw new ApiError('SERVICE_UNAVAILABLE', 'The media storage is unavailable.', { cause });
  } finally {
    clearTimeout(timer);
  }
}
