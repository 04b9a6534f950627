import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildBillHistory, buildShortPaidBill, createBillApi } from '@/testing/bill-builders';
import { buildBill, buildPage, buildPaidBill, buildSlip, buildTokens } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

async function listTexts(pattern: RegExp) {
  return (await screen.findAllByText(pattern)).map((text) => text.props.children);
}

async function scrollToEnd() {
  await fireEventAsync.scroll(await screen.findByText('January 2027'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2000 },
      contentSize: { width: 390, height: 2400 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
}

describe('unpaid bills', () => {
  it('shows each one, oldest due date first', async () => {
    const bills = [
      buildBill(),
      buildBill({ period: '2026-12', dueDate: '2027-01-20' }),
      buildBill({ period: '2026-11' }),
    ];

    await launchApp({ api: createBillApi(bills) });

    expect(await listTexts(/^\w+ \d{4} bill$/)).toEqual([
      'November 2026 bill',
      'January 2027 bill',
      'December 2026 bill',
    ]);
  });

  it('shows one that is beyond the first page', async () => {
    await launchApp({ api: createBillApi([...buildBillHistory(60), buildBill({ period: '2021-06' })]) });

    expect(await screen.findByText('June 2021 bill')).toBeVisible();
  });

  it('shows one of an earlier room, in place of "Nothing to pay"', async () => {
    const earlierBill = buildBill({ period: '2024-06', tenancyId: 'tenancy-0', isReadOnly: true });

    await launchApp({ api: createBillApi([...buildBillHistory(30), earlierBill]) });

    expect(await screen.findByText('June 2024')).toBeVisible();
    expect(screen.queryByText('Nothing to pay')).toBeNull();
  });

  it.each([false, true])('shows what is left after a short payment (isReadOnly: %p)', async (isReadOnly) => {
    await launchApp({ api: createBillApi([buildShortPaidBill({ isReadOnly })]) });

    expect(await screen.findByText('฿770.00')).toBeVisible();
    expect(screen.getByText('Left to pay of ฿4,770.00')).toBeVisible();
  });

  it('offers no Pay button while a slip waits for the office', async () => {
    await launchApp({ api: createBillApi([buildBill({ status: 'slip_submitted', slips: [buildSlip()] })]) });

    await screen.findByText('Waiting for the office to check your slip');
    expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
  });

  it.each([
    ['2027-01-11T23:59:00+07:00', 'Unpaid', 'Due today'],
    ['2027-01-12T00:00:00+07:00', 'Overdue', 'Due 11 Jan · 1 day late'],
  ])('shows a cached one at %s as %s', async (time, expectedStatus, expectedDueText) => {
    const { clock, restartApp, setOnline } = await launchApp({ api: createBillApi([buildBill()]) });
    await screen.findByText('Due 11 Jan · in 6 days');
    await setOnline(false);

    await restartApp(() => clock.setTime(time));

    expect(await screen.findByText(expectedDueText)).toBeVisible();
    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  it("counts no days left on an overdue one when the phone's clock is behind", async () => {
    await launchApp({ api: createBillApi([buildBill({ status: 'overdue' })]) });

    expect(await screen.findByText('Due 11 Jan')).toBeVisible();
  });

  it('shows the Buddhist year in Thai', async () => {
    await launchApp({ api: createBillApi([buildBill()]), locale: 'th' });

    expect(await screen.findByText('บิลเดือนมกราคม 2570')).toBeVisible();
  });
});

describe('history', () => {
  it('lists paid bills newest first', async () => {
    await launchApp({ api: createBillApi(buildBillHistory(3)) });

    expect(await listTexts(/^\w+ \d{4}$/)).toEqual(['January 2027', 'December 2026', 'November 2026']);
  });

  it('dates a payment in Bangkok time', async () => {
    await launchApp({ api: createBillApi([{ ...buildPaidBill(), paidAt: '2027-01-03T17:00:00Z' }]) });

    expect(await screen.findByText('Paid 4 Jan')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    await launchApp({ api: createBillApi(buildBillHistory(25)) });

    await scrollToEnd();

    expect(await screen.findByText('January 2025')).toBeVisible();
  });

  it('loads the next page after a refresh that was running at the end of the list', async () => {
    const { api, clock } = await launchApp({ api: createBillApi(buildBillHistory(25)) });
    await screen.findByText('January 2027');
    let resolveRefresh;
    api.setResponse('POST /auth/refresh', new Promise((resolve) => (resolveRefresh = resolve)));
    clock.advanceTime({ hours: 1 });
    await returnToForeground();

    await scrollToEnd();
    resolveRefresh(buildTokens());

    expect(await screen.findByText('January 2025')).toBeVisible();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await launchApp({ api: new FakeApi({ 'GET /bills': new Promise(() => {}) }) });

    await screen.findByText('Room 204');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('says when there are no bills', async () => {
    await launchApp();

    expect(await screen.findByText('No bills yet')).toBeVisible();
  });

  it('retries after a failed load', async () => {
    const api = new FakeApi();
    api.setError('GET /bills', 'SERVICE_UNAVAILABLE');
    await launchApp({ api });
    await screen.findByText('Could not load');
    api.setResponse('GET /bills', buildPage([buildBill()]));

    await pressButton('Try again');

    expect(await screen.findByText('฿4,770.00')).toBeVisible();
  });

  it('refreshes on a pull', async () => {
    const { api } = await launchApp({ api: createBillApi([buildBill()]) });
    await screen.findByText('Unpaid');
    api.setResponse('GET /bills', buildPage([buildPaidBill()]));

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Nothing to pay')).toBeVisible();
  });
});
