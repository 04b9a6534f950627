import type { ServerContext } from '@hongdee/server/context';
import type { Database } from '@hongdee/server/database/connection';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import { replaySampleData } from './replay-sample-data';

/** Exists from the start of a seed to its end. The seed is many requests, so no transaction can cover it. */
const MARKER_TABLE = 'seed_in_progress';

async function deleteInterruptedSeed(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (!tables.some(({ name }) => name === MARKER_TABLE)) return;

  await database.connection().execute(async (connection) => {
    await sql`SET foreign_key_checks = 0`.execute(connection);
    for (const { name } of tables) await sql`DELETE FROM ${sql.table(name)}`.execute(connection);
    await sql`SET foreign_key_checks = 1`.execute(connection);
  });
}

/** Fills a migrated database that has no property, or whose seed was interrupted. Leaves any other unchanged. */
export async function seedDatabase(context: ServerContext, logger: Logger): Promise<void> {
  const { database } = context;
  await deleteInterruptedSeed(database);
  if (await database.selectFrom('properties').select('id').limit(1).executeTakeFirst()) return;

  await database.schema.createTable(MARKER_TABLE).ifNotExists().addColumn('id', 'integer').execute();
  await replaySampleData(context, logger);
  await database.schema.dropTable(MARKER_TABLE).execute();
}
