import { isUtf8 } from 'node:buffer';

import { ApiError, createValidationError } from './api-error';
import type { AppInstance } from './app-instance';

const CONTENT_TYPE_MESSAGE = 'Content-Type must be application/json, or multipart/form-data for an upload.';
/** The deepest valid body, a bill with its lines, has 3 levels. */
export const MAX_JSON_DEPTH = 10;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Accepts JSON, and an empty body of any type: many HTTP clients send a Content-Type with every POST. */
export function registerBodyParsers(app: AppInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) done(null, undefined);
    else if (isUtf8(body)) void parseJson(request, body.toString(), done);
    else done(createValidationError({ body: 'Must be encoded as UTF-8, not as Windows-874 or UTF-16.' }));
  });

  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) done(null, undefined);
    else done(new ApiError('UNSUPPORTED_MEDIA_TYPE', CONTENT_TYPE_MESSAGE));
  });

  app.addHook('preValidation', (request, reply, done) => {
    if (!exceedsDepth(request.body, MAX_JSON_DEPTH)) done();
    else done(createValidationError({ body: `Must have at most ${MAX_JSON_DEPTH} levels of nesting.` }));
  });
}
