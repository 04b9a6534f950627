import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it, vi } from 'vitest';

import { incrementCounter } from '../properties/counter.repository';
import { getProperty } from '../properties/property.repository';
import { createLandlord } from '../testing/fixtures';
import { database } from '../testing/test-server';

import { readSnapshot, runTransaction } from './transaction';

function incrementReceiptNumber(propertyId) {
  return runTransaction(database, (transaction) =>
    incrementCounter(transaction, propertyId, 'receiptNumber'),
  );
}

describe('runTransaction', () => {
  it('retries the victim of a deadlock, and applies each transaction once', async () => {
    const { propertyId } = await createLandlord();
    const { propertyId: otherPropertyId } = await createLandlord();
    let attemptCount = 0;
    function incrementBothCounters(firstId, secondId) {
      return runTransaction(database, async (transaction) => {
        await incrementCounter(transaction, firstId, 'receiptNumber');
        attemptCount += 1;
        await vi.waitUntil(() => attemptCount >= 2, { timeout: 10_000 });
        await incrementCounter(transaction, secondId, 'receiptNumber');
      });
    }

    await Promise.all([
      incrementBothCounters(propertyId, otherPropertyId),
      incrementBothCounters(otherPropertyId, propertyId),
    ]);

    expect(attemptCount).toBe(3);
    expect(await incrementReceiptNumber(propertyId)).toBe(3);
    expect(await incrementReceiptNumber(otherPropertyId)).toBe(3);
  });

  it('rolls back for any other error, without a retry', async () => {
    const { propertyId } = await createLandlord();
    const error = new Error('The operation failed.');
    const operation = vi.fn(async (transaction) => {
      await incrementCounter(transaction, propertyId, 'receiptNumber');
      throw error;
    });

    await expect(runTransaction(database, operation)).rejects.toBe(error);

    expect(operation).toHaveBeenCalledOnce();
    expect(await incrementReceiptNumber(propertyId)).toBe(1);
  });
});

describe('readSnapshot', () => {
  it('hides a commit between two of its statements', async () => {
    const { managementClient, propertyId } = await createLandlord();

    const property = await readSnapshot(database, async (snapshot) => {
      await getProperty(snapshot, propertyId);
      await managementClient.updateProperty({ name: 'หอพักใหม่' });
      return getProperty(snapshot, propertyId);
    });

    expect(property.name).toBe(TEST_PROPERTY.name);
  });

  it("leaves the connection's next transaction reading the latest commit", async () => {
    const { managementClient, propertyId } = await createLandlord();

    const property = await database.connection().execute(async (connection) => {
      await readSnapshot(connection, (snapshot) => getProperty(snapshot, propertyId));
      return runTransaction(connection, async (transaction) => {
        await getProperty(transaction, propertyId);
        await managementClient.updateProperty({ name: 'หอพักใหม่' });
        return getProperty(transaction, propertyId);
      });
    });

    expect(property.name).toBe('หอพักใหม่');
  });
});
