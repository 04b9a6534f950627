import fastJson, { type AnySchema } from 'fast-json-stringify';
import { z } from 'zod';

/**
 * Compiles a response schema to a serializer that writes only the declared fields, so a handler may
 * return a row with internal columns. The OpenAPI 3.0 form marks a field as `nullable`; the default
 * `anyOf` form would run a validator for each value.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  return fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0', io: 'input' }) as AnySchema);
}
