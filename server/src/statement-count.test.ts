// `npm run bench` prints the counts that these tests store in `task.meta`.
import { channel } from 'node:diagnostics_channel';

import { addMonthsToPeriod } from '@hongdee/contract/dates';
import { MAX_PENDING_SLIP_COUNT } from '@hongdee/contract/limits';
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { TEST_ANNOUNCEMENT } from './announcements/testing/announcement-fixtures';
import { TEST_RENEWAL } from './leases/testing/lease-fixtures';
import { deliverPushes } from './notifications/push-outbox';
import { createDueReminders } from './reminders/reminder.job';
import { TEST_REPAIR } from './repairs/testing/repair-fixtures';
import { createUserWithDevice, notifyUser, registerTestDevice } from './testing/delivery-fixtures';
import {
  createApprovedTenant,
  createLandlord,
  createPendingTenant,
  createRoomRequest,
  createUnpaidBill,
} from './testing/fixtures';
import { app, context } from './testing/test-server';

const MANY_ROW_COUNT = 5;
const REMINDER_TIME = '2027-01-08T09:00:00+07:00';

/** Counts in the driver, so `BEGIN` and the rate limiter's statements count too. A connection's setup does not. */
async function countStatements(operation) {
  const queryChannel = channel('tracing:mysql2:query:start');
  const statements = [];
  const recordStatement = ({ query }) => statements.push(query);
  queryChannel.subscribe(recordStatement);
  await operation().finally(() => queryChannel.unsubscribe(recordStatement));
  return statements.filter((statement) => !statement.startsWith('SET SESSION')).length;
}

async function expectConstantStatementCount(task, prepareOperation) {
  const countForOneRow = await countStatements(await prepareOperation(1));
  const countForManyRows = await countStatements(await prepareOperation(MANY_ROW_COUNT));
  task.meta.statementCounts = [countForOneRow, countForManyRows];

  expect(countForOneRow).toBeGreaterThan(0);
  expect(countForManyRows).toBe(countForOneRow);
}

function createRows(rowCount, createRow) {
  return Promise.all(Array.from({ length: rowCount }, (_, index) => createRow(index)));
}

async function addPaidBill({ tenantClient, managementClient, tenancyId }, index) {
  const period = addMonthsToPeriod(TEST_BILL.period, -index);
  const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, period });
  const slip = await tenantClient.submitSlip(bill.id);
  await managementClient.acceptSlip(slip.id);
}

async function addRepair({ tenantClient, managementClient }) {
  const repair = await tenantClient.submitRepair(TEST_REPAIR);
  await managementClient.updateRepair(repair.id, { status: 'acknowledged', note: 'รับเรื่องแล้ว' });
}

function addPackage({ managementClient, tenancyId }) {
  return managementClient.createPackage({ tenancyId });
}

function addAnnouncement({ managementClient }) {
  return managementClient.createAnnouncement(TEST_ANNOUNCEMENT);
}

function addLeaseDocument({ managementClient, tenancyId }) {
  return managementClient.createLeaseDocument({ ...TEST_RENEWAL, tenancyId });
}

async function addTenant({ landlord }, index) {
  const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: `30${index}` });
  await registerTestDevice(tenantClient);
}

const ROW_FACTORY_BY_LIST_ROUTE = {
  'GET /bills': addPaidBill,
  'GET /repairs': addRepair,
  'GET /packages': addPackage,
  'GET /announcements': addAnnouncement,
  'GET /lease': addLeaseDocument,
  'GET /notifications': addPackage,
  'GET /management/rooms': addTenant,
  'GET /management/tenancies': addTenant,
  'GET /management/events': addTenant,
  'GET /management/bills': addPaidBill,
  'GET /management/slips': addPaidBill,
  'GET /management/receipts': addPaidBill,
  'GET /management/repairs': addRepair,
  'GET /management/packages': addPackage,
  'GET /management/announcements': addAnnouncement,
  'GET /management/lease-documents': addLeaseDocument,
};

describe('the statement count of a list is independent of its length', () => {
  it('covers every list route', async () => {
    const { paths } = (await app.inject('/openapi.json')).json();

    const listRoutes = Object.entries(paths)
      .filter(([, { get }]) => get?.parameters?.some(({ name }) => name === 'limit'))
      .map(([path]) => `GET ${path}`);

    expect(Object.keys(ROW_FACTORY_BY_LIST_ROUTE).sort()).toEqual(listRoutes.sort());
  });

  it.for(Object.entries(ROW_FACTORY_BY_LIST_ROUTE))('%s', async ([route, addRow], { task }) => {
    const tenant = await createApprovedTenant();
    await createRows(MANY_ROW_COUNT, (index) => addRow(tenant, index));
    const client = route.includes('/management/') ? tenant.managementClient : tenant.tenantClient;
    const path = route.slice(route.lastIndexOf('/'));

    await expectConstantStatementCount(task, (limit) => async () => {
      expect((await client.get(path, { limit })).items).toHaveLength(limit);
    });
  });
});

async function createPropertyWithTenants(tenantCount) {
  const landlord = await createLandlord();
  await createRows(tenantCount, (index) => addTenant({ landlord }, index));
  return landlord;
}

function createLinesWithPhotos(managementClient, lineCount) {
  return createRows(lineCount, async () => ({
    ...TEST_BILL.lines[1],
    meterPhotoKey: await managementClient.uploadMedia('meter', SAMPLE_IMAGE),
  }));
}

/** Each function creates the rows that its key names, and returns the operation to count. */
const FAN_OUT_OPERATIONS = {
  'GET /property/:code, by open rooms': async (roomCount) => {
    const { tenantClient, managementClient, landlord } = await createApprovedTenant();
    await createRows(roomCount, (index) => managementClient.createRoom({ number: `30${index}` }));
    return () => tenantClient.lookUpProperty(landlord.propertyCode);
  },
  'POST /management/tenancies/:id/approve, by competing requests': async (requestCount) => {
    const { managementClient, landlord, room, tenancyId } = await createPendingTenant();
    await createRows(requestCount, () => createRoomRequest(landlord, room.id));
    return () => managementClient.approveTenancy(tenancyId);
  },
  'POST /management/bills, by lines with photos': async (lineCount) => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const lines = await createLinesWithPhotos(managementClient, lineCount);
    return () => managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });
  },
  'PUT /management/bills/:id, by lines with photos': async (lineCount) => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const lines = await createLinesWithPhotos(managementClient, lineCount);
    const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });
    return () => managementClient.correctBill(bill.id, { dueDate: '2027-01-31', lines });
  },
  'DELETE /management/bills/:id, by lines with photos': async (lineCount) => {
    const { managementClient, tenancyId } = await createApprovedTenant();
    const lines = await createLinesWithPhotos(managementClient, lineCount);
    const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });
    return () => managementClient.deleteBill(bill.id);
  },
  'POST /management/slips/:id/accept, by pending slips': async (slipCount) => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();
    const [slip] = await createRows(Math.min(slipCount, MAX_PENDING_SLIP_COUNT), () =>
      tenantClient.submitSlip(bill.id),
    );
    return () => managementClient.acceptSlip(slip.id);
  },
  'POST /management/announcements, by tenants': async (tenantCount) => {
    const landlord = await createPropertyWithTenants(tenantCount);
    return () => addAnnouncement(landlord);
  },
  'PATCH /management/announcements/:id, by tenants': async (tenantCount) => {
    const { managementClient } = await createPropertyWithTenants(tenantCount);
    const { id } = await addAnnouncement({ managementClient });
    return () => managementClient.updateAnnouncement(id, { endsAt: '2027-01-09T15:00:00+07:00' });
  },
  'DELETE /management/announcements/:id, by tenants': async (tenantCount) => {
    const { managementClient } = await createPropertyWithTenants(tenantCount);
    const { id } = await addAnnouncement({ managementClient });
    return () => managementClient.deleteAnnouncement(id);
  },
  'POST /repairs, by photos': async (photoCount) => {
    const { tenantClient } = await createApprovedTenant();
    const photoKeys = await createRows(photoCount, () => tenantClient.uploadMedia('repair', SAMPLE_IMAGE));
    return () => tenantClient.submitRepair({ ...TEST_REPAIR, photoKeys });
  },
  'POST /notifications/read, by notifications': async (notificationCount) => {
    const { tenantClient, userId } = await createUserWithDevice();
    await createRows(notificationCount, () => notifyUser(userId));
    const { items } = await tenantClient.listNotifications();
    return () => tenantClient.post('/notifications/read', { ids: items.map(({ id }) => id) });
  },
  'createDueReminders, by bills of one batch': async (billCount) => {
    // The first run takes the bills of the other tests.
    const reminderContext = { ...context, clock: new FakeClock(REMINDER_TIME) };
    await createDueReminders(reminderContext);
    await createRows(billCount, () => createUnpaidBill());
    return () => createDueReminders(reminderContext);
  },
  'deliverPushes, by pushes of one batch': async (pushCount) => {
    // The first run takes the pushes of the other tests.
    await deliverPushes(context);
    await createRows(pushCount, async () => notifyUser((await createUserWithDevice()).userId));
    return () => deliverPushes(context);
  },
};

describe('the statement count of an operation is independent of its fan-out', () => {
  it.for(Object.entries(FAN_OUT_OPERATIONS))('%s', ([, prepareOperation], { task }) =>
    expectConstantStatementCount(task, prepareOperation),
  );
});
