import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { startDevServer } from '@hongdee/dev/server/dev-server';
import { prepareServerOptions } from '@hongdee/dev/testing/seeded-server';
import { createConnectionPool, createDatabase } from '@hongdee/server/database/connection';
import type { EmailMessage } from '@hongdee/server/emails/email-sender';
import { createProperty } from '@hongdee/server/properties/property.service';
import { fastify } from 'fastify';
import pRetry from 'p-retry';
import { chromium } from 'playwright-core';

const runCommand = promisify(execFile);

export type Preview = Awaited<ReturnType<typeof startPreview>>;

async function launchChromium() {
  const { stdout } = await runCommand('which', ['chromium']).catch(() => {
    throw new Error('No executable named chromium is on PATH.');
  });
  return chromium.launch({ executablePath: stdout.trim() });
}

async function exportDevEntry() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hongdee-preview-'));
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: new URL('../../dev', import.meta.url),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return outputDirectory;
}

/** Serves the exported dev entry and a seeded API on loopback, and starts Chromium. */
export async function startPreview() {
  const browser = await launchChromium();
  const exportDirectory = await exportDevEntry();
  const fileServer = fastify().register(fastifyStatic, { root: exportDirectory });
  const fileServerUrl = await fileServer.listen({ host: '127.0.0.1', port: 0 });

  const emails: EmailMessage[] = [];
  const { options, deleteData } = await prepareServerOptions();
  const { apiUrl, stopServer } = await startDevServer({ ...options, onEmail: (email) => emails.push(email) });

  const database = createDatabase(createConnectionPool(options.databaseUrl));

  function createTestProperty() {
    return createProperty(database, TEST_PROPERTY, new Date());
  }

  function waitForVerificationCode(address: string) {
    return pRetry(
      () => {
        const code = emails.find(({ to }) => to === address)?.text.match(/\d{6}/)?.[0];
        if (!code) throw new Error(`No verification code was sent to ${address}.`);
        return code;
      },
      { retries: 300, minTimeout: 100, factor: 1 },
    );
  }

  async function stopPreview() {
    await browser.close();
    await fileServer.close();
    await stopServer();
    await database.destroy();
    await deleteData();
    await rm(exportDirectory, { recursive: true });
  }

  const appUrl = `${fileServerUrl}/?apiPort=${new URL(apiUrl).port}`;
  return { browser, appUrl, apiUrl, createTestProperty, waitForVerificationCode, stopPreview };
}
