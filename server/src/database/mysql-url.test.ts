import { expect, it } from 'vitest';

import { parseMysqlUrl } from './mysql-url';

it.each(['p@s#s%w/d', '50%off', '100%dead', '12#a', 'a/b?c:d', 'รหัส ผ่าน'])(
  'gives the same URL for the password %s and its percent-encoded form',
  (password) => {
    const rawUrl = parseMysqlUrl(`mysql://user:${password}@127.0.0.1:3306/test`);
    const encodedUrl = parseMysqlUrl(`mysql://user:${encodeURIComponent(password)}@127.0.0.1:3306/test`);

    expect(rawUrl.href).toBe(encodedUrl.href);
    expect(decodeURIComponent(rawUrl.password)).toBe(password);
  },
);

it.each([
  ['127.0.0.1', true],
  ['localhost', true],
  ['[::1]', true],
  ['mysql.example.com', false],
])('allows public key retrieval only on loopback: %s', (hostname, expected) => {
  const url = parseMysqlUrl(`mysql://user:secret@${hostname}:3306`);

  expect(url.searchParams.has('allowPublicKeyRetrieval', 'true')).toBe(expected);
});
