import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { createId } from '../database/ids';
import { deliverPushes } from '../notifications/push-outbox';
import { getSentPushes, registerTestDevice } from '../testing/delivery-fixtures';
import { createSubmittedSlip, createUnpaidBill } from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';

import { createDueReminders } from './reminder.job';

// TEST_BILL is due on 2027-01-11, and reminderDaysBefore defaults to 3.
const REMINDER_TIME = '2027-01-08T09:00';

function setBangkokTime(dateTime) {
  clock.setTime(`${dateTime}+07:00`);
}

function runJobAt(dateTime) {
  setBangkokTime(dateTime);
  return createDueReminders(context);
}

function listReminders(userId) {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('type', '=', 'bill_reminder')
    .execute();
}

/** Returns the id of the tenant who owns the bills. */
async function createUnpaidBills(billCount) {
  const { userId, bill } = await createUnpaidBill();
  const row = await database.selectFrom('bills').selectAll().where('id', '=', bill.id).executeTakeFirst();
  const copies = Array.from({ length: billCount - 1 }, (_, index) => ({
    ...row,
    id: createId(),
    period: `${2028 + index}-01`,
  }));
  await database.insertInto('bills').values(copies).execute();
  return userId;
}

describe('the time of a reminder', () => {
  it.each([
    ['2027-01-07T20:59', 0],
    ['2027-01-08T08:59:59.999', 0],
    ['2027-01-08T09:00', 1],
    ['2027-01-08T20:59:59.999', 1],
    ['2027-01-08T21:00', 0],
    ['2027-01-09T08:59', 0],
    ['2027-01-09T09:00', 1],
    ['2027-01-11T20:59', 1],
    ['2027-01-12T09:00', 0],
  ])('a first run at %s creates %i', async (dateTime, expectedCount) => {
    const { userId } = await createUnpaidBill();

    await runJobAt(dateTime);

    expect(await listReminders(userId)).toHaveLength(expectedCount);
  });

  it.each([
    [5, '2027-01-05T20:59', 0],
    [5, '2027-01-06T09:00', 1],
    [0, '2027-01-10T20:59', 0],
    [0, '2027-01-11T09:00', 1],
  ])(
    'with reminderDaysBefore %i, a run at %s creates %i',
    async (reminderDaysBefore, dateTime, expectedCount) => {
      const { userId, managementClient } = await createUnpaidBill();
      await managementClient.updateProperty({ reminderDaysBefore });

      await runJobAt(dateTime);

      expect(await listReminders(userId)).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['2027-01-08T08:59:59.999', 1],
    ['2027-01-08T09:00', 0],
  ])('a bill issued at %s gets %i', async (issueTime, expectedCount) => {
    setBangkokTime(issueTime);
    const { userId } = await createUnpaidBill();

    await runJobAt('2027-01-09T09:00');

    expect(await listReminders(userId)).toHaveLength(expectedCount);
  });
});

describe('createDueReminders', () => {
  it('states the amount that is still due after a short payment', async () => {
    const { userId, managementClient, bill, slip } = await createSubmittedSlip();
    await managementClient.rejectSlip(slip.id, { reason: 'amount short', receivedAmount: '5000' });

    await runJobAt(REMINDER_TIME);

    expect(await listReminders(userId)).toMatchObject([
      { resourceId: bill.id, texts: { th: { body: 'ยอดที่ต้องชำระ ฿654.00 ครบกำหนด 11 ม.ค. 2570' } } },
    ]);
  });

  it.each([
    ['is paid', ({ managementClient, bill }) => managementClient.recordPayment(bill.id)],
    ['has a submitted slip', ({ tenantClient, bill }) => tenantClient.submitSlip(bill.id)],
    ['is deleted', ({ managementClient, bill }) => managementClient.deleteBill(bill.id)],
    [
      'belongs to an ended tenancy',
      ({ managementClient, tenancyId }) => managementClient.endTenancy(tenancyId, { allowUnpaidBills: true }),
    ],
  ])('skips a bill that %s', async (description, changeBill) => {
    const tenant = await createUnpaidBill();
    await changeBill(tenant);

    await runJobAt(REMINDER_TIME);

    expect(await listReminders(tenant.userId)).toEqual([]);
  });

  it('does not remind again on a later run', async () => {
    const { userId } = await createUnpaidBill();
    await runJobAt(REMINDER_TIME);

    await runJobAt('2027-01-09T09:00');

    expect(await listReminders(userId)).toHaveLength(1);
  });

  it('reminds again for a corrected due date', async () => {
    const { userId, managementClient, bill } = await createUnpaidBill();
    await runJobAt(REMINDER_TIME);
    await managementClient.correctBill(bill.id, { dueDate: '2027-01-20', lines: TEST_BILL.lines });

    await runJobAt('2027-01-17T09:00');

    expect(await listReminders(userId)).toHaveLength(2);
  });

  it('keeps the inbox entry and sends no push when reminders are off', async () => {
    const { tenantClient } = await createUnpaidBill();
    const token = await registerTestDevice(tenantClient);
    await tenantClient.updateUser({ notifyPrefs: { reminders: false } });

    await runJobAt(REMINDER_TIME);
    await deliverPushes(context);

    expect((await tenantClient.listNotifications()).items[0]).toMatchObject({ type: 'bill_reminder' });
    expect(getSentPushes(token)).toEqual([]);
  });

  it.each([1, 2, 4])(
    'creates one reminder for each of 450 bills with %i concurrent workers',
    async (workerCount) => {
      const userId = await createUnpaidBills(450);

      await Promise.all(Array.from({ length: workerCount }, () => runJobAt(REMINDER_TIME)));

      const billIds = (await listReminders(userId)).map((reminder) => reminder.resourceId);
      expect(billIds).toHaveLength(450);
      expect(new Set(billIds).size).toBe(450);
    },
  );
});
