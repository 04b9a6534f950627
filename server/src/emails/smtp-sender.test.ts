import { describe, expect, it, onTestFinished } from 'vitest';

import { startSmtpListener } from '../testing/smtp-listener';

import { EmailRefusedError } from './email-sender';
import { createSmtpSender } from './smtp-sender';

const SENDER_ADDRESS = 'no-reply@example.com';
const MESSAGE = {
  to: 'tenant@example.com',
  subject: 'รหัสยืนยันอีเมลสำหรับแอปห้องดีของคุณ',
  text: 'สวัสดี ผู้เช่าทดสอบ\n\nรหัสยืนยันของคุณคือ 123456\n',
};

async function createSender(options) {
  const listener = await startSmtpListener();
  onTestFinished(listener.stop);
  const sender = createSmtpSender({ smtpUrl: listener.url, from: `ห้องดี <${SENDER_ADDRESS}>`, ...options });
  return { listener, sender };
}

describe('createSmtpSender', () => {
  it('delivers a Thai subject and body unchanged', async () => {
    const { listener, sender } = await createSender();

    await sender.sendEmail(MESSAGE);

    expect(listener.receivedEmails).toEqual([{ ...MESSAGE, from: SENDER_ADDRESS }]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { listener, sender } = await createSender();

    await sender.sendEmail({ ...MESSAGE, subject: 'Code\r\nBcc: other@example.com' });

    expect(listener.receivedEmails).toMatchObject([
      { to: MESSAGE.to, subject: 'Code Bcc: other@example.com' },
    ]);
  });

  it('rejects with EmailRefusedError when the recipient gets a 5xx reply', async () => {
    const { listener, sender } = await createSender();
    listener.responseCodesByAddress.set(MESSAGE.to, 550);

    await expect(sender.sendEmail(MESSAGE)).rejects.toBeInstanceOf(EmailRefusedError);
  });

  it.each([
    [MESSAGE.to, 451],
    [SENDER_ADDRESS, 550],
  ])('rejects with a retryable error when %s gets reply %i', async (address, responseCode) => {
    const { listener, sender } = await createSender();
    listener.responseCodesByAddress.set(address, responseCode);

    await expect(sender.sendEmail(MESSAGE)).rejects.not.toBeInstanceOf(EmailRefusedError);
  });

  it('rejects after the timeout when the server does not reply', async () => {
    const { listener, sender } = await createSender({ timeoutMs: 200 });
    listener.state = 'unresponsive';

    await expect(sender.sendEmail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
