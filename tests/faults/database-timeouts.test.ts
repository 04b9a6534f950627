import { setTimeout } from 'node:timers/promises';

import { createTemporaryDatabase } from '@hongdee/dev/database';
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { createConnectionPool, createDatabase } from '@hongdee/server/database/connection';
import { isDatabaseUnavailableError } from '@hongdee/server/database/errors';
import { createPoolWithTimeouts } from '@hongdee/server/database/timeouts';
import { runTransaction } from '@hongdee/server/database/transaction';
import { incrementCounter } from '@hongdee/server/properties/counter.repository';
import { createProperty } from '@hongdee/server/properties/property.service';
import { sql } from 'kysely';
import { afterAll, describe, it } from 'vitest';

import { runOperatorCommand, WAIT_OPTIONS } from '../support/production-server';
import { startTcpProxy } from '../support/tcp-proxy';

/** Longer than every timeout of the server's pool. */
const LONG_DELAY_MS = 12_000;

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const directDatabase = createDatabase(createConnectionPool(databaseUrl));

afterAll(async () => {
  await directDatabase.destroy();
  await dropDatabase();
});

async function connectThroughProxy(onTestFinished) {
  const proxy = await startTcpProxy(databaseUrl);
  onTestFinished(proxy.stop);
  const database = createDatabase(createPoolWithTimeouts(proxy.url));
  const { propertyId } = await createProperty(database, TEST_PROPERTY, new Date());
  const incrementReceiptNumber = (transaction) => incrementCounter(transaction, propertyId, 'receiptNumber');
  return { proxy, database, incrementReceiptNumber };
}

describe.concurrent('database timeouts', () => {
  it('fails a statement on an open connection that gets no reply', async ({ expect, onTestFinished }) => {
    const { proxy, database } = await connectThroughProxy(onTestFinished);

    proxy.startOutage('unresponsive');

    await expect(sql`SELECT 1`.execute(database)).rejects.toMatchObject({ code: 'DATABASE_TIMEOUT' });
  });

  it('rolls back the transaction of an unreachable instance', async ({ expect, onTestFinished }) => {
    const { proxy, database, incrementReceiptNumber } = await connectThroughProxy(onTestFinished);

    const interruptedTransaction = runTransaction(database, async (transaction) => {
      await incrementReceiptNumber(transaction);
      proxy.startOutage('unresponsive');
    });

    await expect(interruptedTransaction).rejects.toSatisfy(isDatabaseUnavailableError);
    expect(await runTransaction(directDatabase, incrementReceiptNumber)).toBe(1);
  });

  it('fails a statement that waits too long for a lock', async ({ expect, onTestFinished }) => {
    const { database, incrementReceiptNumber } = await connectThroughProxy(onTestFinished);

    await runTransaction(directDatabase, async (lockHolder) => {
      await incrementReceiptNumber(lockHolder);

      await expect(runTransaction(database, incrementReceiptNumber)).rejects.toSatisfy(
        isDatabaseUnavailableError,
      );
    });
  });

  it('keeps a connection that becomes free after its caller timed out', async ({
    expect,
    onTestFinished,
  }) => {
    const pool = createPoolWithTimeouts(databaseUrl).promise();
    onTestFinished(() => pool.end());
    const acquireAllConnections = () =>
      Promise.all(Array.from({ length: pool.pool.config.connectionLimit }, () => pool.getConnection()));
    const connections = await acquireAllConnections();
    await expect(pool.getConnection()).rejects.toSatisfy(isDatabaseUnavailableError);

    // A statement restarts the socket's timeout, which would otherwise free a leaked connection.
    await Promise.allSettled(connections.map((connection) => connection.query('SELECT 1')));
    for (const connection of connections) connection.release();

    expect(await acquireAllConnections()).toHaveLength(connections.length);
  });

  it('runs a transaction after a long idle period', async ({ expect, onTestFinished }) => {
    const { database, incrementReceiptNumber } = await connectThroughProxy(onTestFinished);

    await setTimeout(LONG_DELAY_MS);

    expect(await runTransaction(database, incrementReceiptNumber)).toBe(1);
  });

  it('lets a statement of the migrate command wait', async ({ expect }) => {
    const blockedQuery = sql`
      SELECT 1 FROM information_schema.PROCESSLIST WHERE DB = DATABASE() AND STATE LIKE '%metadata lock'`;

    await directDatabase.connection().execute(async (connection) => {
      await sql`LOCK TABLES kysely_migration WRITE`.execute(connection);
      const output = runOperatorCommand(databaseUrl, ['migrate']);
      await expect
        .poll(async () => (await blockedQuery.execute(directDatabase)).rows, WAIT_OPTIONS)
        .toHaveLength(1);
      await setTimeout(LONG_DELAY_MS);
      await sql`UNLOCK TABLES`.execute(connection);

      expect(await output).toBe('The database is up to date.\n');
    });
  });
});
