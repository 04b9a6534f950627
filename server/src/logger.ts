import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/**
 * Logs a fixed set of fields, because libraries attach statements, headers and raw requests to their errors.
 * MySQL quotes column values in its messages, so its errors are logged by code alone.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: 'sqlState' in error ? undefined : error.message,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern, because a URL can contain a property code or whatever a client puts in a query. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** Writes JSON lines, to stdout by default. Fastify adds `reqId` to each line of a request. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
