import { screen } from '@testing-library/react-native';

import { createProfileApi } from '@/testing/account-builders';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

async function openEditProfile() {
  const app = await launchApp({ api: createProfileApi({ phone: '0800000000' }) });
  await pressButton('Account');
  await pressText('Name');
  return app;
}

it.each([
  ['Name', ' ผู้เช่าทดสอบ 🌸', /ผู้เช่าทดสอบ 🌸/],
  ['Phone (optional)', '+66 81 234 5678', /081-234-5678/],
  ['Phone (optional)', '', /Not added/],
])('shows %s on the profile after "%s" is saved', async (label, input, expectedRowName) => {
  await openEditProfile();
  await typeText(label, input);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: expectedRowName })).toBeVisible();
});

it('refuses a blank name', async () => {
  await openEditProfile();
  await typeText('Name', ' ');

  await pressButton('Save');

  expect(await screen.findByHintText('Please fill this in.')).toHaveAccessibleName('Name');
});

it('keeps the input after a failed save', async () => {
  const { api } = await openEditProfile();
  api.setError('PATCH /me', 'SERVICE_UNAVAILABLE');
  await typeText('Name', 'Renamed Tenant');

  await pressButton('Save');

  await screen.findByText(/^Hongdee is unavailable/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed Tenant');
});

it('asks before Back discards a change', async () => {
  await openEditProfile();
  await typeText('Name', 'Renamed Tenant');

  await pressButton('Back');

  expect(await screen.findByText('Leave this screen?')).toBeVisible();
});
