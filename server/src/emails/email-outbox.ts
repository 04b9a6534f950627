import type { EmailMessage } from './email-sender';
import type { Database } from '../database/connection';
import { createId } from '../database/ids';
import type { WorkerContext } from '../worker/worker-context';

/** Call it in the transaction of the change that `message` reports. */
export async function enqueueEmail(transaction: Database, message: EmailMessage, now: Date): Promise<void> {
  await transaction
    .insertInto('email_outbox')
    .values({ id: createId(), message: JSON.stringify(message), nextAttemptAt: now, createdAt: now })
    .execute();
}

export async function deliverEmails({ database, clock, emailSender }: WorkerContext): Promise<void> {
  const rows = await database
    .selectFrom('email_outbox')
    .selectAll()
    .where('nextAttemptAt', '<=', clock.now())
    .orderBy('id')
    .execute();
  for (const row of rows) {
    await emailSender.sendEmail(row.message);
    await database.deleteFrom('email_outbox').where('id', '=', row.id).execute();
  }
}
