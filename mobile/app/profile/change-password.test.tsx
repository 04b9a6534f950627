import { screen } from '@testing-library/react-native';

import { createProfileApi } from '@/testing/account-builders';
import { launchApp } from '@/testing/launch-app';
import { pressButton, typeText } from '@/testing/user-actions';

const CHANGE_ROUTE = 'POST /me/password';
const PASSWORDS = { currentPassword: 'test-password', newPassword: 'new-test-password' };

async function fillPasswordForm() {
  const app = await launchApp({ api: createProfileApi() });
  await pressButton('Account');
  await pressButton('Change password');
  await typeText('Current password', PASSWORDS.currentPassword);
  await typeText('New password', PASSWORDS.newPassword);
  return app;
}

it('changes the password and returns to the profile', async () => {
  const { api } = await fillPasswordForm();
  api.setResponse(CHANGE_ROUTE, '');

  await pressButton('Save password');

  await screen.findByText('tenant@example.com');
  expect(api.listRequests(CHANGE_ROUTE)).toMatchObject([{ body: PASSWORDS }]);
});

it('shows a wrong current password beside its field', async () => {
  const { api } = await fillPasswordForm();
  api.setError(CHANGE_ROUTE, 'CURRENT_PASSWORD_INCORRECT');

  await pressButton('Save password');

  expect(await screen.findByHintText('Your current password is not correct.')).toHaveDisplayValue(
    PASSWORDS.currentPassword,
  );
});
