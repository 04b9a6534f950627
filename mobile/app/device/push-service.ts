import type { NotificationChannel, NotificationType } from '@hongdee/contract/notifications';

import type { Unsubscribe } from './device-services';

export interface PushEvent {
  type: NotificationType;
  resourceId: string;
}

/** `undetermined` means that this phone was never asked. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Creates or renames the Android channels. Android shows no permission prompt until one exists. */
  configureChannels: (channelNames: Record<NotificationChannel, string>) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to the platform's device token. */
  register: () => Promise<string>;
  onTokenChange: (listener: (token: string) => void) => Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onMessage: (listener: (event: PushEvent) => void) => Unsubscribe;
  /** Reports each tap on a notification once, including the tap that started the app. */
  onOpen: (listener: (event: PushEvent) => void) => Unsubscribe;
  /** Removes the delivered notifications, and forgets a tap that was not yet reported. */
  clearNotifications: () => Promise<void>;
}
