import type { NotificationType } from '@hongdee/contract/notifications';
import type { Device } from '@hongdee/contract/schemas/notification';

/** One notification for one device. */
export interface PushMessage extends Device {
  id: string;
  type: NotificationType;
  resourceId: string;
  title: string;
  body: string;
}

export interface PushFailure {
  messageId: string;
  /** The platform's error text. It contains no token, so it can be logged. */
  reason: string;
  /** The platform will never accept the token again. */
  isTokenInvalid: boolean;
}

export interface PushSender {
  /** Resolves to the deliveries that failed. Rejects when the gateway cannot be reached. */
  sendPushes: (messages: PushMessage[]) => Promise<PushFailure[]>;
}
