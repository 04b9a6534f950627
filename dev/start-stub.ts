// `npm run dev:stub`: the in-memory API and Metro, with no MySQL.
import { exitOnStartupError } from '@hongdee/server/startup';

import { runMetro } from './launcher/metro';
import { assertPortsFree } from './launcher/ports';
import { parseDevSettings } from './launcher/settings';
import { formatSummary } from './launcher/summary';
import { buildStubServer } from './stub/stub-server';

async function main(): Promise<void> {
  const settings = parseDevSettings(process.env);
  await assertPortsFree(settings);
  const app = buildStubServer();
  await app.listen({ host: settings.DEV_HOST, port: settings.API_PORT });

  const summary = formatSummary(settings, [
    ['In-memory stub', 'accepts any password and e-mail code, has no landlord, and resets on exit'],
  ]);
  await runMetro(settings, summary);
  await app.close();
}

await main().catch(exitOnStartupError);
