import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { EmailMessage } from '../emails/email-sender';

/** `from` and `to` are those of the envelope. Several recipients are joined by a space. */
export interface ReceivedEmail extends EmailMessage {
  from: string;
}

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;

function createSmtpError(responseCode: number) {
  return Object.assign(new Error('Refused by the test listener'), { responseCode });
}

/** Starts a real SMTP server on loopback, without TLS or a login. */
export async function startSmtpListener() {
  function checkAddress({ address }, session, callback) {
    const responseCode = listener.responseCodesByAddress.get(address);
    callback(responseCode ? createSmtpError(responseCode) : undefined);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(session, callback) {
      if (listener.state === 'available') callback();
      if (listener.state === 'unavailable') callback(createSmtpError(421));
    },
    onMailFrom: checkAddress,
    onRcptTo: checkAddress,
    onData(stream, { envelope }, callback) {
      const from = envelope.mailFrom.address;
      const to = envelope.rcptTo.map((recipient) => recipient.address).join(' ');
      simpleParser(stream).then(({ subject, text }) => {
        listener.receivedEmails.push({ from, to, subject, text });
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => {
    // A client that is killed during a message resets its connection.
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const listener = {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    /** `unavailable` greets with 421, and `unresponsive` never greets. */
    state: 'available' as 'available' | 'unavailable' | 'unresponsive',
    receivedEmails: [] as ReceivedEmail[],
    /** A sender or recipient in this map is refused with its SMTP response code. */
    responseCodesByAddress: new Map<string, number>(),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return listener;
}
