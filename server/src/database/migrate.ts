import { type Migration, Migrator } from 'kysely';

import type { Database } from './connection';
import * as accounts from './migrations/0001-accounts';
import * as properties from './migrations/0002-properties';
import * as media from './migrations/0003-media';
import * as bills from './migrations/0004-bills';
import * as notifications from './migrations/0005-notifications';
import * as emails from './migrations/0006-emails';
import * as rateLimits from './migrations/0007-rate-limits';
import * as repairs from './migrations/0008-repairs';
import * as packages from './migrations/0009-packages';
import * as announcements from './migrations/0010-announcements';
import * as leases from './migrations/0011-leases';

// MySQL cannot roll DDL back, so each statement of a migration must be safe to run twice.
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-properties': properties,
  '0003-media': media,
  '0004-bills': bills,
  '0005-notifications': notifications,
  '0006-emails': emails,
  '0007-rate-limits': rateLimits,
  '0008-repairs': repairs,
  '0009-packages': packages,
  '0010-announcements': announcements,
  '0011-leases': leases,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error('The migration failed.', { cause: error });
  return results.map((result) => result.migrationName);
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter((migration) => !migration.executedAt).map((migration) => migration.name);
}
