import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { screen } from '@testing-library/react-native';

import { createBillApi } from '@/testing/bill-builders';
import { buildBill, buildPage, buildPaidBill, buildSlip } from '@/testing/builders';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

const CANCEL_ROUTE = 'POST /slips/slip-1/cancel';

function buildSubmittedBill(slipOverrides = {}) {
  return buildBill({ status: 'slip_submitted', slips: [buildSlip({ id: 'slip-1', ...slipOverrides })] });
}

function buildRejectedBill(slipOverrides) {
  return buildBill({ slips: [buildSlip({ id: 'slip-1', state: 'rejected', ...slipOverrides })] });
}

async function openBill(bill) {
  const app = await launchApp({ api: createBillApi([bill]) });
  await pressText(/^January 2027/);
  await screen.findByText('Transfer slip');
  return app;
}

async function cancelSlip() {
  await pressButton('Cancel this slip');
  await pressButton('Yes, cancel the slip');
}

it.each([
  ['Submitted', buildSubmittedBill()],
  ['Accepted', buildPaidBill({ slips: [buildSlip({ state: 'accepted' })] })],
  ['Not accepted', buildRejectedBill({ rejectReason: 'blurred' })],
  ['Cancelled', buildRejectedBill({ cancelledAt: TEST_START_TIME })],
])('labels a slip "%s"', async (expectedLabel, bill) => {
  await openBill(bill);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it("shows the office's reason on the Bills tab", async () => {
  await launchApp({ api: createBillApi([buildRejectedBill({ rejectReason: 'amount short' })]) });

  expect(await screen.findByText('amount short')).toBeVisible();
});

it('shows the reason while another slip is still submitted', async () => {
  const slips = [buildSlip({ amount: '770.00' }), buildSlip({ state: 'rejected', rejectReason: 'blurred' })];

  await openBill(buildBill({ status: 'slip_submitted', slips }));

  expect(screen.getByText('Reason: blurred')).toBeVisible();
});

it('explains a reversed payment', async () => {
  await openBill(buildRejectedBill({ reversedAt: TEST_START_TIME }));

  expect(screen.getByText('The office reversed this payment')).toBeVisible();
});

it('does not report a cancelled slip as rejected', async () => {
  await openBill(buildRejectedBill({ cancelledAt: TEST_START_TIME }));

  expect(screen.queryByText(/not accepted/i)).toBeNull();
});

it("names the month of the tenant's other bill that holds the same slip", async () => {
  await openBill(buildSubmittedBill({ isDuplicate: true, duplicateBillPeriod: '2026-12' }));

  expect(screen.getByText(/You also sent this slip for December 2026/)).toBeVisible();
});

it("says nothing of a duplicate on another tenant's bill", async () => {
  await openBill(buildSubmittedBill({ isDuplicate: true }));

  expect(screen.queryByText(/You also sent this slip/)).toBeNull();
});

it('returns the bill to unpaid when its slip is cancelled', async () => {
  const { api } = await openBill(buildSubmittedBill());
  api.setHandler(CANCEL_ROUTE, () => {
    const bill = buildRejectedBill({ cancelledAt: TEST_START_TIME });
    api.setResponse('GET /bills', buildPage([bill]));
    return bill.slips[0];
  });

  await cancelSlip();

  expect(await screen.findByText('Unpaid')).toBeVisible();
});

it('explains that a reviewed slip cannot be cancelled', async () => {
  const { api } = await openBill(buildSubmittedBill());
  api.setError(CANCEL_ROUTE, 'SLIP_NOT_SUBMITTED');

  await cancelSlip();

  expect(await screen.findByText('The office has already reviewed this slip.')).toBeOnTheScreen();
});

it('disables cancellation while offline', async () => {
  const { setOnline } = await openBill(buildSubmittedBill());

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Cancel this slip' })).toBeDisabled();
});
