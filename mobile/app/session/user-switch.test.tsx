import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildTokens, buildUser, USER_ID } from '@/testing/builders';
import { launchApp } from '@/testing/launch-app';
import { buildNotification } from '@/testing/notification-builders';
import { UploadApi } from '@/testing/upload-builders';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

/** User A queues a slip and signs out offline. User B taps a push of A's and signs in; B's lists never load. */
async function switchUser() {
  const api = new UploadApi();
  api.setResponse('GET /notifications', buildPage([buildNotification()]));
  const { device, setOnline } = await launchApp({ api });
  await screen.findByText('Unpaid');
  await setOnline(false);
  for (const name of ['Attach slip', 'Gallery', 'Send slip', 'Back']) await pressButton(name);
  await pressText('Profile');
  await pressText('Sign out');
  await pressButton('Delete and sign out');

  const tokens = buildTokens('user-2');
  api.setResponse('POST /auth/login', tokens);
  api.setResponse('GET /me', buildUser({ id: 'user-2' }));
  api.setResponse('GET /bills', new Promise(() => {}));
  api.setResponse('GET /notifications', new Promise(() => {}));
  await setOnline(true);
  device.pushService.emitOpen({ type: 'bill_issued', resourceId: 'bill-2027-01' });
  await pressButton('Sign in');
  await typeText('E-mail', 'second@example.com');
  await typeText('Password', 'second-password');
  await pressButton('Sign in');
  await screen.findByText('Room 204', { includeHiddenElements: true });
  return { api, device, tokens };
}

it("shows user B none of user A's data", async () => {
  await switchUser();

  expect(screen.queryByText('January 2027 bill')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Notifications, some unread')).not.toBeOnTheScreen();
});

it("sends none of user A's uploads for user B", async () => {
  const { api } = await switchUser();

  expect(api.listRequests('POST /media')).toEqual([]);
});

it("does not open user A's push for user B", async () => {
  await switchUser();

  expect(screen.getByText('Room 204')).toBeVisible();
});

it("moves the device token to user B's session", async () => {
  const { api, tokens } = await switchUser();

  await waitFor(() =>
    expect(api.listRequests('PUT /devices').at(-1)?.config.headers.Authorization).toBe(
      `Bearer ${tokens.accessToken}`,
    ),
  );
});

it("replaces user A's id in the crash reporter", async () => {
  const { device } = await switchUser();

  expect(device.crashReporter.setUserId.mock.calls).toEqual([[USER_ID], [null], ['user-2']]);
});
