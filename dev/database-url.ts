import { StartupError } from '@hongdee/server/startup';

export const DATABASE_URL_FORMAT = 'mysql://user:password@host:port';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
const PASSWORD_PATTERN = /(?<=^mysql:\/\/[^:@/]*:).*(?=@)/;

/** Percent-encodes `password`, unless it is already valid percent-encoding. */
function encodePassword(password: string): string {
  try {
    return encodeURIComponent(decodeURIComponent(password));
  } catch {
    return encodeURIComponent(password);
  }
}

/** Takes the address, login and options from `serverUrl`, never the database that it names. */
export function buildDatabaseUrl(databaseName: string, serverUrl = process.env.DATABASE_URL): URL {
  const url = URL.parse((serverUrl?.trim() || DEFAULT_SERVER_URL).replace(PASSWORD_PATTERN, encodePassword));
  if (url?.protocol !== 'mysql:' || !url.hostname) {
    throw new StartupError(`DATABASE_URL must have the form ${DATABASE_URL_FORMAT}.`);
  }
  url.pathname = `/${databaseName}`;
  // Without TLS, a password login needs the server's RSA key, which only loopback delivers untampered.
  if (LOOPBACK_HOSTNAMES.includes(url.hostname)) url.searchParams.set('allowPublicKeyRetrieval', 'true');
  return url;
}
