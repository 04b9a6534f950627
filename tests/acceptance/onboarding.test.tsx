import { screen } from '@testing-library/react-native';

import { pressButton, pressText, typeText } from '@/testing/user-actions';

import {
  createEmailAddress,
  createPendingTenant,
  createVerifiedUser,
  launchConnectedApp,
  PASSWORD,
  receivePush,
  waitForVerificationCode,
} from './tenant';

it('check 1: registering and verifying on a fresh install leads to Link Room', async () => {
  const email = createEmailAddress();
  await launchConnectedApp();

  await pressButton('Register');
  await typeText('E-mail', email);
  await typeText('Password', PASSWORD);
  await typeText('Name', 'Test Tenant');
  await pressButton('Create account');
  await typeText('Verification code', await waitForVerificationCode(email));

  expect(await screen.findByText('Link your room')).toBeVisible();
});

it('check 2: a valid code and room 204 lead to Awaiting Approval, with a pending request', async () => {
  const { tokens, propertyCode, managementClient } = await createVerifiedUser();
  await launchConnectedApp(tokens);

  await typeText('Property code', propertyCode);
  await pressText('204');
  await pressButton('Request room 204');

  expect(await screen.findByText('Awaiting approval')).toBeVisible();
  expect((await managementClient.listTenancies()).items).toMatchObject([
    { status: 'pending', room: { number: '204' } },
  ]);
});

it('check 3: a rejected request shows its reason and leads back to Link Room', async () => {
  const { tokens, tenancyId, managementClient } = await createPendingTenant();
  const { device } = await launchConnectedApp(tokens);

  await managementClient.rejectTenancy(tenancyId, { reason: 'This room is reserved' });
  await receivePush(device, 'tenancy_rejected');
  expect(await screen.findByText('This room is reserved')).toBeVisible();
  await pressButton('Try another room');

  expect(await screen.findByText('Link your room')).toBeVisible();
});
