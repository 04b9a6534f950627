import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { EmailMessage } from '../emails/email-sender';

/** `from` and `to` are those of the envelope. Several recipients are joined by a space. */
interface ReceivedEmail extends EmailMessage {
  from: string;
}

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;

interface SmtpListenerOptions {
  /** The only login that may send. By default, none is needed. */
  login?: { username: string; password: string };
  /** Offers STARTTLS with the self-signed certificate of smtp-server. */
  hasStartTls?: boolean;
}

function createSmtpError(responseCode: number) {
  return Object.assign(new Error('Refused by the test listener'), { responseCode });
}

/** Starts a real SMTP server on loopback. */
export async function startSmtpListener({ login, hasStartTls }: SmtpListenerOptions = {}) {
  function checkAddress({ address }, session, callback) {
    const responseCode = listener.responseCodesByAddress.get(address);
    callback(responseCode ? createSmtpError(responseCode) : undefined);
  }

  const server = new SMTPServer({
    disabledCommands: hasStartTls ? [] : ['STARTTLS'],
    authOptional: login === undefined,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(session, callback) {
      if (listener.state === 'available') callback();
      if (listener.state === 'unavailable') callback(createSmtpError(421));
    },
    onAuth({ username, password }, { secure }, callback) {
      listener.loginAttempts.push({ username, isEncrypted: secure });
      if (username === login?.username && password === login?.password) callback(null, { user: username });
      else callback(createSmtpError(535));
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
    loginAttempts: [] as { username: string; isEncrypted: boolean }[],
    /** A sender or recipient in this map is refused with its SMTP response code. */
    responseCodesByAddress: new Map<string, number>(),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return listener;
}
