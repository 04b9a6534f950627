import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaStorage } from './media-storage';

export function createDirectoryStorage(rootDirectory: string): MediaStorage {
  return {
    async writeFile(key, content) {
      const filePath = path.join(rootDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    readFile: (key) => readFile(path.join(rootDirectory, key)),
    deleteFile: (key) => rm(path.join(rootDirectory, key), { force: true }),
  };
}
