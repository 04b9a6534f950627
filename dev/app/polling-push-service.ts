import { CHANNEL_BY_NOTIFICATION_TYPE } from '@hongdee/contract/notifications';
import type { Page } from '@hongdee/contract/schemas/common';
import type { Notification } from '@hongdee/contract/schemas/notification';
import type { User } from '@hongdee/contract/schemas/user';
import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { PushPermission } from '@/app/device/push-service';

import { FakePushService } from '../fakes/fake-push-service';

import { buildScriptedEvent, type ScriptedEventType } from './scripted-events';

const REQUEST_TIMEOUT_MS = 5000;

/**
 * Reports each new inbox entry as a foreground push. It reuses the app's latest access token and never has
 * the refresh token, whose reuse would revoke the session.
 */
export class PollingPushService extends FakePushService {
  override permission: PushPermission = 'granted';
  private readonly apiUrl: string;
  private readonly onTokenRejected: () => void;
  private authorization: string | null = null;
  /** Null until the session's first poll, whose entries are not reported. */
  private knownIds: Set<string> | null = null;

  constructor(apiUrl: string, onTokenRejected: () => void) {
    super();
    this.apiUrl = apiUrl;
    this.onTokenRejected = onTokenRejected;
  }

  /** Takes the Authorization header of a request of the app, and polls at once if it is new. */
  async setAuthorization(authorization: string): Promise<void> {
    if (authorization === this.authorization) return;
    this.authorization = authorization;
    await this.pollNotifications();
  }

  /** Ignores a failed request, which the next poll repeats. After a 401 it waits for a new token. */
  async pollNotifications(): Promise<void> {
    const { authorization } = this;
    if (!authorization) return;
    try {
      const httpClient = this.createHttpClient();
      const [inbox, user] = await Promise.all([
        httpClient.get<Page<Notification>>('/notifications'),
        httpClient.get<User>('/me'),
      ]);
      if (authorization === this.authorization) this.reportNewEntries(inbox.data.items, user.data);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (error.response?.status !== 401 || authorization !== this.authorization) return;
      this.authorization = null;
      this.onTokenRejected();
    }
  }

  /** `message` is a push that arrives in the foreground, and `open` is a tap on a notification. */
  async emitScriptedEvent(type: ScriptedEventType, delivery: 'message' | 'open' = 'message'): Promise<void> {
    const event = await buildScriptedEvent(this.createHttpClient(), type);
    if (delivery === 'open') this.emitOpen(event);
    else this.emitMessage(event);
  }

  /** The app calls this when a session ends. */
  override clearNotifications(): Promise<void> {
    this.authorization = null;
    this.knownIds = null;
    return super.clearNotifications();
  }

  private createHttpClient(): AxiosInstance {
    return axios.create({
      baseURL: this.apiUrl,
      headers: { Authorization: this.authorization },
      timeout: REQUEST_TIMEOUT_MS,
      proxy: false,
    });
  }

  private reportNewEntries(entries: Notification[], { notifyPrefs }: User): void {
    this.knownIds ??= new Set(entries.map(({ id }) => id));
    for (const { id, type, resourceId } of [...entries].reverse()) {
      if (this.knownIds.has(id)) continue;
      this.knownIds.add(id);
      const channel = CHANNEL_BY_NOTIFICATION_TYPE[type];
      if (channel === 'tenancy' || notifyPrefs[channel]) this.emitMessage({ type, resourceId });
    }
  }
}
