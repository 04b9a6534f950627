import type { TenantMediaPurpose, UploadedMedia } from '@hongdee/contract/schemas/media';

import { FILE_TIMEOUT_MS, type HttpClient } from './http-client';

interface UploadOptions {
  purpose: TenantMediaPurpose;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Resolves to the media key. */
export async function uploadMedia(
  httpClient: HttpClient,
  body: FormData,
  { purpose, signal, onProgress }: UploadOptions,
): Promise<string> {
  const response = await httpClient.postForm<UploadedMedia>('/media', body, {
    params: { purpose },
    signal,
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
  return response.data.key;
}

export async function fetchMedia(httpClient: HttpClient, mediaKey: string): Promise<Uint8Array> {
  const response = await httpClient.get<ArrayBuffer>(`/media/${mediaKey}`, {
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
