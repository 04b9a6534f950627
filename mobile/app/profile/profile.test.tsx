import { screen } from '@testing-library/react-native';

import { createProfileApi } from '@/testing/account-builders';
import { buildBill, buildPage } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.2.3' } },
}));

it('shows the account and the app version on the Profile tab', async () => {
  await launchApp();

  await pressText('Profile');

  for (const text of ['tenant@example.com', 'Not added', 'Hongdee version 1.2.3'])
    expect(screen.getByText(text)).toBeVisible();
});

it('signs out while offline', async () => {
  const { setOnline } = await launchApp({ api: createProfileApi() });
  await pressButton('Account');
  await setOnline(false);
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Register' })).toBeVisible();
});

it('warns with the count of unsent items before a sign-out', async () => {
  const { setOnline } = await launchApp({ api: new FakeApi({ 'GET /bills': buildPage([buildBill()]) }) });
  await pressButton('Attach slip');
  await setOnline(false);
  await pressButton('Gallery');
  await pressButton('Send slip');
  await pressButton('Back');
  await pressText('Profile');

  await pressButton('Sign out');

  expect(screen.getByText(/^1 slip or repair request has not reached the office/)).toBeVisible();
});
