import { type Clock, systemClock } from '@hongdee/contract/dates';
import { createServerContext } from '@hongdee/server/context';
import type { EmailMessage } from '@hongdee/server/emails/email-sender';
import { createDirectoryStorage } from '@hongdee/server/media/directory-storage';
import { buildServer } from '@hongdee/server/server';
import { startWorker } from '@hongdee/server/worker/worker';
import { type LevelWithSilent, pino } from 'pino';

import { FakePushSender } from '../fakes/fake-senders';
import { DEV_JWT_SECRET } from '../fixtures/credentials';
import { seedDatabase } from '../seed/seed-database';

import { allowPreviewOrigin } from './preview-cors';

interface DevServer {
  apiUrl: string;
  stopServer: () => Promise<void>;
}

interface DevServerOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** A migrated database, from `prepareDatabase` or `createTemporaryDatabase`. */
  databaseUrl: string;
  mediaDirectory: string;
  onEmail: (message: EmailMessage) => void;
  /** The sample data is dated relative to this clock. */
  clock?: Clock;
  logLevel?: LevelWithSilent;
}

/** Seeds an empty database, then starts the real API and worker with fake senders. */
export async function startDevServer({
  databaseUrl,
  mediaDirectory,
  host,
  port,
  onEmail,
  clock = systemClock,
  logLevel = 'warn',
}: DevServerOptions): Promise<DevServer> {
  const logger = pino({ level: logLevel });
  const context = createServerContext({
    databaseUrl,
    clock,
    mediaStorage: createDirectoryStorage(mediaDirectory),
    jwtSecret: DEV_JWT_SECRET,
  });
  const app = buildServer(context, { logger });
  allowPreviewOrigin(app);
  app.addHook('onClose', () => context.database.destroy());

  let apiUrl: string;
  try {
    await seedDatabase(context, logger);
    apiUrl = await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw error;
  }

  const stopWorker = startWorker({
    ...context,
    logger,
    emailSender: { sendEmail: (message) => Promise.resolve(onEmail(message)) },
    pushSender: new FakePushSender(),
  });

  async function stopServer(): Promise<void> {
    await stopWorker();
    app.server.closeAllConnections();
    await app.close();
  }

  return { apiUrl, stopServer };
}
