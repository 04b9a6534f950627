import type { Locale } from '@hongdee/contract/locales';
import type { NotificationType } from '@hongdee/contract/notifications';
import type { Generated, JSONColumnType } from 'kysely';

/** Both languages are stored, so the inbox follows a later change of the user's locale. */
export type NotificationTexts = Record<Locale, { title: string; body: string }>;

export interface NotificationTable {
  id: string;
  userId: string;
  type: NotificationType;
  resourceId: string;
  texts: JSONColumnType<NotificationTexts>;
  createdAt: Date;
  readAt: Date | null;
}

interface PushOutboxTable {
  notificationId: string;
  attemptCount: Generated<number>;
  nextAttemptAt: Date;
}

export interface NotificationTables {
  notifications: NotificationTable;
  push_outbox: PushOutboxTable;
}
