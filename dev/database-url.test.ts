import { expect, it } from 'vitest';

import { buildDatabaseUrl } from './database-url';

it('replaces the database that the server URL names', () => {
  expect(buildDatabaseUrl('test', 'mysql://root@127.0.0.1:3306/production').pathname).toBe('/test');
});

it.each(['localhost:3306', 'postgres://root@127.0.0.1', 'mysql://user:password@host:port', 'mysql:///test'])(
  'names the expected form for the server URL %s',
  (serverUrl) => {
    expect(() => buildDatabaseUrl('test', serverUrl)).toThrow('DATABASE_URL must have the form mysql://');
  },
);
