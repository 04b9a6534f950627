import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../http/api-error';

/** Allows for boundaries, part headers and a few text fields, which are ignored. */
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

const uploadBodySchema = z.object({
  file: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), 'Must be a file part of the multipart body.')
    .meta({ type: 'string', format: 'binary' }),
});

/** The part of a route schema that describes the body of `createUploadParser`. */
export const UPLOAD_REQUEST_SCHEMA = { consumes: ['multipart/form-data'], body: uploadBodySchema };

async function readFileParts(request: FastifyRequest, maxFileBytes: number): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  for await (const part of request.files({ limits: { ...MULTIPART_LIMITS, fileSize: maxFileBytes } })) {
    files[part.fieldname] = await part.toBuffer();
  }
  return files;
}

function createFileSizeError(maxFileBytes: number): ApiError {
  return new ApiError('PAYLOAD_TOO_LARGE', `The file must have at most ${maxFileBytes} bytes.`);
}

/** Returns a `preValidation` hook that reads the request's file into `request.body`. */
export function createUploadParser(maxFileBytes: number): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (!request.isMultipart()) {
      throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be multipart/form-data.');
    }
    if (Number(request.headers['content-length']) > maxFileBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
      throw createFileSizeError(maxFileBytes);
    }

    try {
      request.body = await readFileParts(request, maxFileBytes);
    } catch (cause) {
      if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
        throw createFileSizeError(maxFileBytes);
      }
      throw new ApiError(
        'VALIDATION_FAILED',
        `The body must be well-formed multipart/form-data with one file and at most ${MULTIPART_LIMITS.fields} text fields.`,
        { cause },
      );
    }
  };
}
