import { afterAll, expect, it } from 'vitest';

import { FakeClock } from '../fakes/fake-clock';
import { NO_ROOM_EMAIL, SAMPLE_PROPERTY_CODE } from '../fixtures/credentials';
import { buildSampleData } from '../fixtures/sample/sample-data';
import { startDevServer } from '../server/dev-server';
import { prepareServerOptions, signInSampleUser } from '../testing/seeded-server';

// The tests only read, so they share one seed. It runs in the first minute of a month.
const clock = new FakeClock('2028-03-01T00:00:00+07:00');
const { options, deleteData } = await prepareServerOptions();
const { apiUrl, stopServer } = await startDevServer({ ...options, clock });
const tenantClient = await signInSampleUser(apiUrl);
const sampleData = buildSampleData(clock.now());

afterAll(async () => {
  await stopServer();
  await deleteData();
});

/** Drops ids, media keys and receipt numbers, and the trailing zeros of quantities. */
function omitGeneratedValues(resources) {
  return JSON.parse(JSON.stringify(resources), (key, value) => {
    if (/^id$|Id$|Keys?$|^number$/.test(key)) return undefined;
    return value && /^(meter|unit)/.test(key) ? Number(value) : value;
  });
}

it.each([
  ['/bills', sampleData.bills],
  ['/repairs', sampleData.repairs],
  ['/packages', sampleData.packages],
  ['/announcements', sampleData.announcements],
  ['/lease', sampleData.leaseDocuments],
])('makes GET %s return the fixtures that the stub serves', async (url, expectedItems) => {
  const { items } = await tenantClient.get(url);

  expect(omitGeneratedValues(items)).toEqual(omitGeneratedValues(expectedItems));
});

it('creates one unpaid bill after 13 paid ones', async () => {
  const { items } = await tenantClient.listBills();

  expect(items.map((bill) => bill.status)).toEqual(['unpaid', ...Array(13).fill('paid')]);
});

it('charges 270.00 for water from 120 to 135 at 18 on the current bill', async () => {
  const [bill] = (await tenantClient.listBills()).items;

  expect(omitGeneratedValues(bill.lines[1])).toMatchObject({
    kind: 'water',
    meterPrev: 120,
    meterCurr: 135,
    unitRate: 18,
    amount: '270.00',
  });
});

it.each([
  ['/bills', 5, 'image/jpeg'],
  ['/repairs', 3, 'image/jpeg'],
  ['/packages', 3, 'image/jpeg'],
  ['/lease', 3, 'application/pdf'],
])('stores the files of GET %s', async (url, expectedCount, expectedType) => {
  const mediaKeys = JSON.stringify(await tenantClient.get(url)).match(/[\w/-]+\.(jpg|pdf)/g);

  const files = await Promise.all(mediaKeys.map((mediaKey) => tenantClient.downloadMedia(mediaKey)));

  expect(files.map((file) => file.contentType)).toEqual(Array(expectedCount).fill(expectedType));
});

it('leaves only the recent notifications unread', async () => {
  const { items } = await tenantClient.listNotifications();

  expect(items.filter(({ readAt }) => !readAt).map(({ type }) => type)).toEqual([
    'bill_issued',
    'package_arrived',
    'repair_updated',
    'announcement_published',
    'package_arrived',
    'announcement_published',
  ]);
});

it('creates a verified user with no room', async () => {
  const client = await signInSampleUser(apiUrl, NO_ROOM_EMAIL);

  expect(await client.getUser()).toMatchObject({ email: NO_ROOM_EMAIL, tenancy: null });
});

it('offers rooms on three floors under the fixed property code', async () => {
  const { rooms } = await tenantClient.lookUpProperty(SAMPLE_PROPERTY_CODE);

  expect(new Set(rooms.map((room) => room.floor))).toEqual(new Set([1, 2, 3]));
});
