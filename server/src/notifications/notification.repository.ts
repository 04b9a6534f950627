import { idSchema, type Page, type PageQuery, timestampSchema } from '@hongdee/contract/schemas/common';
import type { NotificationResult } from '@hongdee/contract/schemas/notification';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { selectPage, type SortOrder } from '../database/pagination';
import { runTransaction } from '../database/transaction';

const NOTIFICATION_ORDER: SortOrder = {
  table: 'notifications',
  direction: 'desc',
  cursorSchema: z.object({ createdAt: timestampSchema, id: idSchema }),
};

export async function listNotifications(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<NotificationResult>> {
  const query = database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select('users.locale')
    .where('notifications.userId', '=', userId);
  const page = await selectPage(query, NOTIFICATION_ORDER, pageQuery);
  return { ...page, items: page.items.map(({ texts, locale, ...row }) => ({ ...row, ...texts[locale] })) };
}

/** Marks all of the user's notifications if `ids` is undefined. An unknown or foreign id is ignored. */
export async function markNotificationsRead(
  database: Database,
  { userId, ids }: { userId: string; ids: string[] | undefined },
  now: Date,
): Promise<void> {
  if (ids?.length === 0) return;
  await runTransaction(database, (transaction) => {
    const query = transaction
      .updateTable('notifications')
      .set({ readAt: now })
      .where('userId', '=', userId)
      .where('readAt', 'is', null);
    return (ids ? query.where('id', 'in', ids) : query).execute();
  });
}
