import { expect, it } from 'vitest';

import { buildDatabaseUrl } from './database-url';

it.each(['p@s#s%w/d', '50%off', '100%dead', '12#a', 'a/b?c:d', 'รหัส ผ่าน'])(
  'gives the same URL for the password %s and its percent-encoded form',
  (password) => {
    const rawUrl = buildDatabaseUrl('test', `mysql://user:${password}@127.0.0.1:3306`);
    const encodedUrl = buildDatabaseUrl(
      'test',
      `mysql://user:${encodeURIComponent(password)}@127.0.0.1:3306`,
    );

    expect(rawUrl.href).toBe(encodedUrl.href);
    expect(decodeURIComponent(rawUrl.password)).toBe(password);
  },
);

it('replaces the database that the server URL names', () => {
  expect(buildDatabaseUrl('test', 'mysql://root@127.0.0.1:3306/production').pathname).toBe('/test');
});

it.each([
  ['127.0.0.1', true],
  ['localhost', true],
  ['[::1]', true],
  ['mysql.example.com', false],
])('allows public key retrieval only on loopback: %s', (hostname, expected) => {
  const url = buildDatabaseUrl('test', `mysql://user:secret@${hostname}:3306`);

  expect(url.searchParams.has('allowPublicKeyRetrieval', 'true')).toBe(expected);
});

it.each(['localhost:3306', 'postgres://root@127.0.0.1', 'mysql://user:password@host:port', 'mysql:///test'])(
  'names the expected form for the server URL %s',
  (serverUrl) => {
    expect(() => buildDatabaseUrl('test', serverUrl)).toThrow('DATABASE_URL must have the form mysql://');
  },
);
