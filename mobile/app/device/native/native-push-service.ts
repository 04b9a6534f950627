import { NOTIFICATION_CHANNELS, NOTIFICATION_TYPES } from '@hongdee/contract/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/app/device/device-services';
import type { PushEvent, PushPermission, PushService } from '@/app/device/push-service';

type PushListener = (event: PushEvent) => void;

const PERMISSION_REQUESTED_KEY = 'push-permission-requested';
const LAUNCH_NOTIFICATION_ID_KEY = 'launch-notification-id';

/**
 * The gateway's `data.body` arrives as `content.data` on both platforms, in every app state.
 * A type that only a newer server knows is ignored.
 */
function reportNotification({ request }: Notifications.Notification, listener: PushListener): void {
  const { data } = request.content;
  const type = NOTIFICATION_TYPES.find((knownType) => knownType === data?.type);
  if (type && typeof data?.resourceId === 'string') listener({ type, resourceId: data.resourceId });
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 gives this same result before the first prompt and after the first refusal.
  if (status === Notifications.PermissionStatus.DENIED && canAskAgain) {
    return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }
  return status;
}

async function requestPermission(): Promise<PushPermission> {
  const { status } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return status;
}

function subscribeToTokenChanges(listener: (token: string) => void): Unsubscribe {
  let previousToken: string | undefined;
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    // Every `register` call emits the token again, so a listener that registers would never stop.
    if (data === previousToken) return;
    previousToken = data as string;
    listener(previousToken);
  });
  return () => subscription.remove();
}

function subscribeToMessages(listener: PushListener): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    reportNotification(notification, listener),
  );
  return () => subscription.remove();
}

function subscribeToTaps(listener: PushListener): Unsubscribe {
  let isSubscribed = true;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    reportNotification(notification, listener);
  }

  async function reportLaunchTap(): Promise<void> {
    const previousId = await AsyncStorage.getItem(LAUNCH_NOTIFICATION_ID_KEY);
    const response = Notifications.getLastNotificationResponse();
    if (!isSubscribed || !response) return;

    // Android delivers the launch intent again each time it restores the app from the recent apps.
    const { identifier } = response.notification.request;
    if (identifier === previousId) return;
    reportTap(response);
    await AsyncStorage.setItem(LAUNCH_NOTIFICATION_ID_KEY, identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  void reportLaunchTap();
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

export function createNativePushService(): PushService {
  // Without a handler, the system does not show a push that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async configureChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const channel of NOTIFICATION_CHANNELS) {
        await Notifications.setNotificationChannelAsync(channel, {
          name: channelNames[channel],
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    getPermission,
    requestPermission,
    register: async () => (await Notifications.getDevicePushTokenAsync()).data as string,
    onTokenChange: subscribeToTokenChanges,
    onMessage: subscribeToMessages,
    onOpen: subscribeToTaps,
    async clearNotifications() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
