import type { Package } from '@hongdee/contract/schemas/package';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { screen } from '@testing-library/react-native';

import { buildPage } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { openService } from '@/testing/service-actions';
import { buildPackage } from '@/testing/service-builders';
import { pressButton } from '@/testing/user-actions';

const COLLECT_ROUTE = 'POST /packages/package-1/collect';

async function launchPackages(packages: Package[]) {
  const api = new FakeApi({
    'GET /packages': buildPage(packages),
    'GET /media/packages/1.jpg': SAMPLE_IMAGE,
  });
  const app = await launchApp({ api });
  await openService('Packages');
  return app;
}

it('explains an empty list', async () => {
  await launchPackages([]);

  expect(await screen.findByText('No packages yet')).toBeVisible();
});

it.each([
  ['2027-01-04T16:59:00Z', 'Arrived 4 Jan 2027 23:59'],
  ['2027-01-04T17:00:00Z', 'Arrived 5 Jan 2027 00:00'],
])('shows an arrival at %s as "%s"', async (arrivedAt, expectedText) => {
  await launchPackages([buildPackage({ arrivedAt })]);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('titles a package that has no carrier', async () => {
  await launchPackages([buildPackage({ carrier: null })]);

  expect(await screen.findByText('Package')).toBeVisible();
});

it('opens the photo full screen', async () => {
  await launchPackages([buildPackage({ photoKey: 'packages/1.jpg' })]);

  await pressButton('Package photo');

  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

it('marks a package collected and removes its button', async () => {
  const { api } = await launchPackages([buildPackage()]);
  api.setHandler(COLLECT_ROUTE, () => {
    const collectedPackage = buildPackage({ status: 'collected', collectedAt: '2027-01-05T18:30:00+07:00' });
    api.setResponse('GET /packages', buildPage([collectedPackage]));
    return collectedPackage;
  });

  await pressButton('Confirm received');
  await pressButton('Yes, I have it');

  expect(await screen.findByText('Collected 5 Jan 2027 18:30')).toBeVisible();
  expect(screen.queryByText('Confirm received')).toBeNull();
});

it('sends nothing when the confirmation is dismissed', async () => {
  const { api } = await launchPackages([buildPackage()]);

  await pressButton('Confirm received');
  await pressButton('Not now');

  expect(api.listRequests(COLLECT_ROUTE)).toEqual([]);
});

it('closes the confirmation when another package replaces its row', async () => {
  const { api } = await launchPackages([buildPackage()]);
  await pressButton('Confirm received');
  api.setResponse('GET /packages', buildPage([buildPackage({ id: 'package-2', carrier: 'Courier' })]));

  await returnToForeground();

  await screen.findByText('Courier');
  expect(screen.queryByText('Yes, I have it')).toBeNull();
});

it('explains and removes a package that the office deleted', async () => {
  const { api } = await launchPackages([buildPackage()]);
  await pressButton('Confirm received');
  api.setError(COLLECT_ROUTE, 'NOT_FOUND');
  api.setResponse('GET /packages', buildPage([]));

  await pressButton('Yes, I have it');

  expect(await screen.findByText('No packages yet')).toBeVisible();
  expect(screen.getByText(/The office may have removed it/)).toBeOnTheScreen();
});

it('disables the confirmation offline', async () => {
  const { setOnline } = await launchPackages([buildPackage()]);
  await screen.findByText('Waiting');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm received' })).toBeDisabled();
});
