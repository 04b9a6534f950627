import type { ErrorCode } from '@hongdee/contract/errors';

interface ApiErrorOptions extends ErrorOptions {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An error with a `code` for the app and a `message` for the programmer. The code sets the HTTP status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** `fields` maps the path of each invalid field to its message. */
export function createValidationError(fields: Record<string, string>): ApiError {
  const messages = Object.entries(fields).map(([path, message]) => `${path}: ${message}`);
  return new ApiError('VALIDATION_FAILED', messages.join(' '), { fields });
}

/** Returns `resource`, or throws the 404 for an unknown or foreign resource named by `description`. */
export function requireFound<Resource>(resource: Resource | undefined, description: string): Resource {
  if (resource === undefined) throw new ApiError('NOT_FOUND', `${description} does not exist.`);
  return resource;
}
