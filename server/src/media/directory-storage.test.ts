import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, onTestFinished } from 'vitest';

import { createDirectoryStorage } from './directory-storage';
import { defineStorageTests, defineUnavailableStorageTests } from './testing/storage-suite';

/** Returns the path of a directory that does not exist yet. */
async function createRootPath() {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-storage-'));
  onTestFinished(() => rm(parentDirectory, { recursive: true }));
  return path.join(parentDirectory, 'media');
}

describe('directory storage', () => {
  defineStorageTests(async () => createDirectoryStorage(await createRootPath()));
});

describe('directory storage whose root has disappeared', () => {
  defineUnavailableStorageTests(async () => {
    const rootDirectory = await createRootPath();
    const storage = createDirectoryStorage(rootDirectory);
    await rm(rootDirectory, { recursive: true });
    return storage;
  });
});
