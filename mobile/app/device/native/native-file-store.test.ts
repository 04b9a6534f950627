import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { createNativeFileStore } from './native-file-store';

const CONTENT = new Uint8Array([1, 2, 3]);

function createFileStore() {
  const rootDirectory = new Directory(Paths.document, randomUUID());
  return { rootDirectory, fileStore: createNativeFileStore(rootDirectory) };
}

afterEach(() => jest.restoreAllMocks());

it('creates missing parent directories', async () => {
  const { fileStore } = createFileStore();

  const uri = await fileStore.writeFile('user/slips/0.jpg', CONTENT);

  expect(await fileStore.findFileUri('user/slips/0.jpg')).toBe(uri);
});

it('replaces an existing file', async () => {
  const { fileStore } = createFileStore();
  await fileStore.writeFile('0.jpg', new Uint8Array([9]));

  const uri = await fileStore.writeFile('0.jpg', CONTENT);

  expect(await new File(uri).bytes()).toEqual(CONTENT);
});

it('keeps a copy after its source is deleted', async () => {
  const { fileStore } = createFileStore();
  const uri = await fileStore.copyFile(await fileStore.writeFile('source/0.jpg', CONTENT), 'copy/0.jpg');

  await fileStore.deleteDirectory('source');

  expect(await fileStore.findFileUri('source/0.jpg')).toBeNull();
  expect(await new File(uri).bytes()).toEqual(CONTENT);
});

it('leaves no file when the disk is full', async () => {
  const { fileStore, rootDirectory } = createFileStore();
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeFile('0.jpg', CONTENT)).rejects.toThrow('ENOSPC');

  expect(rootDirectory.list()).toEqual([]);
});

it('rejects a write that stops early without an error', async () => {
  const { fileStore } = createFileStore();
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {});

  await expect(fileStore.writeFile('0.jpg', CONTENT)).rejects.toThrow('Only 0 of 3 bytes');
});

it('deletes a directory that does not exist without an error', async () => {
  await expect(createFileStore().fileStore.deleteDirectory('missing')).resolves.toBeUndefined();
});

it('builds an upload part with the name and type that Android requires', async () => {
  const { fileStore } = createFileStore();
  const uri = await fileStore.writeFile('slips/0.jpg', CONTENT);
  const appendPart = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});

  await fileStore.buildUploadBody('slips/0.jpg');

  expect(appendPart).toHaveBeenCalledWith('file', { uri, name: '0.jpg', type: 'image/jpeg' });
});
