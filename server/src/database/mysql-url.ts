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

/** Parses a URL as an operator types it, for mysql2. Returns undefined unless it names a MySQL host. */
export function parseMysqlUrl(text: string): URL | undefined {
  const url = URL.parse(text.trim().replace(PASSWORD_PATTERN, encodePassword));
  if (url?.protocol !== 'mysql:' || !url.hostname) return undefined;
  // Without TLS, a password login needs the server's RSA key, which only loopback delivers untampered.
  if (LOOPBACK_HOSTNAMES.includes(url.hostname)) url.searchParams.set('allowPublicKeyRetrieval', 'true');
  return url;
}
