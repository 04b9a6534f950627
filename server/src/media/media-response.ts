import type { FastifyReply } from 'fastify';

import type { MediaFile } from './media-download.service';

/** `Vary` keeps a phone's HTTP cache from serving the file to the next user who signs in. */
export function sendMediaFile(reply: FastifyReply, { content, contentType }: MediaFile): FastifyReply {
  return reply
    .type(contentType)
    .headers({ 'Cache-Control': 'private, max-age=3600', Vary: 'Authorization' })
    .send(content);
}
