import { NOTIFICATION_CHANNELS } from '@hongdee/contract/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from './native-push-service';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const EVENT = { type: 'bill_issued', resourceId: 'bill-id' };

function buildNotification(data = EVENT) {
  return { request: { identifier: 'message-id', content: { data } } };
}

function mockLaunchTap() {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function collectTaps() {
  const events = [];
  createNativePushService().onOpen((event) => events.push(event));
  await flushPromises();
  return events;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('permission', () => {
  it.each([
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: false, expected: 'denied' },
  ])(
    'is $expected for $status with canAskAgain $canAskAgain before any prompt',
    async ({ expected, ...response }) => {
      Notifications.getPermissionsAsync.mockResolvedValue(response);

      expect(await createNativePushService().getPermission()).toBe(expected);
    },
  );

  it('stays denied after one refusal on Android 13', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await createNativePushService().requestPermission();

    expect(await createNativePushService().getPermission()).toBe('denied');
  });
});

it('creates the named channels on Android only', async () => {
  const channelNames = Object.fromEntries(NOTIFICATION_CHANNELS.map((id) => [id, `Name of ${id}`]));

  await createNativePushService().configureChannels(channelNames);

  const createdChannels = Notifications.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [
    id,
    name,
  ]);
  expect(Object.fromEntries(createdChannels)).toEqual(Platform.select({ android: channelNames, ios: {} }));
});

describe('token', () => {
  it("is the platform's device token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });

    expect(await createNativePushService().register()).toBe('device-token');
  });

  it('is reported only when it differs from the previous one', () => {
    const listener = jest.fn();
    createNativePushService().onTokenChange(listener);
    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

    for (const data of ['first', 'first', 'second']) emitToken({ data });

    expect(listener.mock.calls).toEqual([['first'], ['second']]);
  });
});

describe('a push in the foreground', () => {
  it('is shown as a banner', async () => {
    createNativePushService();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it.each([
    { data: EVENT, expected: [EVENT] },
    { data: { ...EVENT, type: 'future_type' }, expected: [] },
    { data: { type: 'bill_issued' }, expected: [] },
    { data: null, expected: [] },
  ])('with the data $data reports $expected', ({ data, expected }) => {
    const events = [];
    createNativePushService().onMessage((event) => events.push(event));
    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

    emitNotification(buildNotification(data));

    expect(events).toEqual(expected);
  });
});

describe('a tap', () => {
  it('is reported while the app runs', async () => {
    const events = await collectTaps();
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: buildNotification() });

    expect(events).toEqual([EVENT]);
  });

  it('is reported when it started the app', async () => {
    mockLaunchTap();

    expect(await collectTaps()).toEqual([EVENT]);
  });

  it('is not reported again when Android repeats the launch intent', async () => {
    mockLaunchTap();
    await collectTaps();

    mockLaunchTap();

    expect(await collectTaps()).toEqual([]);
  });

  it('is kept for the next listener when the first unsubscribes at once', async () => {
    mockLaunchTap();
    const unsubscribe = createNativePushService().onOpen(jest.fn());

    unsubscribe();

    expect(await collectTaps()).toEqual([EVENT]);
  });

  it('is forgotten when the notifications are cleared', async () => {
    mockLaunchTap();

    await createNativePushService().clearNotifications();

    expect(await collectTaps()).toEqual([]);
  });
});
