import { ERROR_STATUS_CODES } from '@hongdee/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/errors';

import { ApiError, createValidationError } from './api-error';

const MAX_REPORTED_FIELD_COUNT = 20;

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields = error.validation.slice(0, MAX_REPORTED_FIELD_COUNT).map((issue): [string, string] => {
      const path = issue.instancePath.slice(1).replaceAll('/', '.');
      return [path === '' ? (error.validationContext ?? 'body') : path, issue.message ?? 'Invalid value.'];
    });
    return createValidationError(Object.fromEntries(fields));
  }
  if (isDatabaseUnavailableError(error))
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable.');
  if (error.statusCode === 413) return new ApiError('PAYLOAD_TOO_LARGE', error.message);
  if (error.statusCode === 415) return new ApiError('UNSUPPORTED_MEDIA_TYPE', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError('VALIDATION_FAILED', error.message);
  return new ApiError('INTERNAL_ERROR', 'The server failed to handle the request.');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields, retryAfterSeconds } = convertToApiError(error);
  const statusCode = ERROR_STATUS_CODES[code];
  if (statusCode >= 500) request.log.error({ err: error }, message);
  if (retryAfterSeconds !== undefined) reply.header('Retry-After', retryAfterSeconds);
  reply.status(statusCode).send({ code, message, fields });
}
