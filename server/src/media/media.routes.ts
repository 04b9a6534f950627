import { MAX_IMAGE_BYTES, MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import {
  managementUploadQuerySchema,
  type MediaPurpose,
  tenantUploadQuerySchema,
  type UploadedMedia,
  uploadedMediaSchema,
} from '@hongdee/contract/schemas/media';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { createId } from '../database/ids';
import { createValidationError, requireFound } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';

export function registerMediaRoutes(
  app: AppInstance,
  { database, clock, mediaStorage }: ServerContext,
): void {
  async function storeImage(
    request: FastifyRequest,
    fileSize: number,
    media: { purpose: MediaPurpose; propertyId: string; uploaderUserId?: string },
  ): Promise<UploadedMedia> {
    const part = await request.file({ limits: { fileSize } });
    if (!part) throw createValidationError({ file: 'Is required.' });
    const mediaKey = `${media.purpose}s/${createId()}.jpg`;
    const contentType = 'image/jpeg';
    const now = clock.now();
    await mediaStorage.writeFile(
      mediaKey,
      await sharp(await part.toBuffer())
        .jpeg()
        .toBuffer(),
      contentType,
    );
    await database
      .insertInto('media')
      .values({ ...media, mediaKey, contentType, createdAt: now, unreferencedSince: now })
      .execute();
    return { key: mediaKey };
  }

  app.post(
    '/media',
    {
      config: { access: 'tenancy' },
      schema: { querystring: tenantUploadQuerySchema, response: { 201: uploadedMediaSchema } },
    },
    async (request, reply) => {
      const { propertyId, userId } = request.tenancy;
      return reply.status(201).send(
        await storeImage(request, MAX_IMAGE_BYTES, {
          ...request.query,
          propertyId,
          uploaderUserId: userId,
        }),
      );
    },
  );

  app.post(
    '/management/media',
    {
      config: { access: 'management' },
      schema: { querystring: managementUploadQuerySchema, response: { 201: uploadedMediaSchema } },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(
          await storeImage(request, MAX_MANAGEMENT_FILE_BYTES, { ...request.query, ...request.property }),
        ),
  );

  app.get(
    '/media/*',
    { config: { access: 'history' }, schema: { params: z.object({ '*': z.string() }) } },
    async (request, reply) => {
      const mediaKey = request.params['*'];
      const reference = await database
        .selectFrom('media_references')
        .selectAll()
        .where('mediaKey', '=', mediaKey)
        .where('userId', '=', request.session.userId)
        .executeTakeFirst();
      requireFound(reference, `Media ${mediaKey}`);
      return reply.type('image/jpeg').send(await mediaStorage.readFile(mediaKey));
    },
  );
}
