import type { FastifyRequest } from 'fastify';

import { ApiError, createValidationError } from '../http/api-error';

/** Allows for boundaries, part headers and a few text fields, which are ignored. */
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

/** The `file` field of a multipart body that has not been read yet. */
export interface IncomingFile {
  maxByteCount: number;
  readContent: () => Promise<Buffer>;
}

function createFileSizeError(maxFileBytes: number): ApiError {
  return new ApiError('PAYLOAD_TOO_LARGE', `The file must have at most ${maxFileBytes} bytes.`);
}

async function readFileParts(request: FastifyRequest, maxFileBytes: number): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  try {
    for await (const part of request.files({ limits: { ...MULTIPART_LIMITS, fileSize: maxFileBytes } })) {
      files[part.fieldname] = await part.toBuffer();
    }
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
  return files;
}

async function readFileField(request: FastifyRequest, maxFileBytes: number): Promise<Buffer> {
  // @fastify/multipart never finishes reading a request that has already closed.
  if (request.raw.destroyed)
    throw createValidationError({ body: 'The connection closed before it was read.' });

  const { file } = await readFileParts(request, maxFileBytes);
  if (!file) throw createValidationError({ file: 'Must be a file part of the multipart body.' });
  return file;
}

/** Checks only the headers, so that memory can be reserved before the body is read. */
export function getIncomingFile(request: FastifyRequest, maxFileBytes: number): IncomingFile {
  if (!request.isMultipart()) {
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be multipart/form-data.');
  }
  const bodyByteCount = Number(request.headers['content-length'] ?? maxFileBytes);
  if (bodyByteCount > maxFileBytes + MAX_MULTIPART_OVERHEAD_BYTES) throw createFileSizeError(maxFileBytes);

  return {
    maxByteCount: Math.min(bodyByteCount, maxFileBytes),
    readContent: () => readFileField(request, maxFileBytes),
  };
}
