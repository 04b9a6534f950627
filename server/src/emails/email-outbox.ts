import type { Database } from '../database/connection';
import { drainOutbox, type Outbox } from '../worker/outbox';
import type { WorkerContext } from '../worker/worker-context';

import { type EmailMessage, EmailRefusedError } from './email-sender';

// A batch is sent concurrently, so its size is also the number of SMTP connections.
const EMAIL_OUTBOX: Outbox = { table: 'email_outbox', batchSize: 5, deliverRows: deliverEmailRows };

async function deliverEmailRows(
  { database, emailSender, logger }: WorkerContext,
  rowIds: number[],
): Promise<number[]> {
  const rows = await database
    .selectFrom('email_outbox')
    .select(['id', 'message'])
    .where('id', 'in', rowIds)
    .orderBy('id')
    .execute();

  const retryIds: number[] = [];
  await Promise.all(
    rows.map(async ({ id, message }) => {
      try {
        await emailSender.sendEmail(message);
      } catch (error) {
        logger.warn({ err: error }, `E-mail ${id} was not sent.`);
        if (!(error instanceof EmailRefusedError)) retryIds.push(id);
      }
    }),
  );
  return retryIds;
}

/** Call it in the transaction of the change that `message` reports. */
export async function enqueueEmail(transaction: Database, message: EmailMessage, now: Date): Promise<void> {
  await transaction
    .insertInto('email_outbox')
    .values({ message: JSON.stringify(message), nextAttemptAt: now, createdAt: now })
    .execute();
}

export function deliverEmails(context: WorkerContext, signal?: AbortSignal): Promise<void> {
  return drainOutbox(context, EMAIL_OUTBOX, signal);
}
