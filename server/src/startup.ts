// The startup checks that the server and the operator CLI share.
import { sql } from 'kysely';

import { type Database, getDatabaseName } from './database/connection';
import { listPendingMigrations } from './database/migrate';

/** A fault that the operator must fix. Its message says how, and contains no secret. */
export class StartupError extends Error {}

export async function assertDatabaseReachable(database: Database, databaseUrl: string): Promise<void> {
  try {
    await sql`SELECT 1`.execute(database);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot open database ${getDatabaseName(databaseUrl)} on MySQL at ${new URL(databaseUrl).host} (${code}). Check the server and DATABASE_URL.`,
    );
  }
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const migrationNames = await listPendingMigrations(database);
  if (migrationNames.length === 0) return;
  throw new StartupError(
    `The database has pending migrations (${migrationNames.length}). Run "npm run cli -- migrate" first.`,
  );
}

/** Prints a `StartupError` without its stack and exits with status 1. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
