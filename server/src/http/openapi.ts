import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@hongdee/contract/schemas/common';
import { uploadBodySchema } from '@hongdee/contract/schemas/media';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';

import type { AccessLevel } from './access';
import type { AppInstance } from './app-instance';

function getSecurityRequirements(access: AccessLevel | undefined): Record<string, string[]>[] {
  if (access === 'public') return [];
  return access === 'management' ? [{ apiKey: [] }] : [{ accessToken: [] }];
}

/** Adds what every route shares: its tag, its credential and the error response. */
const transformRoute: SwaggerTransform = (document) => {
  const access = document.route.config?.access;
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...document.schema,
      // An upload route declares no body schema, because its handler reads the body.
      body: document.schema.consumes?.includes('multipart/form-data')
        ? uploadBodySchema
        : document.schema.body,
      tags: [access === 'management' ? 'Management' : 'Tenant'],
      security: getSecurityRequirements(access),
      response: { ...(document.schema.response as object), default: errorResponseSchema },
    },
  });
};

/** @fastify/swagger marks every request body as required. One whose schema allows null may be omitted. */
function markOptionalBodies(document: OpenAPIV3_1.Document): OpenAPIV3_1.Document {
  for (const pathItem of Object.values(document.paths ?? {})) {
    const body = pathItem?.post?.requestBody as OpenAPIV3_1.RequestBodyObject | undefined;
    const schema = body?.content['application/json']?.schema as { anyOf?: { type?: string }[] } | undefined;
    const isNullable = schema?.anyOf?.some((option) => option.type === 'null');
    if (body && isNullable) body.required = false;
  }
  return document;
}

/** Serves `/openapi.json`. It documents the routes that are registered after this call. */
export async function registerOpenApi(app: AppInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hongdee API', version: '1.0.0' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          apiKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: transformRoute,
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    markOptionalBodies(app.swagger() as OpenAPIV3_1.Document),
  );
}
