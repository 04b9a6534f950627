import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildShortPaidBill, createBillApi } from '@/testing/bill-builders';
import { buildBill, buildPage, buildPaidBill, buildSlip } from '@/testing/builders';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openPay(bill = buildBill()) {
  const app = await launchApp({ api: createBillApi([bill]) });
  await pressButton('Pay');
  await screen.findByText('Transfer to this account');
  return app;
}

it('shows the bank account and no QR without a PromptPay id', async () => {
  await openPay();

  expect(screen.getByText('000-0-00000-0')).toBeVisible();
  expect(screen.queryByText(/QR/)).toBeNull();
});

it('copies the amount without a currency sign or separator', async () => {
  await openPay();

  await pressButton('Copy amount');

  expect(setStringAsync).toHaveBeenLastCalledWith('4770.00');
});

it('copies what is left after a short payment', async () => {
  await openPay(buildShortPaidBill());

  await pressButton('Copy amount');

  expect(setStringAsync).toHaveBeenLastCalledWith('770.00');
});

it('checks on opening that the bill is still unpaid', async () => {
  const { api } = await launchApp({ api: createBillApi([buildBill()]) });
  await screen.findByText('Unpaid');
  api.setResponse('GET /bills', buildPage([buildPaidBill()]));

  await pressButton('Pay');

  expect(await screen.findByText(/This bill is already paid/)).toBeVisible();
});

it('offers to attach the slip only after the return from the bank app', async () => {
  await openPay();
  expect(screen.queryByText(/Finished the transfer/)).toBeNull();

  await returnToForeground();

  expect(await screen.findByText(/Finished the transfer/)).toBeVisible();
});

it('leads to the slip form', async () => {
  await openPay();

  await pressButton('I have paid, attach slip');

  expect(await screen.findByText('Add your transfer slip')).toBeVisible();
});

describe('warning against a second payment', () => {
  it('appears for a submitted slip', async () => {
    await launchApp({ api: createBillApi([buildBill({ status: 'slip_submitted', slips: [buildSlip()] })]) });
    await pressButton('View slip');

    await pressButton('Pay');

    expect(await screen.findByText(/Take care not to pay twice/)).toBeVisible();
  });

  it('appears for a slip that is still queued', async () => {
    const { setOnline } = await launchApp({ api: createBillApi([buildBill()]) });
    await pressButton('Attach slip');
    await setOnline(false);
    await pressButton('Gallery');
    await pressButton('Send slip');
    await screen.findByText('Waiting to send');

    await pressButton('Pay');

    expect(await screen.findByText(/Take care not to pay twice/)).toBeVisible();
  });

  it('appears for a slip that was rejected with no amount counted', async () => {
    await openPay(buildBill({ slips: [buildSlip({ state: 'rejected', rejectReason: 'blurred' })] }));

    expect(screen.getByText(/do not pay again/)).toBeVisible();
  });

  it('is absent when the remainder of a short payment is due', async () => {
    await openPay(buildShortPaidBill());

    expect(screen.queryByText(/pay again|pay twice/)).toBeNull();
  });
});
