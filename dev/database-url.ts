import { parseMysqlUrl } from '@hongdee/server/database/mysql-url';
import { StartupError } from '@hongdee/server/startup';

export const DATABASE_URL_FORMAT = 'mysql://user:password@host:port';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';

/** Takes the address, login and options from `serverUrl`, never the database that it names. */
export function buildDatabaseUrl(databaseName: string, serverUrl = process.env.DATABASE_URL): URL {
  const url = parseMysqlUrl(serverUrl?.trim() || DEFAULT_SERVER_URL);
  if (!url) throw new StartupError(`DATABASE_URL must have the form ${DATABASE_URL_FORMAT}.`);
  url.pathname = `/${databaseName}`;
  return url;
}
