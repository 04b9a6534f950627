import type { FileStore } from '@/app/device/file-store';

import { fetchBlob } from './blobs';

function getContentType(path: string): string {
  if (path.endsWith('.pdf')) return 'application/pdf';
  return path.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

function getCacheUrl(path: string): string {
  return `${location.origin}/${encodeURIComponent(path)}`;
}

/** The fragment makes the URI end with the file's name, as a file URI does. */
function createFileUri(path: string, blob: Blob): string {
  return `${URL.createObjectURL(blob)}#/${encodeURI(path)}`;
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStore(cacheName: string): FileStore {
  async function readBlob(path: string): Promise<Blob | undefined> {
    return (await caches.match(getCacheUrl(path), { cacheName }))?.blob();
  }

  async function writeBlob(path: string, content: BlobPart): Promise<string> {
    const blob = new Blob([content], { type: getContentType(path) });
    const cache = await caches.open(cacheName);
    await cache.put(getCacheUrl(path), new Response(blob));
    return createFileUri(path, blob);
  }

  return {
    copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    writeFile: (path, content) => writeBlob(path, new Uint8Array(content)),

    async findFileUri(path) {
      const blob = await readBlob(path);
      return blob ? createFileUri(path, blob) : null;
    },

    async deleteDirectory(path) {
      const urlPrefix = getCacheUrl(path.replace(/\/?$/, '/'));
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        if (request.url.startsWith(urlPrefix)) await cache.delete(request);
      }
    },

    async buildUploadBody(path) {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`File ${path} does not exist in cache ${cacheName}.`);
      const body = new FormData();
      body.append('file', blob, 'photo.jpg');
      return body;
    },
  };
}
