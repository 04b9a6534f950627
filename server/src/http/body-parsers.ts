import { isUtf8 } from 'node:buffer';

import { ApiError, createValidationError } from './api-error';
import type { AppInstance } from './app-instance';

const CONTENT_TYPE_MESSAGE = 'Content-Type must be application/json, or multipart/form-data for an upload.';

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
}
