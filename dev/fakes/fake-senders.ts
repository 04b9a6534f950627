import type { EmailMessage, EmailSender } from '@hongdee/server/emails/email-sender';
import type { PushFailure, PushMessage, PushSender } from '@hongdee/server/notifications/push-sender';

export class FakeEmailSender implements EmailSender {
  readonly sentEmails: EmailMessage[] = [];

  sendEmail(message: EmailMessage): Promise<void> {
    this.sentEmails.push(message);
    return Promise.resolve();
  }
}

export class FakePushSender implements PushSender {
  readonly sentPushes: PushMessage[] = [];

  sendPushes(messages: PushMessage[]): Promise<PushFailure[]> {
    this.sentPushes.push(...messages);
    return Promise.resolve([]);
  }
}
