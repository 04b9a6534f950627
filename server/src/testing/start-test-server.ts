import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '@hongdee/dev/database';
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { FakeEmailSender, FakePushSender } from '@hongdee/dev/fakes/fake-senders';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { pino } from 'pino';

import { createServerContext } from '../context';
import { createDirectoryStorage } from '../media/directory-storage';
import { buildServer } from '../server';

/** Starts the API on loopback, with its own database and media directory, a fake clock and fake senders. */
export async function startTestServer(logger = pino({ level: 'error' })) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-media-'));
  const clock = new FakeClock(TEST_START_TIME);
  const serverContext = createServerContext({
    databaseUrl,
    clock,
    mediaStorage: createDirectoryStorage(mediaDirectory),
    jwtSecret: randomBytes(32).toString('hex'),
  });
  const context = {
    ...serverContext,
    clock,
    logger,
    emailSender: new FakeEmailSender(),
    pushSender: new FakePushSender(),
  };
  const app = buildServer(context, { logger });
  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    await app.close();
    await context.database.destroy();
    await dropDatabase();
    await rm(mediaDirectory, { recursive: true });
  }

  return { app, apiUrl, context, stopServer };
}
