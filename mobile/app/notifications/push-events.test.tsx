import { setTimeout } from 'node:timers/promises';

import type { NotificationType } from '@hongdee/contract/notifications';
import type { TenancyStatus } from '@hongdee/contract/schemas/tenancy';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/runtime/navigation-ref';
import { buildBill, buildPage, buildPaidBill, buildTenancy, buildUser } from '@/testing/builders';
import { createFakeDevice, type FakeDevice } from '@/testing/fake-device';
import { launchApp } from '@/testing/launch-app';
import { buildNotification, createInboxApi } from '@/testing/notification-builders';
import { pressButton, typeText } from '@/testing/user-actions';

const BILL_ID = 'bill-2027-01';

function tapPush(device: FakeDevice, type: NotificationType, resourceId = BILL_ID) {
  return act(async () => device.pushService.emitOpen({ type, resourceId }));
}

function expectRoutes(names: string[]) {
  return waitFor(() => expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(names));
}

function buildTenant(status: TenancyStatus) {
  return buildUser({ tenancy: buildTenancy({ status }) });
}

async function launchHome(api = createInboxApi([])) {
  const app = await launchApp({ api });
  await screen.findByText('Unpaid');
  return app;
}

async function launchWithoutRoom(status: TenancyStatus, routeName: string) {
  const api = createInboxApi([]);
  api.setResponse('GET /me', buildTenant(status));
  const app = await launchApp({ api });
  await expectRoutes([routeName]);
  return app;
}

describe('a push in the foreground', () => {
  it('refreshes the open screen', async () => {
    const { api, device } = await launchHome();
    api.setResponse('GET /bills', buildPage([buildPaidBill()]));

    await act(async () => device.pushService.emitMessage({ type: 'payment_confirmed', resourceId: BILL_ID }));

    expect(await screen.findByText('Nothing to pay')).toBeVisible();
  });

  it('puts the unread dot on the bell', async () => {
    const { api, device } = await launchHome();
    api.setResponse('GET /notifications', buildPage([buildNotification()]));

    await act(async () => device.pushService.emitMessage({ type: 'bill_issued', resourceId: BILL_ID }));

    expect(await screen.findByLabelText('Notifications, some unread')).toBeVisible();
  });
});

describe('a tap on a push', () => {
  it.each<[NotificationType, string, string, object | undefined]>([
    ['bill_issued', 'BillDetail', '/bills', { billId: BILL_ID }],
    ['bill_updated', 'BillDetail', '/bills', { billId: BILL_ID }],
    ['bill_reminder', 'BillDetail', '/bills', { billId: BILL_ID }],
    ['payment_confirmed', 'BillDetail', '/bills', { billId: BILL_ID }],
    ['slip_rejected', 'BillDetail', '/bills', { billId: BILL_ID }],
    ['repair_updated', 'RepairDetail', '/repairs', { repairId: 'repair-1' }],
    ['package_arrived', 'Packages', '/packages', undefined],
    ['announcement_published', 'NoticeDetail', '/announcements', { announcementId: 'announcement-1' }],
    ['lease_document_issued', 'Lease', '/lease', undefined],
  ])('of type %s opens %s and refetches %s', async (type, routeName, path, params) => {
    const { api, device } = await launchHome();
    const [resourceId = 'resource-1'] = Object.values(params ?? {});
    // The first tap fills the cache, so only an invalidation can cause the request of the second.
    await tapPush(device, type, resourceId);
    await pressButton('Back');
    api.requests.length = 0;

    await tapPush(device, type, resourceId);

    await expectRoutes(['Home', routeName]);
    expect(navigationRef.getCurrentRoute()?.params).toEqual(params);
    expect(api.listRequests(`GET ${path}`)).not.toHaveLength(0);
  });

  it('of type tenancy_approved opens Home', async () => {
    const { api, device } = await launchWithoutRoom('pending', 'AwaitingApproval');
    api.setResponse('GET /me', buildTenant('approved'));

    await tapPush(device, 'tenancy_approved', 'tenancy-1');

    await expectRoutes(['Home']);
  });

  it('of type tenancy_rejected shows the rejection', async () => {
    const { api, device } = await launchWithoutRoom('pending', 'AwaitingApproval');
    api.setResponse('GET /me', buildTenant('rejected'));

    await tapPush(device, 'tenancy_rejected', 'tenancy-1');

    expect(await screen.findByText('Your request was not approved')).toBeVisible();
  });

  it('opens its screen from a cold start without a cache', async () => {
    const device = createFakeDevice();
    device.pushService.emitOpen({ type: 'bill_issued', resourceId: BILL_ID });

    await launchApp({ api: createInboxApi([]), device });

    await expectRoutes(['Home', 'BillDetail']);
  });

  it('opens a bill that is newer than the cache from a cold start', async () => {
    const { api, device, restartApp } = await launchHome();

    await restartApp(() => {
      api.setResponse('GET /bills', buildPage([buildBill({ period: '2027-02' }), buildBill()]));
      device.pushService.emitOpen({ type: 'bill_issued', resourceId: 'bill-2027-02' });
    });

    expect(await screen.findByRole('heading', { name: 'February 2027 bill' })).toBeVisible();
  });

  it.each<[NotificationType, string]>([
    ['bill_issued', 'BillDetail'],
    ['package_arrived', 'Packages'],
  ])('of type %s opens %s from a cold start whose cache predates the approval', async (type, routeName) => {
    const { api, device, restartApp } = await launchWithoutRoom('pending', 'AwaitingApproval');

    await restartApp(() => {
      api.setHandler('GET /me', () => setTimeout(200, buildTenant('approved')));
      device.pushService.emitOpen({ type, resourceId: BILL_ID });
    });

    await expectRoutes(['Home', routeName]);
  });

  it('opens no screen that an ended tenancy lacks', async () => {
    const { device } = await launchWithoutRoom('ended', 'LinkRoom');
    const logError = jest.spyOn(console, 'error');

    await tapPush(device, 'package_arrived', 'package-1');

    await expectRoutes(['LinkRoom']);
    expect(logError).not.toHaveBeenCalled();
  });

  it('opens a bill of an ended tenancy', async () => {
    const { device } = await launchWithoutRoom('ended', 'LinkRoom');

    await tapPush(device, 'payment_confirmed');

    await expectRoutes(['LinkRoom', 'BillDetail']);
  });

  it('does not open a second copy of the current screen', async () => {
    const { device } = await launchHome();
    await tapPush(device, 'bill_issued');

    await tapPush(device, 'bill_reminder');

    await expectRoutes(['Home', 'BillDetail']);
  });

  it('keeps a half-filled form beneath its screen', async () => {
    const { device } = await launchHome();
    await pressButton('Attach slip');
    await typeText('Amount transferred (optional)', '4770');

    await tapPush(device, 'bill_reminder');
    await expectRoutes(['Home', 'AttachSlip', 'BillDetail']);
    await pressButton('Back');

    expect(await screen.findByDisplayValue('4770')).toBeVisible();
  });

  it('keeps a half-filled form when a slip is sent from its screen', async () => {
    const { device } = await launchHome();
    await pressButton('Attach slip');
    await typeText('Amount transferred (optional)', '4770');
    await tapPush(device, 'bill_reminder');

    await pressButton('Attach slip');
    await pressButton('Gallery');
    await pressButton('Send slip');

    await expectRoutes(['Home', 'AttachSlip', 'BillDetail']);
  });

  it('marks only its own inbox entry as read', async () => {
    const reminder = buildNotification({ type: 'bill_reminder' });
    const { api, device } = await launchHome(createInboxApi([reminder, buildNotification()]));

    await tapPush(device, 'bill_reminder');

    await waitFor(() =>
      expect(api.listRequests('POST /notifications/read')).toMatchObject([{ body: { ids: [reminder.id] } }]),
    );
  });
});
