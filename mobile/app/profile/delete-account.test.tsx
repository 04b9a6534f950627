import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

function createApi(initialRequestedAt: string | null) {
  const api = new FakeApi();
  function setDeletion(deletionRequestedAt: string | null) {
    api.setResponse('GET /me', buildUser({ tenancy: null, deletionRequestedAt }));
  }
  setDeletion(initialRequestedAt);
  api.setHandler('POST /me/deletion', () => setDeletion(TEST_START_TIME));
  api.setHandler('DELETE /me/deletion', () => setDeletion(null));
  return api;
}

async function openDeleteAccount() {
  const app = await launchApp({ api: createApi(null) });
  await pressButton('Account');
  await pressButton('Delete account');
  return app;
}

it('says beforehand what is erased and what the office keeps', async () => {
  await openDeleteAccount();

  expect(screen.getByText(/^Your profile, e-mail address/)).toBeVisible();
  expect(screen.getByText(/^Bills, slips, receipts, lease documents/)).toBeVisible();
});

it('sends nothing when the confirmation is declined', async () => {
  const { api } = await openDeleteAccount();
  await pressButton('Delete my account');

  await pressButton('Not now');

  expect(api.listRequests('POST /me/deletion')).toEqual([]);
});

it('shows the date of deletion after the confirmation', async () => {
  await openDeleteAccount();
  await pressButton('Delete my account');

  await pressButton('Yes, delete it');

  expect(await screen.findByText('Your account will be deleted on 4 Feb 2027')).toBeVisible();
});

it('shows a pending deletion on the profile in Thai', async () => {
  await launchApp({ api: createApi(TEST_START_TIME), locale: 'th' });

  await pressButton('บัญชีของฉัน');

  expect(await screen.findByText('บัญชีของคุณจะถูกลบในวันที่ 4 ก.พ. 2570')).toBeVisible();
});

it('cancels a pending deletion', async () => {
  await launchApp({ api: createApi(TEST_START_TIME) });
  await pressButton('Account');
  await pressButton('Review');

  await pressButton('Cancel deletion');

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeVisible();
});
