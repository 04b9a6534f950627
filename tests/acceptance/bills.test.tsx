import { screen } from '@testing-library/react-native';

import { pressButton, pressText } from '@/testing/user-actions';

import { setServerTime } from './real-server';
import { createUnpaidBill, launchConnectedApp, receivePush } from './tenant';

const BILL_TITLE = 'January 2027 bill';

async function sendGallerySlip() {
  await pressButton('Attach slip');
  await pressButton('Gallery');
  await pressButton('Send slip');
}

it('check 4: a water meter of 120 → 135 at 18 shows 15 units and 270.00', async () => {
  const { tokens } = await createUnpaidBill();
  await launchConnectedApp(tokens);

  await pressText(BILL_TITLE);

  expect(await screen.findByText('Meter 120 → 135')).toBeVisible();
  expect(screen.getByText('15 units × 18.00')).toBeVisible();
  expect(screen.getByText('270.00')).toBeVisible();
});

it('check 5: a gallery photo becomes a submitted slip, and its bill slip_submitted', async () => {
  const { tokens, managementClient, bill } = await createUnpaidBill();
  await launchConnectedApp(tokens);

  await sendGallerySlip();

  expect(await screen.findByText('Submitted')).toBeVisible();
  expect(await managementClient.getBill(bill.id)).toMatchObject({
    status: 'slip_submitted',
    slips: [{ state: 'submitted' }],
  });
});

it('check 6: an accepted slip sends a push, pays the bill and gives a receipt that saves', async () => {
  const { tokens, tenantClient, managementClient, bill } = await createUnpaidBill();
  const slip = await tenantClient.submitSlip(bill.id);
  const { device } = await launchConnectedApp(tokens);
  await pressText(BILL_TITLE);

  await managementClient.acceptSlip(slip.id);
  await receivePush(device, 'payment_confirmed');
  expect(await screen.findByText('Paid')).toBeVisible();
  await pressButton('Receipt');
  await pressButton('Save PDF');

  await screen.findByText('Receipt saved');
  const [[savedFile]] = device.documentService.saveToDirectory.mock.calls;
  expect(String(device.files.get(savedFile.uri))).toMatch(/HD-000001.*฿5,654\.00/s);
});

it('check 7: a slip rejected with "amount short" returns the bill to unpaid and shows the reason', async () => {
  const { tokens, tenantClient, managementClient, bill } = await createUnpaidBill();
  const slip = await tenantClient.submitSlip(bill.id);
  const { device } = await launchConnectedApp(tokens);
  await screen.findByText('Slip sent');

  await managementClient.rejectSlip(slip.id, { reason: 'amount short' });
  await receivePush(device, 'slip_rejected');

  expect(await screen.findByText('Unpaid')).toBeVisible();
  expect(screen.getByText('amount short')).toBeVisible();
});

it('check 8: a bill due in 3 days sends a reminder push at 09:00', async () => {
  const { tokens } = await createUnpaidBill();
  const { device } = await launchConnectedApp(tokens);

  await setServerTime('2027-01-08T09:00:00+07:00');
  await receivePush(device, 'bill_reminder');
  await pressButton(/^Notifications/);

  expect(await screen.findByText('Your January 2027 bill is due soon')).toBeVisible();
});

it('check 12: offline, cached bills show with the banner, and a queued slip uploads on reconnect', async () => {
  const { tokens, managementClient, bill } = await createUnpaidBill();
  const { device, restartApp, setOnline } = await launchConnectedApp(tokens);
  await screen.findByText(BILL_TITLE);

  await restartApp(() => device.networkMonitor.setOnline(false));
  expect(await screen.findByText('฿5,654.00')).toBeVisible();
  expect(screen.getByText(/^Offline · last updated/)).toBeVisible();
  await sendGallerySlip();
  await screen.findByText('Waiting to send');
  await setOnline(true);

  expect(await screen.findByText('Submitted')).toBeVisible();
  expect((await managementClient.getBill(bill.id)).slips).toHaveLength(1);
});
