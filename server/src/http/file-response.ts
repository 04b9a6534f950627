import { finished } from 'node:stream/promises';

import type { FastifyReply } from 'fastify';

import { createCallerQueue } from '../rate-limits/caller-queue';

export const DOWNLOAD_CONCURRENCY_PER_CALLER = 4;

const enqueueDownload = createCallerQueue(DOWNLOAD_CONCURRENCY_PER_CALLER);

export interface FileResponse {
  content: Buffer;
  contentType: string;
}

/** A file stays in memory until its client has read it, so a caller's further downloads wait unloaded. */
export function sendFile(
  reply: FastifyReply,
  callerId: string,
  loadFile: () => Promise<FileResponse>,
): Promise<void> {
  return enqueueDownload(callerId, async () => {
    const { content, contentType } = await loadFile();
    reply.type(contentType).send(content);
    // `finished` rejects when the client disconnects, which also frees the file.
    await finished(reply.raw).catch(() => undefined);
  });
}
