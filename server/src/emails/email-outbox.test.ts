import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { enqueueTestEmail } from '../testing/delivery-fixtures';
import { startSmtpListener } from '../testing/smtp-listener';
import { clock, context, database } from '../testing/test-server';

import { deliverEmails } from './email-outbox';
import { createSmtpSender } from './smtp-sender';

const listener = await startSmtpListener();
const emailSender = createSmtpSender({ smtpUrl: listener.url, from: 'no-reply@example.com' });
const smtpContext = { ...context, emailSender };

beforeEach(async () => {
  listener.state = 'available';
  listener.receivedEmails = [];
  await database.deleteFrom('email_outbox').execute();
});
afterAll(listener.stop);

function listOutboxRows() {
  return database.selectFrom('email_outbox').selectAll().execute();
}

describe('deliverEmails', () => {
  it('erases a sent message and its code', async () => {
    const { to } = await enqueueTestEmail();

    await deliverEmails(smtpContext);

    expect(listener.receivedEmails).toMatchObject([{ to }]);
    expect(await listOutboxRows()).toEqual([]);
  });

  it('sends a message after an outage of the mail server', async () => {
    const { to } = await enqueueTestEmail();
    listener.state = 'unavailable';
    await deliverEmails(smtpContext);
    listener.state = 'available';
    clock.advanceTime({ seconds: 2 });

    await deliverEmails(smtpContext);

    expect(listener.receivedEmails).toMatchObject([{ to }]);
  });

  it('does not retry a permanent refusal', async () => {
    const { to } = await enqueueTestEmail();
    listener.responseCodesByAddress.set(to, 550);

    await deliverEmails(smtpContext);

    expect(await listOutboxRows()).toEqual([]);
  });

  it.each([451, 550])('sends a message that is queued behind six with reply %i', async (responseCode) => {
    for (let index = 0; index < 6; index += 1) {
      listener.responseCodesByAddress.set((await enqueueTestEmail()).to, responseCode);
    }
    const { to } = await enqueueTestEmail();

    await deliverEmails(smtpContext);

    expect(listener.receivedEmails).toMatchObject([{ to }]);
  });
});
