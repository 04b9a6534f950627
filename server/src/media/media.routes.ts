import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from '@hongdee/contract/limits';
import {
  mediaFileSchema,
  mediaParamsSchema,
  tenantUploadQuerySchema,
  uploadedMediaSchema,
} from '@hongdee/contract/schemas/media';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { sendFile } from '../http/file-response';

import { getMediaFile } from './media-download.service';
import { storeUpload } from './media-upload.service';
import { getIncomingFile } from './multipart-upload';

export function registerMediaRoutes(app: AppInstance, context: ServerContext): void {
  app.post(
    '/media',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'Upload a slip or a repair photo',
        description: `JPEG or PNG, at most ${MAX_IMAGE_BYTES} bytes and ${MAX_IMAGE_SIDE_PIXELS} pixels per side.`,
        querystring: tenantUploadQuerySchema,
        consumes: ['multipart/form-data'],
        response: { 201: uploadedMediaSchema },
      },
    },
    async (request, reply) => {
      const { propertyId, userId } = request.tenancy;
      const file = getIncomingFile(request, MAX_IMAGE_BYTES);
      await context.rateLimiter.consumePoint('uploadsPerUser', userId);
      const upload = { file, purpose: request.query.purpose, propertyId, uploaderUserId: userId };
      return reply.status(201).send(await storeUpload(context, upload, request.log));
    },
  );

  app.get(
    '/media/*',
    {
      config: { access: 'history' },
      schema: {
        summary: "Download one of the user's files",
        description: 'After a tenancy ends, only its slips and meter photos stay readable.',
        params: mediaParamsSchema,
        response: { 200: mediaFileSchema },
      },
    },
    (request, reply) => {
      const reader = { userId: request.session.userId, tenancy: request.tenancy };
      return sendFile(reply, reader.userId, () => getMediaFile(context, reader, request.params['*']));
    },
  );
}
