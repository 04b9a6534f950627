import { act, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { buildPage, buildTenancy, buildUser } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { fillRepairForm, launchRepairForm } from '@/testing/service-actions';
import {
  buildContract,
  buildMoveOutNotice,
  buildPackage,
  buildRenewal,
  buildRepair,
} from '@/testing/service-builders';
import { pressButton, pressText } from '@/testing/user-actions';

import { ServicesScreen } from './services';

const LIST_ROUTES = ['GET /repairs', 'GET /packages', 'GET /lease'];

async function launchServices(api = new FakeApi()) {
  const app = await launchApp({ api });
  await pressText('Services');
  return app;
}

function createApiWithPhone(contactPhone: string) {
  const property = { ...buildTenancy().property, contactPhone };
  return new FakeApi({ 'GET /me': buildUser({ tenancy: buildTenancy({ property }) }) });
}

it('counts the repairs that are neither done nor cancelled', async () => {
  const statuses = ['submitted', 'acknowledged', 'in_progress', 'done', 'cancelled'] as const;
  const repairs = statuses.map((status) => buildRepair({ id: status, status }));

  await launchServices(new FakeApi({ 'GET /repairs': buildPage(repairs) }));

  expect(await screen.findByText('3 open requests')).toBeVisible();
});

it('counts a queued repair', async () => {
  const { setOnline } = await launchRepairForm();
  await setOnline(false);
  await fillRepairForm();
  await pressButton('Send request');
  await screen.findByText('Not sent yet');

  await pressButton('Back');

  expect(await screen.findByText('1 waiting to send')).toBeVisible();
});

it('counts the waiting packages, in Thai', async () => {
  const packages = [
    buildPackage({ id: '1' }),
    buildPackage({ id: '2' }),
    buildPackage({ status: 'collected' }),
  ];
  const api = new FakeApi({ 'GET /me': buildUser({ locale: 'th' }), 'GET /packages': buildPage(packages) });
  await launchApp({ api, locale: 'th' });

  await pressText('บริการ');

  expect(await screen.findByText('รอรับ 2 ชิ้น')).toBeVisible();
});

it.each([
  ['Nothing to answer', [buildContract()]],
  ['Renewal offer to answer', [buildRenewal()]],
  ['Move-out notice to answer', [buildMoveOutNotice()]],
  ['2 documents to answer', [buildRenewal(), buildMoveOutNotice()]],
])('summarizes the lease as "%s"', async (expectedText, documents) => {
  await launchServices(new FakeApi({ 'GET /lease': buildPage(documents) }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['2027-01-15T23:59:00+07:00', 'Renewal offer to answer'],
  ['2027-01-16T00:00:00+07:00', 'Nothing to answer'],
])('at %s summarizes a cached offer due on 15 January as "%s"', async (time, expectedText) => {
  const { clock, setOnline } = await launchServices(
    new FakeApi({ 'GET /lease': buildPage([buildRenewal()]) }),
  );
  await screen.findByText('Renewal offer to answer');
  await setOnline(false);

  clock.setTime(time);
  await returnToForeground();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows no count while the lists load', async () => {
  const api = new FakeApi();
  for (const route of LIST_ROUTES) api.setHandler(route, () => new Promise(() => {}));

  await launchServices(api);

  expect(await screen.findAllByText('Loading')).toHaveLength(3);
});

it('shows no count for a list that failed to load', async () => {
  const api = new FakeApi();
  api.setError('GET /packages', 'SERVICE_UNAVAILABLE');

  await launchServices(api);

  expect(await screen.findByText('Could not load')).toBeVisible();
  expect(screen.queryByText('Nothing to collect')).toBeNull();
});

it('dates the offline banner by the lists that have loaded', async () => {
  const api = new FakeApi();
  api.setError('GET /packages', 'SERVICE_UNAVAILABLE');
  const { setOnline } = await launchServices(api);

  await setOnline(false);

  expect(await screen.findByText(/^Offline · last updated/)).not.toHaveTextContent(/1970/);
});

it('refreshes the counts on a pull', async () => {
  const { api } = await launchServices();
  await screen.findByText('Nothing to collect');
  api.setResponse('GET /packages', buildPage([buildPackage()]));

  await act(async () => screen.UNSAFE_getByType(ServicesScreen).findByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('1 to collect')).toBeVisible();
});

it('has no call tile without a contactPhone', async () => {
  await launchServices();

  await screen.findByText('Nothing to collect');
  expect(screen.queryByText('Call the office')).toBeNull();
});

it('dials the contactPhone', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await launchServices(createApiWithPhone('020000000'));

  await pressText('Call the office');

  expect(openUrl).toHaveBeenCalledWith('tel:020000000');
});

it('shows the number on a device that cannot place calls', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL.'));
  await launchServices(createApiWithPhone('020000000'));

  await pressText('Call the office');

  expect(await screen.findByText("The office's number is 020000000")).toBeOnTheScreen();
});

it('does not say that no repair is open while older pages are not loaded', async () => {
  await launchApp({
    api: new FakeApi({ 'GET /repairs': buildPage([buildRepair({ status: 'done' })], 'next') }),
  });

  await pressText('Services');

  expect(await screen.findByText('View your requests')).toBeVisible();
});

it('opens the lease offline although it was never opened before', async () => {
  const { device, restartApp } = await launchApp({
    api: new FakeApi({ 'GET /lease': buildPage([buildContract()]) }),
  });
  await screen.findByText('No bills yet');
  await restartApp(() => device.networkMonitor.setOnline(false));

  await pressText('Services');
  await pressText('Lease');

  expect(await screen.findByText('Current contract')).toBeVisible();
});
