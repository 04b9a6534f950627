import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { pino } from 'pino';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { enqueueTestEmail } from '../testing/delivery-fixtures';
import { clock, context, database } from '../testing/test-server';

import { drainOutbox } from './outbox';

const silentContext = { ...context, logger: pino({ level: 'silent' }) };

beforeEach(async () => {
  await database.deleteFrom('email_outbox').execute();
});

function listRows() {
  return database.selectFrom('email_outbox').selectAll().orderBy('id').execute();
}

async function insertRows(rowCount) {
  await Promise.all(Array.from({ length: rowCount }, enqueueTestEmail));
  return (await listRows()).map((row) => row.id);
}

function drainRows(deliverRows, signal) {
  return drainOutbox(silentContext, { table: 'email_outbox', batchSize: 2, deliverRows }, signal);
}

/** Returns the ids of the delivered rows. */
async function deliverDueRows() {
  const deliverRows = vi.fn().mockResolvedValue([]);
  await drainRows(deliverRows);
  return deliverRows.mock.calls.flatMap(([, rowIds]) => rowIds);
}

function failDueRows() {
  return drainRows(async (_, rowIds) => rowIds);
}

/** Claims one batch and never records a result, like a worker that is killed while it sends. */
function abandonBatch() {
  return new Promise((resolve) => {
    void drainRows(() => {
      resolve();
      return new Promise(() => {});
    });
  });
}

describe('drainOutbox', () => {
  it('delivers all due rows in one run, the oldest first', async () => {
    const rowIds = await insertRows(5);

    expect(await deliverDueRows()).toEqual(rowIds);
  });

  it('gives each row to one of four concurrent workers', async () => {
    const rowIds = await insertRows(40);

    const idsByWorker = await Promise.all(Array.from({ length: 4 }, deliverDueRows));

    expect(idsByWorker.flat().sort((left, right) => left - right)).toEqual(rowIds);
  });

  it('skips the rows that another worker is delivering', async () => {
    const rowIds = await insertRows(3);
    await abandonBatch();
    clock.advanceTime({ seconds: 29 });

    expect(await deliverDueRows()).toEqual([rowIds[2]]);
  });

  it("delivers a killed worker's rows after 30 seconds", async () => {
    const rowIds = await insertRows(2);
    await abandonBatch();
    clock.advanceTime({ seconds: 30 });

    expect(await deliverDueRows()).toEqual(rowIds);
  });

  it('holds no row lock while the sender waits', async () => {
    await insertRows(1);

    await abandonBatch();

    expect(await database.selectFrom('email_outbox').selectAll().forUpdate().noWait().execute()).toHaveLength(
      1,
    );
  });

  it('doubles the retry delay up to 256 seconds', async () => {
    await insertRows(1);
    const delays = [];

    for (let attemptIndex = 0; attemptIndex < 9; attemptIndex += 1) {
      await failDueRows();
      const [{ nextAttemptAt }] = await listRows();
      delays.push(differenceInSeconds(nextAttemptAt, clock.now()));
      clock.setTime(nextAttemptAt);
    }

    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 256]);
  });

  it.each([
    [{ hours: 23, minutes: 59 }, 1],
    [{ hours: 24 }, 0],
  ])('after a failure at age %j, keeps %i rows', async (age, expectedRowCount) => {
    await insertRows(1);
    clock.advanceTime(age);

    await failDueRows();

    expect(await listRows()).toHaveLength(expectedRowCount);
  });

  it('delivers a row that waited through two days of downtime', async () => {
    const rowIds = await insertRows(1);
    clock.advanceTime({ days: 2 });

    expect(await deliverDueRows()).toEqual(rowIds);
  });

  it('ends the run when a whole batch is rejected', async () => {
    await insertRows(5);
    const deliverRows = vi.fn().mockRejectedValue(new Error('Connection refused.'));

    await drainRows(deliverRows);

    expect(deliverRows).toHaveBeenCalledOnce();
  });

  it('finishes only the current batch after the signal aborts', async () => {
    await insertRows(5);
    const controller = new AbortController();

    await drainRows(async () => {
      controller.abort();
      return [];
    }, controller.signal);

    expect(await listRows()).toHaveLength(3);
  });
});
