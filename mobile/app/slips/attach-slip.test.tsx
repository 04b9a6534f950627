import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/runtime/navigation-ref';
import { buildBill, buildPage, buildPaidBill, buildSlip } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

const SUBMIT_ROUTE = 'POST /bills/bill-2027-01/slips';
const AMOUNT_LABEL = 'Amount transferred (optional)';

function createApi() {
  const api = new FakeApi({ 'GET /bills': buildPage([buildBill()]) });
  api.setHandler(SUBMIT_ROUTE, ({ body }) => {
    const slip = buildSlip(body);
    api.setResponse('GET /bills', buildPage([buildBill({ status: 'slip_submitted', slips: [slip] })]));
    return slip;
  });
  return api;
}

async function openSlipForm() {
  const app = await launchApp({ api: createApi() });
  await pressButton('Attach slip');
  return app;
}

async function sendSlip() {
  await pressButton('Gallery');
  await pressButton('Send slip');
}

it('sends a slip from launch in 4 taps, one of them in the picker', async () => {
  const { device } = await launchApp({ api: createApi() });
  const buttonNames = ['Attach slip', 'Gallery', 'Send slip'];

  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByText('Submitted')).toBeVisible();
  expect(buttonNames.length + device.photoService.pickPhotos.mock.calls.length).toBe(4);
});

it('sends an amount typed in Thai digits as a plain decimal', async () => {
  const { api } = await openSlipForm();
  await typeText(AMOUNT_LABEL, '฿๔,๗๗๐');

  await sendSlip();

  await screen.findByText('Submitted');
  expect(api.listRequests(SUBMIT_ROUTE)).toMatchObject([{ body: { amount: '4770.00' } }]);
});

it('shows the chosen transfer time in Bangkok time', async () => {
  const { device } = await openSlipForm();
  await pressButton(/^Time of transfer/);
  await act(async () => device.DateTimePicker.mock.lastCall?.[0].onConfirm(new Date('2027-01-04T17:30:00Z')));

  await sendSlip();

  expect(await screen.findByText('Transferred 5 Jan 2027 00:30')).toBeVisible();
});

it('names the cause of an ambiguous amount', async () => {
  await openSlipForm();
  await typeText(AMOUNT_LABEL, '4.500,50');

  await sendSlip();

  expect(await screen.findByText(/Use a comma for thousands/)).toBeVisible();
});

it('points out an amount that differs from the amount due', async () => {
  await openSlipForm();

  await typeText(AMOUNT_LABEL, '4700');

  expect(screen.getByText(/You entered ฿4,700.00, but ฿4,770.00 is due/)).toBeVisible();
});

it('asks for the slip on each bill when the amount is the sum of the unpaid bills', async () => {
  await launchApp({
    api: new FakeApi({ 'GET /bills': buildPage([buildBill(), buildBill({ period: '2026-12' })]) }),
  });
  await pressText('January 2027 bill');
  await pressButton('Attach slip');

  await typeText(AMOUNT_LABEL, '9,540');

  expect(screen.getByText(/Attach the same slip to each of them/)).toBeVisible();
});

it('closes the form when the bill is paid meanwhile', async () => {
  const { api } = await openSlipForm();
  api.setResponse('GET /bills', buildPage([buildPaidBill()]));

  await returnToForeground();

  expect(await screen.findByText(/This bill is already paid/)).toBeVisible();
});

it('closes Pay too when a form opened from it leads to a paid bill', async () => {
  const { api } = await launchApp({ api: createApi() });
  await pressButton('Pay');
  await pressButton('I have paid, attach slip');
  api.setResponse('GET /bills', buildPage([buildPaidBill()]));
  await returnToForeground();

  await pressButton('View bill');

  expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Home' }, { name: 'BillDetail' }]);
});

it('opens the gallery when the camera is denied', async () => {
  const { device } = await openSlipForm();
  device.photoService.requestCameraPermission.mockResolvedValue(false);

  await pressButton('Camera');

  await screen.findByRole('button', { name: 'Slip photo' });
  expect(device.photoService.takePhoto).not.toHaveBeenCalled();
});

it('explains a photo that cannot be decoded', async () => {
  const { device } = await openSlipForm();
  device.photoService.compressPhoto.mockRejectedValue(new Error('Could not decode the image.'));

  await pressButton('Gallery');

  expect(await screen.findByText(/That photo could not be opened/)).toBeOnTheScreen();
});

it('disables Send while the replacement of a photo is being compressed', async () => {
  const { device } = await openSlipForm();
  await pressButton('Gallery');
  device.photoService.compressPhoto.mockReturnValue(new Promise(() => {}));

  await pressButton('Choose another');

  expect(screen.getByRole('button', { name: 'Send slip' })).toBeDisabled();
});

it('does not open the camera while the gallery is opening', async () => {
  const { device } = await openSlipForm();
  device.photoService.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressButton('Gallery');

  await pressButton('Camera');

  expect(device.photoService.takePhoto).not.toHaveBeenCalled();
});

it('keeps the form when the disk is full', async () => {
  const { device } = await openSlipForm();
  await typeText(AMOUNT_LABEL, '4770');
  jest.spyOn(device.documentFiles, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await sendSlip();

  await screen.findByText(/Free up some space/);
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('4770');
});

it('recovers the photo after Android killed the app behind the camera', async () => {
  const { device, restartApp } = await openSlipForm();
  device.photoService.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Camera');
  await restartApp(() => device.photoService.recoverPhotos.mockResolvedValueOnce([device.addPhoto()]));

  await pressButton('Attach slip');

  expect(await screen.findByRole('button', { name: 'Slip photo' })).toBeVisible();
});

it('asks before discarding a chosen photo', async () => {
  await openSlipForm();
  await pressButton('Gallery');

  await pressButton('Back');

  expect(await screen.findByText('Leave this screen?')).toBeVisible();
});

it('asks before discarding a chosen transfer time', async () => {
  const { device, clock } = await openSlipForm();
  await pressButton(/^Time of transfer/);
  await act(async () => device.DateTimePicker.mock.lastCall?.[0].onConfirm(clock.now()));

  await pressButton('Back');

  expect(await screen.findByText('Leave this screen?')).toBeVisible();
});

it('refuses a fourth pending slip', async () => {
  const bill = buildBill({ status: 'slip_submitted', slips: [buildSlip(), buildSlip(), buildSlip()] });
  await launchApp({ api: new FakeApi({ 'GET /bills': buildPage([bill]) }) });
  await pressText('January 2027 bill');
  await pressButton('Attach slip');

  await pressButton('Gallery');

  expect(screen.getByText(/already has 3 slips waiting/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send slip' })).toBeDisabled();
});

it('shows why the server refused a slip', async () => {
  const { api } = await openSlipForm();
  api.setError(SUBMIT_ROUTE, 'SLIP_ALREADY_USED');

  await sendSlip();

  expect(await screen.findByText('You already sent this slip for this bill.')).toBeVisible();
});
