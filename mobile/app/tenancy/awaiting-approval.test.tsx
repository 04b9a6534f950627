import type { Locale } from '@hongdee/contract/locales';
import type { Tenancy } from '@hongdee/contract/schemas/tenancy';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildTenancy, buildUser, TENANCY_ID } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

const CANCEL_ROUTE = `POST /tenancy-requests/${TENANCY_ID}/cancel`;

function setTenancy(api: FakeApi, overrides: Partial<Tenancy>) {
  api.setResponse('GET /me', buildUser({ tenancy: buildTenancy(overrides) }));
}

async function openRequest(overrides: Partial<Tenancy> = { status: 'pending' }, locale?: Locale) {
  const api = new FakeApi();
  setTenancy(api, overrides);
  const app = await launchApp({ api, locale });
  await screen.findByText('หอพักริมคลอง');
  return app;
}

it('shows the room, status and time of a request in Thai', async () => {
  await openRequest({ status: 'pending' }, 'th');

  for (const text of ['ห้อง 204', 'รออนุมัติ', '5 ม.ค. 2570 10:00 น.'])
    expect(screen.getByText(text)).toBeVisible();
});

it('opens the tabs when a pull finds the request approved', async () => {
  const { api } = await openRequest();
  setTenancy(api, { status: 'approved' });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Good morning')).toBeVisible();
});

it('returns to Link Room after a confirmed cancellation', async () => {
  const { api } = await openRequest();
  api.setHandler(CANCEL_ROUTE, () => setTenancy(api, { status: 'cancelled' }));
  await pressButton('Cancel request');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Link your room')).toBeVisible();
});

it('shows the decision that preceded a cancellation', async () => {
  const { api } = await openRequest();
  api.setError(CANCEL_ROUTE, 'TENANCY_NOT_PENDING');
  await pressButton('Cancel request');
  setTenancy(api, { status: 'rejected' });

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Not approved')).toBeVisible();
});

it('disables the cancellation while offline', async () => {
  const { setOnline } = await openRequest();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
});

it('opens Account from the header', async () => {
  await openRequest();

  await pressButton('Account');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

it.each([
  ['Wrong room', 'Wrong room'],
  [null, 'The office approved another tenant for this room.'],
])('explains a rejection whose rejectReason is %p', async (rejectReason, expectedText) => {
  await openRequest({ status: 'rejected', rejectReason });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('offers another room with the property code filled in', async () => {
  await openRequest({ status: 'rejected' });

  await pressButton('Try another room');

  expect(await screen.findByLabelText('Property code')).toHaveDisplayValue('RK2570');
});
