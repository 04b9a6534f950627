import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState, type AppStateStatus } from 'react-native';

import { buildBill, buildPage, buildPaidBill } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

const CACHE_KEY = 'user-1/query-cache';
const BILL_TITLE = 'January 2027 bill';

const getRealTime = Date.now;

/** react-query reads `Date.now`, not the injected clock. The time keeps running from `instant`. */
function setSystemTime(instant: string | Date) {
  const offsetMs = new Date(instant).getTime() - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}

beforeEach(() => setSystemTime(TEST_START_TIME));
afterAll(() => {
  Date.now = getRealTime;
});

function changeAppState(state: AppStateStatus) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}

async function launchWithBills() {
  const bills = [buildBill(), buildPaidBill({ period: '2026-12' })];
  const app = await launchApp({ api: new FakeApi({ 'GET /bills': buildPage(bills) }) });
  await screen.findByText(BILL_TITLE);
  return app;
}

it('shows the cached bills and the time of their last update on an offline cold start', async () => {
  const { device, restartApp } = await launchWithBills();

  await restartApp(() => {
    setSystemTime('2027-01-05T12:00:00+07:00');
    device.networkMonitor.setOnline(false);
  });

  expect(await screen.findByText(BILL_TITLE)).toBeVisible();
  expect(screen.getByText('Offline · last updated 10:00')).toBeVisible();
});

it('shows a 45-day-old cache', async () => {
  const { device, restartApp } = await launchWithBills();

  await restartApp(() => {
    const cache = JSON.parse(device.storage.values.get(CACHE_KEY), (key, value) =>
      key === 'timestamp' || key === 'dataUpdatedAt' ? value - 45 * millisecondsInDay : value,
    );
    device.storage.values.set(CACHE_KEY, JSON.stringify(cache));
    device.networkMonitor.setOnline(false);
  });

  expect(await screen.findByText(BILL_TITLE)).toBeVisible();
  expect(screen.getByText('Offline · last updated 21 Nov 2026 10:00')).toBeVisible();
});

it('keeps the cache after a failed refetch and a restart', async () => {
  const { api, device, restartApp } = await launchWithBills();
  api.setError('GET /me', 'SERVICE_UNAVAILABLE');
  api.setError('GET /bills', 'SERVICE_UNAVAILABLE');
  await returnToForeground();
  await screen.findByText(/^Could not refresh/);

  await restartApp(() => device.networkMonitor.setOnline(false));

  expect(await screen.findByText(BILL_TITLE)).toBeVisible();
});

it('does not show the failed refetch of the previous launch', async () => {
  const { api, restartApp } = await launchWithBills();
  api.setError('GET /bills', 'SERVICE_UNAVAILABLE');
  await returnToForeground();
  await screen.findByText(/^Could not refresh/);

  await restartApp(() => api.setResponse('GET /bills', new Promise(() => {})));

  await screen.findByText(BILL_TITLE);
  expect(screen.queryByText(/^Could not refresh/)).not.toBeOnTheScreen();
});

it('saves a cached receipt as a PDF on an offline cold start', async () => {
  const { device, restartApp } = await launchWithBills();
  await restartApp(() => device.networkMonitor.setOnline(false));

  await pressText('December 2026');
  await pressButton('Receipt');
  await pressButton('Save PDF');

  expect(await screen.findByText('Receipt saved')).toBeOnTheScreen();
});

it('makes a cached bill overdue at midnight in Bangkok on a phone in another time zone', async () => {
  const { clock, device, restartApp } = await launchWithBills();

  await restartApp(() => {
    clock.setTime('2027-01-12T00:00:00+07:00');
    device.networkMonitor.setOnline(false);
  });

  const dayOnPhone = clock.now().getDate();
  expect(dayOnPhone).toBe(11);
  expect(await screen.findByText('Due 11 Jan · 1 day late')).toBeVisible();
});

it('refreshes on reconnect', async () => {
  const { api, setOnline } = await launchWithBills();
  await setOnline(false);
  api.setResponse('GET /bills', buildPage([buildPaidBill()]));

  await setOnline(true);

  expect(await screen.findByText('Nothing to pay')).toBeVisible();
});

it('refreshes on return to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { api } = await launchWithBills();
  await changeAppState('background');
  api.setResponse('GET /bills', buildPage([buildPaidBill()]));

  await changeAppState('active');

  expect(await screen.findByText('Nothing to pay')).toBeVisible();
});

it('discards a cache of another format version', async () => {
  const { device, restartApp } = await launchWithBills();

  await restartApp(async () => {
    const cache = JSON.parse(device.storage.values.get(CACHE_KEY)!);
    await device.storage.setItem(CACHE_KEY, JSON.stringify({ ...cache, buster: '0' }));
    device.networkMonitor.setOnline(false);
  });

  expect(await screen.findByText('Could not load')).toBeVisible();
});

it('launches with a corrupt cache', async () => {
  const { device, restartApp } = await launchWithBills();
  // react-query logs the parse error in development.
  const logSpies = [
    jest.spyOn(console, 'error').mockReturnValue(),
    jest.spyOn(console, 'warn').mockReturnValue(),
  ];

  await restartApp(() => device.storage.setItem(CACHE_KEY, '{"clientState":'));

  for (const logSpy of logSpies) logSpy.mockRestore();
  expect(await screen.findByText(BILL_TITLE)).toBeVisible();
});
