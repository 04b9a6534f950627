import type { Generated, JSONColumnType } from 'kysely';

import type { EmailMessage } from '../../emails/email-sender';

interface EmailOutboxTable {
  id: string;
  message: JSONColumnType<EmailMessage>;
  attemptCount: Generated<number>;
  nextAttemptAt: Date;
  createdAt: Date;
}

export interface EmailTables {
  email_outbox: EmailOutboxTable;
}
