import { z } from 'zod';

import { parseMysqlUrl } from './database/mysql-url';
import { StartupError } from './startup';

const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

type Environment = Record<string, string | undefined>;

const requiredSchema = z.string('is required.');
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function parseUrl(value: string, protocols: string[]): URL | undefined {
  const url = URL.parse(value);
  return url?.hostname && protocols.includes(url.protocol) ? url : undefined;
}

function hasDatabaseName(url: URL | undefined): boolean {
  return /^\/[^/]+$/.test(url?.pathname ?? '');
}

/** `fetch` refuses a URL with a login, and quotes the password in its error. */
function isHttpUrl(value: string): boolean {
  const url = parseUrl(value, ['http:', 'https:']);
  return url?.username === '' && url.password === '';
}

function isMailbox(value: string): boolean {
  return z.regexes.html5Email.test(/<(.*)>$/.exec(value)?.[1] ?? value);
}

function isProxyList(value: string): boolean {
  return value.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

const httpUrlSchema = requiredSchema.refine(isHttpUrl, 'must be an http:// or https:// URL without a login.');

const databaseSchema = z.object({
  DATABASE_URL: requiredSchema
    .transform(parseMysqlUrl)
    .refine(hasDatabaseName, 'must have the form mysql://user:password@host:port/database.')
    .transform(String),
});

const serverSchema = databaseSchema.extend({
  JWT_SECRET: requiredSchema.min(
    MIN_JWT_SECRET_LENGTH,
    `must have at least ${MIN_JWT_SECRET_LENGTH} characters.`,
  ),
  SMTP_URL: requiredSchema.refine(
    (value) => parseUrl(value, ['smtp:', 'smtps:']) !== undefined,
    'must be an smtp:// or smtps:// URL.',
  ),
  MAIL_FROM: requiredSchema.refine(
    isMailbox,
    'must have the form "user@example.com" or "Name <user@example.com>".',
  ),
  PUSH_GATEWAY_URL: httpUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
      `must be an integer from 0 to ${MAX_PORT}.`,
    )
    .transform(Number)
    .default(3000),
  TRUST_PROXY: z
    .union([
      z.stringbool({ truthy: ['true'], falsy: ['false'] }),
      z
        .string()
        .refine(isProxyList, 'must be true, false, or IP addresses and CIDR ranges separated by commas.'),
    ])
    .default(false),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}.`).default('info'),
});

const s3Schema = z.object({
  S3_BUCKET: requiredSchema,
  S3_REGION: requiredSchema,
  S3_ACCESS_KEY_ID: requiredSchema,
  S3_SECRET_ACCESS_KEY: requiredSchema,
  S3_ENDPOINT: httpUrlSchema.optional(),
});

const serverWithS3Schema = serverSchema.extend({
  ...s3Schema.shape,
  MEDIA_DIRECTORY: z.never('must not be set together with the S3_* variables.').optional(),
});

const serverWithDirectorySchema = serverSchema.extend({
  MEDIA_DIRECTORY: z.string(
    'is required, unless S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are set.',
  ),
});

export type ServerConfig = z.output<typeof serverWithS3Schema | typeof serverWithDirectorySchema>;

/** Trims each value, and treats a blank one as unset. */
function getVariable(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

/** Throws a `StartupError` with one line per invalid variable. No line contains a value. */
function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.keys(schema.shape).map((name) => [name, getVariable(environment, name)]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'),
  );
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const hasS3Variable = Object.keys(s3Schema.shape).some((name) => getVariable(environment, name));
  return parseEnvironment(hasS3Variable ? serverWithS3Schema : serverWithDirectorySchema, environment);
}
