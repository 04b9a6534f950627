import type { NotificationType } from '@hongdee/contract/notifications';
import type { Notification } from '@hongdee/contract/schemas/notification';
import { act, screen, waitFor } from '@testing-library/react-native';

import { applyLocale } from '@/locales/i18n';
import { buildPage, buildPaidBill, buildUser } from '@/testing/builders';
import { launchApp } from '@/testing/launch-app';
import { buildNotification, createInboxApi } from '@/testing/notification-builders';
import { pressButton, pressText } from '@/testing/user-actions';

const READ_ROUTE = 'POST /notifications/read';

async function openInbox(notifications: Notification[]) {
  const app = await launchApp({ api: createInboxApi(notifications) });
  await pressButton(/^Notifications/);
  return app;
}

it('says what an empty inbox is for', async () => {
  await openInbox([]);

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

it("opens an entry's screen with fresh data", async () => {
  const { api } = await openInbox([
    buildNotification({ type: 'payment_confirmed', title: 'Payment confirmed' }),
  ]);
  api.setResponse('GET /bills', buildPage([buildPaidBill()]));

  await pressText('Payment confirmed');

  expect(await screen.findByRole('button', { name: 'Receipt' })).toBeVisible();
});

it.each(['tenancy_approved', 'type_of_newer_server'])('opens Home for an entry of type %s', async (type) => {
  await openInbox([buildNotification({ type: type as NotificationType, title: 'Entry title' })]);

  await pressText('Entry title');

  expect(await screen.findByRole('heading', { name: 'Room 204' })).toBeVisible();
});

it('marks only the opened entry as read', async () => {
  const openedEntry = buildNotification({ title: 'Opened entry' });
  const { api } = await openInbox([buildNotification(), openedEntry]);

  await pressText('Opened entry');
  await pressButton('Back');

  await waitFor(() => expect(screen.getAllByLabelText('Unread')).toHaveLength(1));
  expect(api.listRequests(READ_ROUTE)).toMatchObject([{ body: { ids: [openedEntry.id] } }]);
});

it('removes the dot from the bell after "Mark all as read"', async () => {
  await openInbox([buildNotification(), buildNotification()]);

  await pressButton('Mark all as read');
  await pressButton('Back');

  expect(await screen.findByLabelText('Notifications')).toBeVisible();
});

it('does not mark an entry that arrived after the list was fetched', async () => {
  const listedEntry = buildNotification();
  const notifications = [listedEntry];
  const { api } = await openInbox(notifications);
  notifications.unshift(buildNotification({ title: 'Later entry' }));

  await pressButton('Mark all as read');

  await screen.findByText('Later entry');
  expect(api.listRequests(READ_ROUTE)).toMatchObject([{ body: { ids: [listedEntry.id] } }]);
});

it('marks at most 100 entries per request', async () => {
  const { api } = await openInbox(Array.from({ length: 120 }, () => buildNotification()));

  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(api.listRequests(READ_ROUTE).map(({ body }) => body.ids.length)).toEqual([100, 20]),
  );
});

it('opens a cached entry while offline', async () => {
  const { setOnline } = await openInbox([buildNotification()]);
  await setOnline(false);

  await pressText('New bill');

  expect(await screen.findByRole('heading', { name: 'January 2027 bill' })).toBeVisible();
});

it("refetches the texts after the account's locale changes", async () => {
  const { api } = await openInbox([buildNotification()]);
  api.setHandler('PATCH /me', ({ body }) => {
    api.setResponse('GET /me', buildUser(body));
    api.setResponse('GET /notifications', buildPage([buildNotification({ title: 'บิลใหม่' })]));
    return buildUser(body);
  });

  await act(async () => applyLocale('th'));

  expect(await screen.findByText('บิลใหม่')).toBeVisible();
});
