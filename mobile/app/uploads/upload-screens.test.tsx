import { act, screen } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';

import { createFakeDevice } from '@/testing/fake-device';
import { launchApp } from '@/testing/launch-app';
import { SLIP_ROUTE, UploadApi } from '@/testing/upload-builders';
import { pressButton } from '@/testing/user-actions';

// Without automatic retries, only the user's action can send a slip.
jest.mock('./retry-policy', () => ({
  ...jest.requireActual('./retry-policy'),
  getRetryDelayMs: () => 600_000,
}));

const REFUSAL_TITLE = 'Your slip for January 2027 was not sent';

async function sendSlip(api: UploadApi) {
  const app = await launchApp({ api });
  for (const name of ['Attach slip', 'Gallery', 'Send slip']) await pressButton(name);
  return app;
}

async function sendRefusedSlip() {
  const api = new UploadApi();
  api.setError(SLIP_ROUTE, 'BILL_ALREADY_PAID');
  const app = await sendSlip(api);
  await screen.findByText(REFUSAL_TITLE);
  return app;
}

it('shows the progress of an upload', async () => {
  const api = new UploadApi();
  api.setResponse('POST /media', new Promise(() => {}));
  await sendSlip(api);
  await screen.findByText('Sending 0%');

  const [upload] = api.listRequests('POST /media');
  await act(async () => upload?.config.onUploadProgress?.({ progress: 0.4 } as AxiosProgressEvent));

  expect(screen.getByText('Sending 40%')).toBeVisible();
});

it('sends a waiting slip on "Send now"', async () => {
  const api = new UploadApi();
  api.setError(SLIP_ROUTE, 'SERVICE_UNAVAILABLE');
  await sendSlip(api);
  await screen.findByText(/The app keeps trying/);
  api.setHandler(SLIP_ROUTE, api.commitSlip);

  await pressButton('Send now');

  expect(await screen.findByText('Submitted')).toBeVisible();
});

it('does not send a removed slip after a restart', async () => {
  const api = new UploadApi();
  api.setError(SLIP_ROUTE, 'SERVICE_UNAVAILABLE');
  const { restartApp } = await sendSlip(api);

  await pressButton('Remove');
  await pressButton('Yes, remove it');
  await restartApp(() => api.setHandler(SLIP_ROUTE, api.commitSlip));

  expect(await screen.findByText('Unpaid')).toBeVisible();
  expect(api.slips.size).toBe(0);
});

it('shows a refusal again after a restart', async () => {
  const { restartApp } = await sendRefusedSlip();

  await restartApp();

  expect(await screen.findByText(REFUSAL_TITLE)).toBeVisible();
  expect(screen.getByText(/This bill is already paid/)).toBeVisible();
});

it('does not show a dismissed refusal after a restart', async () => {
  const { restartApp } = await sendRefusedSlip();

  await pressButton('Dismiss');
  await restartApp();

  await screen.findByText('Unpaid');
  expect(screen.queryByText(REFUSAL_TITLE)).toBeNull();
});

it('opens with a corrupt queue and tells the user to check what was sent', async () => {
  const device = createFakeDevice();
  await device.storage.setItem('user-1/upload-queue', '{"version":1,"items":[{"id"');

  await launchApp({ device });

  expect(await screen.findByText(/waiting to be sent could not be read/)).toBeVisible();
});
