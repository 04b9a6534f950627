import { createTransport, type NodemailerError } from 'nodemailer';

import { EmailRefusedError, type EmailSender } from './email-sender';

const DEFAULT_TIMEOUT_MS = 10_000;

interface SmtpSenderOptions {
  smtpUrl: string;
  from: string;
  /** Applies to each step: the DNS lookup, the connection and every reply. */
  timeoutMs?: number;
}

/** A 5xx reply to AUTH or MAIL FROM is excluded: it concerns the configuration, which the operator can fix. */
function isMessageRefused({ permanent, command }: NodemailerError): boolean {
  return permanent === true && (command === 'RCPT TO' || command === 'DATA');
}

export function createSmtpSender({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpSenderOptions): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise a server that offers no STARTTLS would get the password in plain text.
    requireTLS: new URL(smtpUrl).username !== '' || undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendEmail({ to, subject, text }) {
      try {
        // nodemailer would parse a string `to` as a list of addresses.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        if (!isMessageRefused(error as NodemailerError)) throw error;
        throw new EmailRefusedError('The mail server refused the message permanently.', { cause: error });
      }
    },
  };
}
