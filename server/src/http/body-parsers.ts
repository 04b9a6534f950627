import { ApiError } from './api-error';
import type { AppInstance } from './app-instance';

/** Accepts JSON, and an empty body of any type: many HTTP clients send a Content-Type with every POST. */
export function registerBodyParsers(app: AppInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });

  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else
      done(
        new ApiError(
          'UNSUPPORTED_MEDIA_TYPE',
          'Content-Type must be application/json, or multipart/form-data for an upload.',
        ),
      );
  });
}
