import { randomBytes } from 'node:crypto';

import { createConnectionPool, createDatabase } from '@hongdee/server/database/connection';
import { migrateDatabase } from '@hongdee/server/database/migrate';
import { createConnection } from 'mysql2/promise';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';
const URL_EXAMPLE = 'DATABASE_URL=mysql://user:password@host:port';

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

/** Takes only the server's address and login from DATABASE_URL, never the database that it names. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeOnServer(statement: string, values: string[] = []): Promise<void> {
  const connection = await createConnection(getDatabaseUrl(''));
  try {
    await connection.query(statement, values);
  } finally {
    await connection.end();
  }
}

/** Ends the process with one line that names the address and the variable, unless MySQL accepts a login. */
export async function exitUnlessMysqlReachable(): Promise<void> {
  const serverUrl = URL.parse(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  try {
    await executeOnServer('SELECT 1');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const address = serverUrl?.host ?? 'an invalid address';
    console.error(
      code?.startsWith('ER_ACCESS_DENIED')
        ? `MySQL at ${address} refused the login of user "${serverUrl?.username}". Set ${URL_EXAMPLE}.`
        : `Cannot connect to MySQL at ${address} (${code}). Start it, or set ${URL_EXAMPLE}.`,
    );
    process.exit(1);
  }
}

/** Creates the database if it does not exist, migrates it and returns its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  await executeOnServer('CREATE DATABASE IF NOT EXISTS ??', [databaseName]);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(createConnectionPool(databaseUrl));
  try {
    await migrateDatabase(database);
  } finally {
    await database.destroy();
  }
  return databaseUrl;
}

export function dropDatabase(databaseName: string): Promise<void> {
  return executeOnServer('DROP DATABASE IF EXISTS ??', [databaseName]);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `hongdee_test_${randomBytes(6).toString('hex')}`;
  return {
    databaseUrl: await prepareDatabase(databaseName),
    dropDatabase: () => dropDatabase(databaseName),
  };
}
