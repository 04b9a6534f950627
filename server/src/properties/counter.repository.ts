import type { Database } from '../database/connection';

/** Returns the next value. The row stays locked until the commit, so values have no gaps. */
export async function incrementCounter(
  transaction: Database,
  propertyId: string,
  counterName: 'receiptNumber' | 'eventSequence',
): Promise<number> {
  const counters = await transaction
    .selectFrom('property_counters')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const nextValue = counters[counterName] + 1;
  await transaction
    .updateTable('property_counters')
    .set(counterName, nextValue)
    .where('propertyId', '=', propertyId)
    .execute();
  return nextValue;
}
