// `npm run landlord`
import { systemClock } from '@hongdee/contract/dates';
import { exitOnStartupError } from '@hongdee/server/startup';
import { isAxiosError } from 'axios';

import { ApiResponseError } from '../clients/api-client';
import { ManagementClient } from '../clients/management-client';
import { SAMPLE_API_KEY } from '../fixtures/credentials';
import { LOOPBACK_HOST, parseDevSettings } from '../launcher/settings';

import { UsageError } from './candidates';
import { buildLandlordProgram } from './program';

async function main(): Promise<void> {
  const apiUrl = `http://${LOOPBACK_HOST}:${parseDevSettings(process.env).API_PORT}`;
  const client = new ManagementClient(apiUrl, SAMPLE_API_KEY);
  const program = buildLandlordProgram({ client, clock: systemClock, printLine: console.log });
  try {
    await program.parseAsync();
  } catch (error) {
    if (error instanceof UsageError || error instanceof ApiResponseError) program.error(error.message);
    if (isAxiosError(error)) {
      program.error(
        `Cannot reach the API at ${apiUrl} (${error.code}). Start "npm run dev", or set API_PORT.`,
      );
    }
    throw error;
  }
}

await main().catch(exitOnStartupError);
