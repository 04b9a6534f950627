// A test file that imports this module gets the database, media directory and listeners of a production process.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '@hongdee/dev/database';
import { afterAll } from 'vitest';

import { createConnectionPool, createDatabase } from '../database/connection';

import { startMockGateway } from './mock-gateway';
import { startSmtpListener } from './smtp-listener';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-media-'));
const gateway = await startMockGateway();

export const database = createDatabase(createConnectionPool(databaseUrl));
export const smtpListener = await startSmtpListener();

export const environment = {
  DATABASE_URL: databaseUrl,
  JWT_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: smtpListener.url,
  MAIL_FROM: 'no-reply@example.com',
  PUSH_GATEWAY_URL: gateway.url,
  MEDIA_DIRECTORY: mediaDirectory,
  PORT: '0',
};

afterAll(async () => {
  await Promise.all([smtpListener.stop(), gateway.stop(), database.destroy()]);
  await rm(mediaDirectory, { recursive: true });
  await dropDatabase();
});
