import type { FileStore } from '@/app/device/file-store';
import type { UserRuntime } from '@/app/runtime/user-runtime';
import { throwStorageError } from '@/app/services/app-error';
import { fetchMedia } from '@/app/services/media.service';
import { getMediaDirectory } from '@/app/session/user-data';

/** Resolves to the URI of the file in `fileStore`, after a download if it is not there. A key's content never changes. */
export async function loadMediaFile(
  { userId, httpClient }: UserRuntime,
  fileStore: FileStore,
  mediaKey: string,
): Promise<string> {
  const path = `${getMediaDirectory(userId)}/${mediaKey}`;
  const existingUri = await fileStore.findFileUri(path);
  return (
    existingUri ?? fileStore.writeFile(path, await fetchMedia(httpClient, mediaKey)).catch(throwStorageError)
  );
}
