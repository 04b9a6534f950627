import { fireEventAsync, screen } from '@testing-library/react-native';

import { createProfileApi } from '@/testing/account-builders';
import { throwNetworkError } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

async function openSettings() {
  const app = await launchApp({ api: createProfileApi() });
  await pressButton('Account');
  await pressButton('Notification settings');
  return app;
}

function getPackagesSwitch() {
  return screen.getByRole('switch', { name: 'Packages' });
}

it('saves only the changed switch', async () => {
  const { api } = await openSettings();

  await fireEventAsync(getPackagesSwitch(), 'valueChange', false);

  expect(await screen.findByRole('switch', { checked: false, disabled: false })).toHaveAccessibleName(
    'Packages',
  );
  expect(api.listRequests('PATCH /me').map(({ body }) => body)).toEqual([
    { notifyPrefs: { packages: false } },
  ]);
});

it('shows the new value before the server responds', async () => {
  const { api } = await openSettings();
  api.setHandler('PATCH /me', () => new Promise(() => {}));

  await pressText('Packages');

  expect(getPackagesSwitch()).not.toBeChecked();
});

it('restores the value after a failed save', async () => {
  const { api } = await openSettings();
  api.setHandler('PATCH /me', () => throwNetworkError());

  await pressText('Packages');

  await screen.findByText(/^No connection/);
  expect(getPackagesSwitch()).toBeChecked();
});

it('disables the five switches while offline, and says why', async () => {
  const { setOnline } = await openSettings();

  await setOnline(false);

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(5);
  expect(screen.getByText(/^You are offline/)).toBeVisible();
});
