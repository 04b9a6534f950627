import { ApiError } from '../http/api-error';

/** Stores files by key. Each method rejects with `SERVICE_UNAVAILABLE` when the storage cannot be reached. */
export interface MediaStorage {
  writeFile: (key: string, content: Buffer, contentType: string) => Promise<void>;
  /** Resolves to `undefined` for an unknown key. */
  readFile: (key: string) => Promise<Buffer | undefined>;
  /** Succeeds for an unknown key. */
  deleteFile: (key: string) => Promise<void>;
}

/** Rejects with `SERVICE_UNAVAILABLE` when `operation` fails. */
export async function runStorageOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new ApiError('SERVICE_UNAVAILABLE', 'The media storage is unavailable.', { cause });
  }
}
