import type { NotificationType } from '@hongdee/contract/notifications';

import type { Database } from '../database/connection';
import { createId } from '../database/ids';
import type { NotificationTexts } from '../database/tables/notifications';

export interface NewNotification {
  userId: string;
  type: NotificationType;
  resourceId: string;
  texts: NotificationTexts;
}

/** Inserts inbox entries and a push per device. Call it in the transaction of the change that they report. */
export async function createNotifications(
  transaction: Database,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  if (notifications.length === 0) return;

  const rows = notifications.map((notification) => ({
    ...notification,
    id: createId(),
    texts: JSON.stringify(notification.texts),
    createdAt: now,
  }));
  const notificationIds = rows.map((row) => row.id);
  // IGNORE skips a deleted user, whose bills the landlord can still change.
  await transaction.insertInto('notifications').ignore().values(rows).execute();
  await transaction
    .insertInto('push_outbox')
    .columns(['notificationId', 'sessionId', 'createdAt', 'nextAttemptAt'])
    .expression(
      transaction
        .selectFrom('notifications')
        .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
        .innerJoin('devices', 'devices.sessionId', 'sessions.id')
        .select([
          'notifications.id',
          'devices.sessionId',
          'notifications.createdAt',
          'notifications.createdAt as nextAttemptAt',
        ])
        .where('notifications.id', 'in', notificationIds),
    )
    .execute();
}

/** Removes the inbox entries and unsent pushes of a deleted resource. Ids are unique only per table. */
export async function deleteNotifications(
  transaction: Database,
  resourceId: string,
  types: NotificationType[],
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('resourceId', '=', resourceId)
    .where('type', 'in', types)
    .execute();
}
