import { fireEventAsync, screen } from '@testing-library/react-native';

import { createAuthApi } from '@/testing/account-builders';
import { throwNetworkError } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

async function fillSignInForm(email = 'tenant@example.com') {
  const app = await launchApp({ api: createAuthApi(), isSignedIn: false });
  await pressButton('Sign in');
  await typeText('E-mail', email);
  await typeText('Password', 'test-password');
  return app;
}

it('switches Welcome to Thai', async () => {
  await launchApp({ isSignedIn: false });

  await pressText('ไทย');

  expect(await screen.findByRole('button', { name: 'เข้าสู่ระบบ' })).toBeVisible();
});

it('signs in with an address typed with capitals and a trailing space', async () => {
  const { api } = await fillSignInForm('Tenant@Example.com ');

  await pressButton('Sign in');

  await screen.findByText('Link your room');
  expect(api.listRequests('POST /auth/login')).toMatchObject([
    { body: { email: 'tenant@example.com', password: 'test-password' } },
  ]);
});

it('shows a wrong password beside its field and keeps the input', async () => {
  const { api } = await fillSignInForm();
  api.setError('POST /auth/login', 'CREDENTIALS_INVALID');

  await pressButton('Sign in');

  expect(await screen.findByHintText('The e-mail or password is not correct.')).toHaveDisplayValue(
    'test-password',
  );
});

it('explains a lost connection', async () => {
  const { api } = await fillSignInForm();
  api.setHandler('POST /auth/login', () => throwNetworkError());

  await pressButton('Sign in');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

it('sends one request when the return key is pressed twice', async () => {
  const { api } = await fillSignInForm();
  api.setHandler('POST /auth/login', () => new Promise(() => {}));

  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

  expect(api.listRequests('POST /auth/login')).toHaveLength(1);
});

it('carries the address over to Register', async () => {
  await fillSignInForm();

  await pressText('Register');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('tenant@example.com');
});

it('opens Sign in with the reason when the session has expired', async () => {
  const api = createAuthApi();
  api.setError('POST /auth/refresh', 'UNAUTHORIZED');

  await launchApp({ api });

  expect(await screen.findByText(/your sign-in expired/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toBeVisible();
});
