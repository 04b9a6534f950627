import type { NotificationChannel } from '@hongdee/contract/notifications';

import type { Unsubscribe } from '@/app/device/device-services';
import type { PushEvent, PushPermission, PushService } from '@/app/device/push-service';

import { ListenerSet } from './listener-set';

/** Stands in for APNs and FCM. Tests and the dev entry emit its events. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** What the user chooses in the permission prompt. */
  promptResult: PushPermission = 'granted';
  token = `fake-token-${Math.random().toString(36).slice(2)}`;
  channelNames: Partial<Record<NotificationChannel, string>> = {};
  private unreportedOpenEvent: PushEvent | null = null;
  private readonly tokenListeners = new ListenerSet<string>();
  private readonly messageListeners = new ListenerSet<PushEvent>();
  private readonly openListeners = new ListenerSet<PushEvent>();

  emitMessage(event: PushEvent): void {
    this.messageListeners.emitEvent(event);
  }

  /** With no listener yet, it acts as the tap that starts the app. */
  emitOpen(event: PushEvent): void {
    this.unreportedOpenEvent = this.openListeners.emitEvent(event) ? null : event;
  }

  changeToken(token: string): void {
    this.token = token;
    this.tokenListeners.emitEvent(token);
  }

  configureChannels(channelNames: Record<NotificationChannel, string>): Promise<void> {
    this.channelNames = channelNames;
    return Promise.resolve();
  }

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return Promise.resolve(this.permission);
  }

  register(): Promise<string> {
    return Promise.resolve(this.token);
  }

  onTokenChange(listener: (token: string) => void): Unsubscribe {
    return this.tokenListeners.addListener(listener);
  }

  onMessage(listener: (event: PushEvent) => void): Unsubscribe {
    return this.messageListeners.addListener(listener);
  }

  onOpen(listener: (event: PushEvent) => void): Unsubscribe {
    const unsubscribe = this.openListeners.addListener(listener);
    if (this.unreportedOpenEvent) this.emitOpen(this.unreportedOpenEvent);
    return unsubscribe;
  }

  clearNotifications(): Promise<void> {
    this.unreportedOpenEvent = null;
    return Promise.resolve();
  }
}
