import { mkdirSync } from 'node:fs';
import { access, mkdir, open, readFile, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type MediaStorage, runStorageOperation } from './media-storage';

const DIRECTORY_MODE = 0o750;
const OPERATION_TIMEOUT_MS = 6000;

/** Only stops waiting for `operation`, because a system call on a stalled mount cannot be aborted. */
function rejectOnTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The file operation timed out after ${OPERATION_TIMEOUT_MS} ms.`));
    }, OPERATION_TIMEOUT_MS);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Makes a created or deleted entry of `directory` survive a power failure. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function isMissingFileError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

/** Creates `rootDirectory` now. If it disappears later, the storage is unavailable and not empty. */
export function createDirectoryStorage(rootDirectory: string): MediaStorage {
  mkdirSync(rootDirectory, { recursive: true, mode: DIRECTORY_MODE });

  function runFileOperation<Result>(
    key: string,
    operation: (filePath: string) => Promise<Result>,
  ): Promise<Result> {
    const result = access(rootDirectory).then(() => operation(path.join(rootDirectory, key)));
    return runStorageOperation(() => rejectOnTimeout(result));
  }

  return {
    // Needs no temporary file: a key is written once, and nothing reads it before the write has finished.
    writeFile: (key, content) =>
      runFileOperation(key, async (filePath) => {
        const directory = path.dirname(filePath);
        const createdDirectory = await mkdir(directory, { recursive: true, mode: DIRECTORY_MODE });
        if (createdDirectory) await syncDirectory(rootDirectory);
        await writeFile(filePath, content, { flush: true });
        await syncDirectory(directory);
      }),

    readFile: (key) =>
      runFileOperation(key, async (filePath) => {
        try {
          return await readFile(filePath);
        } catch (error) {
          if (isMissingFileError(error)) return undefined;
          throw error;
        }
      }),

    deleteFile: (key) =>
      runFileOperation(key, async (filePath) => {
        try {
          await unlink(filePath);
          await syncDirectory(path.dirname(filePath));
        } catch (error) {
          if (!isMissingFileError(error)) throw error;
        }
      }),
  };
}
