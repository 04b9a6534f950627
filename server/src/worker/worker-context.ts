import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import type { EmailSender } from '../emails/email-sender';
import type { PushSender } from '../notifications/push-sender';

/** The dependencies of background jobs. Only jobs send e-mail and pushes; routes write to the outbox. */
export interface WorkerContext extends ServerContext {
  emailSender: EmailSender;
  pushSender: PushSender;
  logger: Logger;
}
