// `npm run dev`: the real API and worker on a seeded database, and Metro.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { EmailMessage } from '@hongdee/server/emails/email-sender';
import { exitOnStartupError } from '@hongdee/server/startup';
import { Command } from 'commander';

import { dropDatabase, prepareDatabase } from './database';
import { SAMPLE_API_KEY } from './fixtures/credentials';
import { runMetro } from './launcher/metro';
import { assertPortsFree } from './launcher/ports';
import { parseDevSettings } from './launcher/settings';
import { formatSummary } from './launcher/summary';
import { startDevServer } from './server/dev-server';

const DATABASE_NAME = 'hongdee_dev';
const MEDIA_DIRECTORY = path.join(import.meta.dirname, '.data', 'media');

function printEmail({ to, subject, text }: EmailMessage): void {
  console.log(`\nE-mail to ${to}: ${subject}${text.replace(/^|\n+/g, '\n  ')}\n`);
}

async function main({ reset }: { reset?: boolean }): Promise<void> {
  const settings = parseDevSettings(process.env);
  await assertPortsFree(settings);
  if (reset) {
    await dropDatabase(DATABASE_NAME);
    await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  console.log(`Preparing database ${DATABASE_NAME}.`);
  const { stopServer } = await startDevServer({
    databaseUrl: await prepareDatabase(DATABASE_NAME),
    mediaDirectory: MEDIA_DIRECTORY,
    host: settings.DEV_HOST,
    port: settings.API_PORT,
    onEmail: printEmail,
  });

  const hasMediaFiles = (await readdir(MEDIA_DIRECTORY)).length > 0;
  const resetHint = hasMediaFiles
    ? ''
    : ` (needed for photos: this checkout lacks the files of ${DATABASE_NAME})`;
  const summary = formatSummary(settings, [
    ['Landlord', 'npm run landlord -- --help'],
    ['Management key', SAMPLE_API_KEY],
    ['E-mails', 'printed here'],
    ['Fresh sample data', `npm run dev -- --reset${resetHint}`],
  ]);
  await runMetro(settings, summary);
  await stopServer();
}

await new Command('npm run dev --')
  .description('Reads DATABASE_URL, API_PORT, METRO_PORT and DEV_HOST.')
  .option('--reset', `delete ${DATABASE_NAME} and its media files, and seed again`)
  .action(main)
  .parseAsync()
  .catch(exitOnStartupError);
