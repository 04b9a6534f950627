import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import type { FileStore } from '@/app/device/file-store';

/** Rejects when `operation` throws. Most of expo-file-system is synchronous, and `FileStore` is not. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function createNativeFileStore(rootDirectory: Directory): FileStore {
  async function writeFile(path: string, content: Uint8Array): Promise<string> {
    const file = new File(rootDirectory, path);
    const temporaryFile = new File(file.parentDirectory, `${randomUUID()}.tmp`);
    try {
      temporaryFile.create({ intermediates: true });
      temporaryFile.write(content);
      // On Android, a write that fills the disk can stop early without an error.
      if (temporaryFile.size !== content.byteLength) {
        throw new Error(`Only ${temporaryFile.size} of ${content.byteLength} bytes were written.`);
      }
      await temporaryFile.move(file, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    return file.uri;
  }

  return {
    writeFile,

    copyFile: async (sourceUri, path) => writeFile(path, await new File(sourceUri).bytes()),

    findFileUri: (path) =>
      runAsync(() => {
        const file = new File(rootDirectory, path);
        return file.exists ? file.uri : null;
      }),

    deleteDirectory: (path) =>
      runAsync(() => {
        const directory = new Directory(rootDirectory, path);
        if (directory.exists) directory.delete();
      }),

    buildUploadBody: (path) =>
      runAsync(() => {
        const { uri, name } = new File(rootDirectory, path);
        const body = new FormData();
        // React Native streams a `{uri}` part from disk. The DOM's type of `append` does not include it.
        body.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
        return body;
      }),
  };
}
