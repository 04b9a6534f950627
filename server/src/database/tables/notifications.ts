import type { Locale } from '@hongdee/contract/locales';
import type { NotificationType } from '@hongdee/contract/notifications';
import type { Device } from '@hongdee/contract/schemas/notification';
import type { JSONColumnType } from 'kysely';

import type { OutboxColumns } from './outbox';

/** Both languages are stored, so the inbox follows a later change of the user's locale. */
export type NotificationTexts = Record<Locale, { title: string; body: string }>;

interface NotificationTable {
  id: string;
  userId: string;
  type: NotificationType;
  resourceId: string;
  texts: JSONColumnType<NotificationTexts>;
  createdAt: Date;
  readAt: Date | null;
}

interface DeviceTable extends Device {
  sessionId: string;
  updatedAt: Date;
}

/** One notification for the device of one session. */
interface PushOutboxTable extends OutboxColumns {
  notificationId: string;
  sessionId: string;
}

/** Records that the bill's reminder for `dueDate` was created. */
interface BillReminderTable {
  billId: string;
  dueDate: string;
}

export interface NotificationTables {
  notifications: NotificationTable;
  devices: DeviceTable;
  push_outbox: PushOutboxTable;
  bill_reminders: BillReminderTable;
}
