import { MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import {
  managementUploadQuerySchema,
  mediaFileSchema,
  mediaParamsSchema,
  uploadedMediaSchema,
} from '@hongdee/contract/schemas/media';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { sendFile } from '../http/file-response';

import { getMediaFile } from './media-download.service';
import { storeUpload } from './media-upload.service';
import { getIncomingFile } from './multipart-upload';

export function registerMediaManagementRoutes(app: AppInstance, context: ServerContext): void {
  app.post(
    '/management/media',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Upload a package photo, a meter photo or a lease file',
        description: `JPEG or PNG, or PDF for a lease; at most ${MAX_MANAGEMENT_FILE_BYTES} bytes. Images are downscaled.`,
        querystring: managementUploadQuerySchema,
        consumes: ['multipart/form-data'],
        response: { 201: uploadedMediaSchema },
      },
    },
    async (request, reply) => {
      const { propertyId } = request.property;
      const file = getIncomingFile(request, MAX_MANAGEMENT_FILE_BYTES);
      await context.rateLimiter.consumePoint('uploadsPerProperty', propertyId);
      const upload = { file, purpose: request.query.purpose, propertyId, uploaderUserId: null };
      return reply.status(201).send(await storeUpload(context, upload, request.log));
    },
  );

  app.get(
    '/management/media/*',
    {
      config: { access: 'management' },
      schema: {
        summary: "Download one of the property's files",
        params: mediaParamsSchema,
        response: { 200: mediaFileSchema },
      },
    },
    ({ property, params }, reply) =>
      sendFile(reply, property.propertyId, () => getMediaFile(context, property, params['*'])),
  );
}
