import { screen } from '@testing-library/react-native';

import { launchApp } from '@/testing/launch-app';
import {
  createRepairApi,
  fillRepairForm,
  launchRepairForm,
  openService,
  REPAIR_DESCRIPTION,
} from '@/testing/service-actions';
import { pressButton } from '@/testing/user-actions';

async function queueRepairOffline(api = createRepairApi()) {
  const app = await launchRepairForm(api);
  await app.setOnline(false);
  await fillRepairForm();
  await pressButton('Send request');
  await screen.findByText('Not sent yet');
  return app;
}

it('explains an empty list', async () => {
  await launchApp();

  await openService('Repairs');

  expect(await screen.findByText('No repairs yet')).toBeVisible();
});

it('shows a queued repair instead of the empty state', async () => {
  await queueRepairOffline();

  expect(screen.getByText(REPAIR_DESCRIPTION)).toBeVisible();
  expect(screen.queryByText('No repairs yet')).toBeNull();
});

it('shows a queued repair when the list has never loaded', async () => {
  const api = createRepairApi();
  api.setError('GET /repairs', 'SERVICE_UNAVAILABLE');

  await queueRepairOffline(api);

  expect(screen.getByText(REPAIR_DESCRIPTION)).toBeVisible();
  expect(screen.getByText('Could not load your earlier requests.')).toBeVisible();
});

it('replaces a queued repair with the submitted one on reconnect', async () => {
  const { setOnline } = await queueRepairOffline();

  await setOnline(true);

  await screen.findByText('Submitted');
  expect(screen.getAllByText(REPAIR_DESCRIPTION)).toHaveLength(1);
});

it('removes a queued repair', async () => {
  await queueRepairOffline();

  await pressButton('Remove');
  await pressButton('Yes, remove it');

  expect(await screen.findByText('No repairs yet')).toBeVisible();
});

it('shows a refusal when the list has never loaded', async () => {
  const api = createRepairApi();
  api.setError('GET /repairs', 'SERVICE_UNAVAILABLE');
  api.setError('POST /repairs', 'VALIDATION_FAILED');
  await launchRepairForm(api);
  await fillRepairForm();

  await pressButton('Send request');

  expect(await screen.findByText(`Your repair request was not sent: ${REPAIR_DESCRIPTION}`)).toBeVisible();
});
