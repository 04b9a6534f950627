// The production entry point: the API and the worker in one process.
import { systemClock } from '@hongdee/contract/dates';
import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

import { parseServerConfig, type ServerConfig } from './config';
import { createServerContext } from './context';
import { createSmtpSender } from './emails/smtp-sender';
import type { AppInstance } from './http/app-instance';
import { createLogger } from './logger';
import { createDirectoryStorage } from './media/directory-storage';
import type { MediaStorage } from './media/media-storage';
import { createS3Storage } from './media/s3-storage';
import { createGatewaySender } from './notifications/gateway-sender';
import { buildServer } from './server';
import { assertDatabaseMigrated, assertDatabaseReachable, exitOnStartupError, StartupError } from './startup';
import { startWorker } from './worker/worker';

/** Longer than the senders' timeouts, so that the worker can record its last batch. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function openMediaDirectory(directory: string): MediaStorage {
  try {
    return createDirectoryStorage(directory);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot create directory ${directory} (${code}). Check MEDIA_DIRECTORY.`);
  }
}

function createMediaStorage(config: ServerConfig): MediaStorage {
  if (config.MEDIA_DIRECTORY !== undefined) return openMediaDirectory(config.MEDIA_DIRECTORY);
  return createS3Storage({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    endpoint: config.S3_ENDPOINT,
  });
}

async function startListening(app: AppInstance, { HOST, PORT }: ServerConfig): Promise<void> {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`);
  }
}

/** Calls `stopServer` once, after a signal or an unhandled error, and then ends the process. */
function registerShutdown(logger: Logger, stopServer: () => Promise<void>): void {
  const options = {
    delay: SHUTDOWN_TIMEOUT_MS,
    logger: { error: (error: unknown) => logger.error({ err: error }, 'The shutdown failed.') },
    // closeWithGrace exits at once on a second signal. Ctrl-C and systemd deliver these twice: directly,
    // and through npm.
    skip: [...STOP_SIGNALS],
  };
  const shutdown = closeWithGrace(options, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an unhandled error.');
    else logger.info('Shutting down.');
    await stopServer();
  });
  const firstSignal = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  void firstSignal.then(() => shutdown.close());
}

async function main(): Promise<void> {
  const config = parseServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const context = createServerContext({
    databaseUrl: config.DATABASE_URL,
    clock: systemClock,
    mediaStorage: createMediaStorage(config),
    jwtSecret: config.JWT_SECRET,
  });
  await assertDatabaseReachable(context.database, config.DATABASE_URL);
  await assertDatabaseMigrated(context.database);

  const app = buildServer(context, { logger, trustProxy: config.TRUST_PROXY });
  await app.ready();
  const stopWorker = startWorker({
    ...context,
    logger,
    emailSender: createSmtpSender({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    pushSender: createGatewaySender({ gatewayUrl: config.PUSH_GATEWAY_URL }),
  });

  registerShutdown(logger, async () => {
    // `close` ends only the idle connections. This ends each of the others after its response.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), stopWorker()]);
    await context.database.destroy();
  });
  await startListening(app, config);
}

await main().catch(exitOnStartupError);
