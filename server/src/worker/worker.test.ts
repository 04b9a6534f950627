import { setTimeout } from 'node:timers/promises';

import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  createUserWithDevice,
  enqueueTestEmail,
  getSentPushes,
  notifyUser,
  registerTestDevice,
} from '../testing/delivery-fixtures';
import { createSignedInUser, createUnpaidBill } from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';

import { startWorker } from './worker';

function waitFor(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000 });
}

/** Starts a worker whose `method` of the sender `senderName` blocks until `releaseSender` is called. */
async function startBlockedWorker(senderName, method) {
  let releaseSender;
  const result = new Promise((resolve) => (releaseSender = () => resolve([])));
  const sendMock = vi.fn(() => result);
  const stopWorker = startWorker({ ...context, [senderName]: { [method]: sendMock } });
  onTestFinished(() => {
    releaseSender();
    return stopWorker();
  });
  await waitFor(() => expect(sendMock).toHaveBeenCalled());
  return { releaseSender, stopWorker };
}

describe('startWorker', () => {
  it('pushes a reminder when the clock reaches 09:00', async () => {
    const { tenantClient, bill } = await createUnpaidBill();
    const token = await registerTestDevice(tenantClient);
    clock.setTime('2027-01-08T08:59:59+07:00');
    onTestFinished(startWorker(context));

    clock.advanceTime({ seconds: 1 });

    await waitFor(() =>
      expect(getSentPushes(token)).toMatchObject([{ type: 'bill_reminder', resourceId: bill.id }]),
    );
  });

  it('deletes an account after its grace period', async () => {
    const { userId, tenantClient } = await createSignedInUser();
    await database
      .updateTable('users')
      .set({ deletionRequestedAt: clock.now() })
      .where('id', '=', userId)
      .execute();
    onTestFinished(startWorker(context));

    clock.advanceTime({ days: 32 });

    await waitFor(() => expect(tenantClient.getUser()).rejects.toMatchObject({ status: 401 }));
  });

  it('sends e-mail while the gateway does not reply', async () => {
    await notifyUser((await createUserWithDevice()).userId);
    await startBlockedWorker('pushSender', 'sendPushes');

    const message = await enqueueTestEmail();

    await waitFor(() => expect(context.emailSender.sentEmails).toContainEqual(message));
  });

  it('sends pushes while the mail server does not reply', async () => {
    const { userId, token } = await createUserWithDevice();
    await enqueueTestEmail();
    await startBlockedWorker('emailSender', 'sendEmail');

    await notifyUser(userId);

    await waitFor(() => expect(getSentPushes(token)).toHaveLength(1));
  });

  it('runs a job again after a database error', async () => {
    const logger = pino({ level: 'silent' });
    const logError = vi.spyOn(logger, 'error');
    const message = await enqueueTestEmail();
    await database.schema.alterTable('email_outbox').renameTo('renamed_outbox').execute();
    onTestFinished(startWorker({ ...context, logger }));
    await waitFor(() =>
      expect(logError).toHaveBeenCalledWith(expect.anything(), 'Job deliverEmails failed.'),
    );

    await database.schema.alterTable('renamed_outbox').renameTo('email_outbox').execute();

    await waitFor(() => expect(context.emailSender.sentEmails).toContainEqual(message));
  });

  it('records the running batch before it stops', async () => {
    await enqueueTestEmail();
    const { releaseSender, stopWorker } = await startBlockedWorker('emailSender', 'sendEmail');
    void setTimeout(200).then(releaseSender);

    await stopWorker();

    expect(await database.selectFrom('email_outbox').selectAll().execute()).toEqual([]);
  });
});
