// Operator commands. A result goes to stdout, and an error to stderr.
import { systemClock } from '@hongdee/contract/dates';
import { idSchema } from '@hongdee/contract/schemas/common';
import { type CreatePropertyInput, createPropertySchema } from '@hongdee/contract/schemas/property';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';

import { parseDatabaseUrl } from './config';
import { createConnectionPool, createDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { ApiError } from './http/api-error';
import { createProperty, rotateApiKey } from './properties/property.service';
import { assertDatabaseMigrated, assertDatabaseReachable, exitOnStartupError } from './startup';

function createOptionParser(schema: z.ZodType<string>): (value: string) => string {
  return (value) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join(' '));
  };
}

async function runWithDatabase(operation: (database: Database) => Promise<void>): Promise<void> {
  const databaseUrl = parseDatabaseUrl(process.env);
  const database = createDatabase(createConnectionPool(databaseUrl));
  try {
    await assertDatabaseReachable(database, databaseUrl);
    await operation(database);
  } finally {
    await database.destroy();
  }
}

const program = new Command('npm run cli --').description('Operates the Hongdee database at DATABASE_URL.');
const { name, bankName, bankAccountName, bankAccountNo } = createPropertySchema.shape;

program
  .command('migrate')
  .description('apply the pending migrations')
  .action(() =>
    runWithDatabase(async (database) => {
      for (const migrationName of await migrateDatabase(database)) console.log(`Applied ${migrationName}.`);
      console.log('The database is up to date.');
    }),
  );

program
  .command('create-property')
  .description('create a property, and print its id, code and API key as JSON')
  .requiredOption('--name <name>', 'name that tenants see', createOptionParser(name))
  .requiredOption('--bank-name <name>', 'bank that receives the rent', createOptionParser(bankName))
  .requiredOption('--bank-account-name <name>', 'holder of the account', createOptionParser(bankAccountName))
  .requiredOption('--bank-account-no <number>', 'number of the account', createOptionParser(bankAccountNo))
  .action((input: CreatePropertyInput) =>
    runWithDatabase(async (database) => {
      await assertDatabaseMigrated(database);
      console.log(JSON.stringify(await createProperty(database, input, systemClock.now())));
    }),
  );

program
  .command('rotate-api-key')
  .description("replace a property's API key at once, and print the new key as JSON")
  .requiredOption('--property-id <id>', 'id that create-property printed', createOptionParser(idSchema))
  .action(({ propertyId }: { propertyId: string }) =>
    runWithDatabase(async (database) => {
      await assertDatabaseMigrated(database);
      console.log(JSON.stringify({ propertyId, apiKey: await rotateApiKey(database, propertyId) }));
    }),
  );

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof ApiError) program.error(error.message);
  exitOnStartupError(error);
}
