import { screen } from '@testing-library/react-native';

import { buildBillHistory, createBillApi } from '@/testing/bill-builders';
import { buildBill, buildPaidBill, buildSlip, buildTenancy, buildUser } from '@/testing/builders';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

const WRITE_BUTTON_NAME = /^(Pay|Attach slip|Cancel this slip)/;

function endTenancy(api) {
  api.setResponse('GET /me', buildUser({ tenancy: buildTenancy({ status: 'ended' }), hasBillHistory: true }));
}

async function openPastBills(bills) {
  const api = createBillApi(bills.map((bill) => ({ ...bill, isReadOnly: true })));
  endTenancy(api);
  await launchApp({ api });
  await pressText('Past bills');
}

it('shows an old unpaid bill above the history', async () => {
  await openPastBills([...buildBillHistory(30), buildBill({ period: '2024-01' })]);

  const [firstPeriod] = await screen.findAllByText(/^\w+ \d{4}$/);

  expect(firstPeriod).toHaveTextContent('January 2024');
});

it('offers no way to pay, attach or cancel', async () => {
  await openPastBills([buildBill({ status: 'slip_submitted', slips: [buildSlip()] })]);

  await pressText('January 2027');

  await screen.findByText(/View only/);
  expect(screen.queryByRole('button', { name: WRITE_BUTTON_NAME })).toBeNull();
});

it('treats a bill that was cached before the tenancy ended as read-only', async () => {
  const { api } = await launchApp({ api: createBillApi([buildBill()]) });
  await screen.findByText('January 2027 bill');
  endTenancy(api);
  api.setError('GET /bills', 'SERVICE_UNAVAILABLE');
  await returnToForeground();
  await pressText('Past bills');

  await pressText('January 2027');

  await screen.findByText('Amount due');
  expect(screen.queryByRole('button', { name: WRITE_BUTTON_NAME })).toBeNull();
});

it('opens the receipt of a paid bill', async () => {
  await openPastBills([buildPaidBill()]);
  await pressText('January 2027');

  await pressButton('Receipt');

  expect(await screen.findByText('HD-000001')).toBeVisible();
});
