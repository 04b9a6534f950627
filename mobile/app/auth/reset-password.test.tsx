import { screen } from '@testing-library/react-native';

import { createAuthApi } from '@/testing/account-builders';
import { throwNetworkError } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton, typeText } from '@/testing/user-actions';

const CREDENTIALS = { email: 'tenant@example.com', password: 'new-test-password' };

async function fillResetForm() {
  const app = await launchApp({ api: createAuthApi(), isSignedIn: false });
  await pressButton('Sign in');
  await typeText('E-mail', CREDENTIALS.email);
  await pressButton('Forgot password');
  await pressButton('Send code');
  await typeText('Reset code', '1234 5678');
  await typeText('New password', CREDENTIALS.password);
  return app;
}

it('resets the password and signs in with it', async () => {
  const { api } = await fillResetForm();

  await pressButton('Save and sign in');

  await screen.findByText('Link your room');
  expect(api.listRequests('POST /auth/reset')).toMatchObject([
    { body: { ...CREDENTIALS, resetCode: '12345678' } },
  ]);
  expect(api.listRequests('POST /auth/login')).toMatchObject([{ body: CREDENTIALS }]);
});

it('shows a wrong code beside its field and keeps the input', async () => {
  const { api } = await fillResetForm();
  api.setError('POST /auth/reset', 'CODE_INVALID');

  await pressButton('Save and sign in');

  expect(await screen.findByHintText(/^That code is wrong/)).toHaveDisplayValue('12345678');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(CREDENTIALS.password);
});

it('opens Sign in when the sign-in after a reset fails', async () => {
  const { api } = await fillResetForm();
  api.setHandler('POST /auth/login', () => throwNetworkError());

  await pressButton('Save and sign in');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.getByText(/^Password changed. Please sign in/)).toBeOnTheScreen();
});

it('clears the previous code when a new one is sent', async () => {
  const { api, clock } = await fillResetForm();
  clock.advanceTime({ seconds: 60 });

  await pressButton('Send a new code');

  expect(api.listRequests('POST /auth/forgot')).toHaveLength(2);
  expect(screen.getByLabelText('Reset code')).toHaveDisplayValue('');
});
