// The behaviour that every implementation of MediaStorage shares.
import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { expect, it } from 'vitest';

import type { MediaStorage } from '../media-storage';

type StorageFactory = () => MediaStorage | Promise<MediaStorage>;

const CONTENT_TYPE = 'image/jpeg';
/** The app's timeout for an ordinary request. */
const MAX_FAILURE_DELAY_MS = 15_000;

function createKey() {
  return `slips/${randomUUID()}.jpg`;
}

async function writeRandomFile(storage: MediaStorage, byteCount = 100) {
  const file = { key: createKey(), content: randomBytes(byteCount) };
  await storage.writeFile(file.key, file.content, CONTENT_TYPE);
  return file;
}

export function defineStorageTests(createStorage: StorageFactory) {
  it.each([1, MAX_MANAGEMENT_FILE_BYTES])('reads back a file of %i bytes', async (byteCount) => {
    const storage = await createStorage();

    const { key, content } = await writeRandomFile(storage, byteCount);

    expect((await storage.readFile(key))?.equals(content)).toBe(true);
  });

  it('stores each of 20 concurrent writes', async () => {
    const storage = await createStorage();

    const files = await Promise.all(Array.from({ length: 20 }, () => writeRandomFile(storage)));

    for (const { key, content } of files) expect(await storage.readFile(key)).toEqual(content);
  });

  it('reads an unknown key as undefined', async () => {
    const storage = await createStorage();

    expect(await storage.readFile(createKey())).toBeUndefined();
  });

  it('deletes only the given key', async () => {
    const storage = await createStorage();
    const deletedFile = await writeRandomFile(storage);
    const otherFile = await writeRandomFile(storage);

    await storage.deleteFile(deletedFile.key);

    expect(await storage.readFile(deletedFile.key)).toBeUndefined();
    expect(await storage.readFile(otherFile.key)).toEqual(otherFile.content);
  });

  it('deletes an unknown key without an error', async () => {
    const storage = await createStorage();

    await expect(storage.deleteFile(createKey())).resolves.toBeUndefined();
  });
}

export function defineUnavailableStorageTests(createStorage: StorageFactory) {
  it.each(['writeFile', 'readFile', 'deleteFile'] as const)(
    'rejects %s with SERVICE_UNAVAILABLE within the timeout',
    async (method) => {
      const storage = await createStorage();
      const startTime = performance.now();

      const result = storage[method](createKey(), randomBytes(100), CONTENT_TYPE);

      await expect(result).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
      expect(performance.now() - startTime).toBeLessThan(MAX_FAILURE_DELAY_MS);
    },
  );
}
