import { randomBytes } from 'node:crypto';

import { createConnectionPool, createDatabase } from '@hongdee/server/database/connection';
import { migrateDatabase } from '@hongdee/server/database/migrate';
import { exitOnStartupError, StartupError } from '@hongdee/server/startup';
import { createConnection } from 'mysql2/promise';

import { buildDatabaseUrl, DATABASE_URL_FORMAT } from './database-url';

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

function describeMysqlError({ code, message }: NodeJS.ErrnoException, { host, username }: URL): string {
  if (code?.startsWith('ER_ACCESS_DENIED')) {
    return `MySQL at ${host} refused the login of user "${username}". Set DATABASE_URL=${DATABASE_URL_FORMAT}.`;
  }
  if (code === 'ER_DBACCESS_DENIED_ERROR') {
    return `MySQL at ${host}: ${message}. Set DATABASE_URL to a login that may create and drop databases.`;
  }
  if (code === 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED') {
    return `MySQL at ${host} needs TLS for a password login. Append ?ssl={"verifyIdentity":true} to DATABASE_URL.`;
  }
  if (code?.startsWith('ER_')) return `MySQL at ${host}: ${message}`;
  return `Cannot connect to MySQL at ${host} (${code ?? message}). Start it, or set DATABASE_URL=${DATABASE_URL_FORMAT}.`;
}

async function executeOnServer(statement: string, databaseName: string): Promise<void> {
  const serverUrl = buildDatabaseUrl('');
  try {
    const connection = await createConnection(serverUrl.href);
    await connection.query(statement, [databaseName]).finally(() => connection.end());
  } catch (error) {
    throw new StartupError(describeMysqlError(error as Error, serverUrl), { cause: error });
  }
}

function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return executeOnServer('CREATE DATABASE IF NOT EXISTS ??', databaseName);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return executeOnServer('DROP DATABASE IF EXISTS ??', databaseName);
}

function generateTemporaryName(): string {
  return `hongdee_test_${randomBytes(6).toString('hex')}`;
}

/** Ends the process with one line that names the fix, unless DATABASE_URL can create a temporary database. */
export async function exitUnlessMysqlUsable(): Promise<void> {
  const databaseName = generateTemporaryName();
  try {
    await createDatabaseIfMissing(databaseName);
    await dropDatabase(databaseName);
  } catch (error) {
    exitOnStartupError(error);
  }
}

/** Creates the database if it does not exist, migrates it and returns its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  await createDatabaseIfMissing(databaseName);
  const databaseUrl = buildDatabaseUrl(databaseName).href;
  const database = createDatabase(createConnectionPool(databaseUrl));
  try {
    await migrateDatabase(database);
  } finally {
    await database.destroy();
  }
  return databaseUrl;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = generateTemporaryName();
  return {
    databaseUrl: await prepareDatabase(databaseName),
    dropDatabase: () => dropDatabase(databaseName),
  };
}
