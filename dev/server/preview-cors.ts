import type { AppInstance } from '@hongdee/server/http/app-instance';

/**
 * Lets a page on another port of the API's own host, which is the browser preview, call the API.
 * The hook of @fastify/cors would run after the access check, so the page could not read a 401.
 */
export function allowPreviewOrigin(app: AppInstance): void {
  app.options('*', { schema: { hide: true } }, (_request, reply) => reply.status(204).send());

  app.addHook('onSend', (request, reply, _payload, done) => {
    const { origin } = request.headers;
    if (origin && URL.parse(origin)?.hostname === request.hostname) {
      reply.headers({
        'Access-Control-Allow-Origin': origin,
        'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
        'Access-Control-Allow-Headers': 'Authorization, Content-Type',
      });
    }
    done();
  });
}
