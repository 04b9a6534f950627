import type { JSONColumnType } from 'kysely';

import type { EmailMessage } from '../../emails/email-sender';

import type { OutboxColumns } from './outbox';

interface EmailOutboxTable extends OutboxColumns {
  message: JSONColumnType<EmailMessage>;
}

export interface EmailTables {
  email_outbox: EmailOutboxTable;
}
