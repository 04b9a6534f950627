import { screen } from '@testing-library/react-native';

import { fillRepairForm, openRepairForm, openService } from '@/testing/service-actions';
import { pressButton } from '@/testing/user-actions';

import { setServerTime } from './real-server';
import { createApprovedTenant, launchConnectedApp } from './tenant';

const RESPOND_BY = '2027-01-20';

async function openRenewal() {
  const { tokens, tenancyId, managementClient } = await createApprovedTenant();
  await managementClient.createLeaseDocument({
    tenancyId,
    kind: 'renewal',
    startDate: '2027-03-01',
    endDate: '2028-02-29',
    monthlyRent: '4700',
    respondBy: RESPOND_BY,
  });
  await launchConnectedApp(tokens);
  await openService('Lease');
  return { managementClient };
}

async function acceptRenewalAt(serverTime: string) {
  await pressButton('Accept');
  await setServerTime(serverTime);
  await pressButton('Yes, accept');
}

it('check 9: the sixth photo is refused, and the repair is submitted with five', async () => {
  const { tokens, managementClient } = await createApprovedTenant();
  const { device } = await launchConnectedApp(tokens);
  device.photoService.pickPhotos.mockResolvedValue(Array.from({ length: 6 }, () => device.addPhoto()));
  await openRepairForm();
  await fillRepairForm();

  await pressButton('Gallery');
  expect(await screen.findByText('You can attach 5 photos, so 1 was not added.')).toBeOnTheScreen();
  await pressButton('Send request');

  expect(await screen.findByText('Submitted')).toBeVisible();
  expect((await managementClient.listRepairs()).items).toMatchObject([
    { status: 'submitted', photoKeys: Array(5).fill(expect.any(String)) },
  ]);
});

it('check 10: confirming a package marks it collected and removes the button', async () => {
  const { tokens, tenancyId, managementClient } = await createApprovedTenant();
  await managementClient.createPackage({ tenancyId, carrier: 'ไปรษณีย์ไทย' });
  await launchConnectedApp(tokens);
  await openService('Packages');

  await pressButton(/^Confirm received/);
  await pressButton('Yes, I have it');

  expect(await screen.findByText('Collected')).toBeVisible();
  expect(screen.queryByText('Confirm received')).toBeNull();
  expect((await managementClient.listPackages()).items).toMatchObject([{ status: 'collected' }]);
});

it('check 11: a renewal is accepted until the end of respondBy', async () => {
  const { managementClient } = await openRenewal();

  await acceptRenewalAt(`${RESPOND_BY}T23:59:00+07:00`);

  expect(await screen.findByText('Accepted')).toBeVisible();
  expect((await managementClient.listLeaseDocuments()).items).toMatchObject([{ status: 'accepted' }]);
});

it('check 11: a renewal is read-only after respondBy', async () => {
  await openRenewal();

  await acceptRenewalAt('2027-01-21T00:00:00+07:00');

  expect(await screen.findByText('Expired')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
