import type { Page } from '@hongdee/contract/schemas/common';
import type { EventListQuery, EventResult } from '@hongdee/contract/schemas/event';

import type { Database } from '../database/connection';
import type { EventTable } from '../database/tables/properties';
import { incrementCounter } from '../properties/counter.repository';

/**
 * Appends to the property's event feed. The counter stays locked until the commit, so events become
 * visible in sequence order. Call it late in a transaction, to hold that lock briefly.
 */
export async function recordEvent(transaction: Database, event: Omit<EventTable, 'sequence'>): Promise<void> {
  const sequence = await incrementCounter(transaction, event.propertyId, 'eventSequence');
  await transaction
    .insertInto('events')
    .values({ ...event, sequence })
    .execute();
}

export async function listEvents(
  database: Database,
  propertyId: string,
  { afterSequence, cursor = 0, limit }: EventListQuery,
): Promise<Page<EventResult>> {
  const rows = await database
    .selectFrom('events')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('sequence', '>', Math.max(cursor, afterSequence))
    .orderBy('sequence')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.sequence) : null };
}
