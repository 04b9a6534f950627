import { screen, waitFor } from '@testing-library/react-native';

import { createProfileApi } from '@/testing/account-builders';
import type { FakeApi } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

async function openAccount() {
  const app = await launchApp({ api: createProfileApi() });
  await pressButton('Account');
  return app;
}

function listSentLocales(api: FakeApi) {
  return api.listRequests('PATCH /me').map(({ body }) => body.locale);
}

it('sends nothing while the account has the language of the app', async () => {
  const { api } = await openAccount();

  expect(listSentLocales(api)).toEqual([]);
});

it('sends a chosen language to the account', async () => {
  const { api } = await openAccount();

  await pressText('ไทย');

  await waitFor(() => expect(listSentLocales(api)).toEqual(['th']));
});

it("sends the phone's language at launch when the account has another", async () => {
  const { api } = await launchApp({ api: createProfileApi({ locale: 'th' }) });

  await waitFor(() => expect(listSentLocales(api)).toEqual(['en']));
});

it('applies a language at once while offline', async () => {
  const { setOnline } = await openAccount();
  await setOnline(false);

  await pressText('ไทย');

  expect(await screen.findByText('บัญชีของฉัน')).toBeVisible();
});

it('sends a language chosen offline on reconnect', async () => {
  const { api, setOnline } = await openAccount();
  await setOnline(false);
  await pressText('ไทย');

  await setOnline(true);

  await waitFor(() => expect(listSentLocales(api)).toEqual(['th']));
});

it('keeps a chosen language after a restart', async () => {
  const { restartApp } = await openAccount();
  await pressText('ไทย');

  await restartApp();

  expect(await screen.findByText('เชื่อมต่อห้องพัก')).toBeVisible();
});
