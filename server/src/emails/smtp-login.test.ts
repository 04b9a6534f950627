import { describe, expect, it, onTestFinished } from 'vitest';

import { startSmtpListener } from '../testing/smtp-listener';

import { createSmtpSender } from './smtp-sender';

const LOGIN = { username: 'mailer@example.com', password: 'p@ss:word/#1' };
const MESSAGE = { to: 'tenant@example.com', subject: 'รหัสยืนยัน', text: '123456\n' };

async function createSender({
  hasStartTls = true,
  password = LOGIN.password,
  isCertificateTrusted = true,
} = {}) {
  const listener = await startSmtpListener({ login: LOGIN, hasStartTls });
  onTestFinished(listener.stop);
  const smtpUrl = new URL(listener.url);
  smtpUrl.username = LOGIN.username;
  smtpUrl.password = password;
  if (isCertificateTrusted) smtpUrl.searchParams.set('tls.rejectUnauthorized', 'false');
  return { listener, sender: createSmtpSender({ smtpUrl: smtpUrl.href, from: 'no-reply@example.com' }) };
}

describe('createSmtpSender with a login', () => {
  it('logs in after STARTTLS and delivers the message', async () => {
    const { listener, sender } = await createSender();

    await sender.sendEmail(MESSAGE);

    expect(listener).toMatchObject({
      loginAttempts: [{ username: LOGIN.username, isEncrypted: true }],
      receivedEmails: [MESSAGE],
    });
  });

  it('sends no password to a server without STARTTLS', async () => {
    const { listener, sender } = await createSender({ hasStartTls: false });

    await expect(sender.sendEmail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });

    expect(listener.loginAttempts).toEqual([]);
  });

  it('sends no password to a server with an untrusted certificate', async () => {
    const { listener, sender } = await createSender({ isCertificateTrusted: false });

    await expect(sender.sendEmail(MESSAGE)).rejects.toThrow(/certificate/);

    expect(listener.loginAttempts).toEqual([]);
  });

  it('rejects with a retryable error for a wrong password', async () => {
    const { sender } = await createSender({ password: 'wrong' });

    await expect(sender.sendEmail(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
  });
});
