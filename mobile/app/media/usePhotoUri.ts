import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/app/queries/query-state';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';

import { loadMediaFile } from './media-files';

/** A file on the server, or one in the document directory that has not been sent yet. */
export type PhotoSource = { mediaKey: string } | { documentPath: string };

export function usePhotoUri(source: PhotoSource): QueryState<string | null> {
  const { device } = useAppRuntime();
  const userRuntime = useUserRuntime();
  return useQuery({
    queryKey: ['photo', source],
    queryFn: () =>
      'mediaKey' in source
        ? loadMediaFile(userRuntime, device.cacheFiles, source.mediaKey)
        : device.documentFiles.findFileUri(source.documentPath),
  });
}
