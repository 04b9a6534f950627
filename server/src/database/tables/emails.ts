import type { JSONColumnType } from 'kysely';

import type { OutboxColumns } from './outbox';
import type { EmailMessage } from '../../emails/email-sender';

interface EmailOutboxTable extends OutboxColumns {
  message: JSONColumnType<EmailMessage>;
}

export interface EmailTables {
  email_outbox: EmailOutboxTable;
}
