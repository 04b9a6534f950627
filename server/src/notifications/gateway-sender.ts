// Speaks the HTTP API of gorush, which holds the operator's APNs and FCM credentials.
import { CHANNEL_BY_NOTIFICATION_TYPE } from '@hongdee/contract/notifications';
import { z } from 'zod';

import { createExcerpt } from './excerpt';
import type { PushFailure, PushMessage, PushSender } from './push-sender';

const APNS_TOPIC = 'app.hongdee.tenant';
const PLATFORM_CODES = { ios: 1, android: 2 };
const MAX_MESSAGES_PER_REQUEST = 100;
const DEFAULT_TIMEOUT_MS = 20_000;

// The gateway passes on only the error's text, and FCM has several texts for one cause.
const INVALID_APNS_TOKEN_PATTERN = /^(BadDeviceToken|ExpiredToken|Unregistered)$/;
const INVALID_FCM_TOKEN_PATTERN =
  /Requested entity was not found|NotRegistered|not a valid FCM registration token/;

const gatewayReplySchema = z.object({
  logs: z
    .array(z.object({ notif_id: z.string(), type: z.string(), error: z.string().default('') }))
    .nullable(),
});

interface GatewaySenderOptions {
  gatewayUrl: string;
  /** Applies to one call of `sendPushes`. */
  timeoutMs?: number;
}

function buildGatewayNotification({
  id,
  token,
  platform,
  type,
  resourceId,
  title,
  body,
}: PushMessage): object {
  // On Android, `topic` would mean a broadcast. iOS is silent without `sound`.
  const platformFields =
    platform === 'ios'
      ? { topic: APNS_TOPIC, sound: 'default' }
      : { android: { notification: { channel_id: CHANNEL_BY_NOTIFICATION_TYPE[type] } } };
  return {
    notif_id: id,
    tokens: [token],
    platform: PLATFORM_CODES[platform],
    title: createExcerpt(title),
    message: createExcerpt(body),
    // expo-notifications reads custom data from the `body` key.
    data: { body: { type, resourceId } },
    ...platformFields,
  };
}

function buildFailure(message: PushMessage, error: string): PushFailure {
  return {
    messageId: message.id,
    // A network error quotes the APNs URL, which ends in the token.
    reason: error.replaceAll(message.token, '<token>'),
    isTokenInvalid: INVALID_APNS_TOKEN_PATTERN.test(error) || INVALID_FCM_TOKEN_PATTERN.test(error),
  };
}

async function postMessages(
  pushUrl: string,
  messages: PushMessage[],
  signal: AbortSignal,
): Promise<PushFailure[]> {
  const response = await fetch(pushUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: messages.map(buildGatewayNotification) }),
    signal,
  });
  const responseText = await response.text();

  // One invalid message makes the gateway refuse the whole request. Bisection delivers the others.
  if (response.status === 400) {
    if (messages.length === 1) return messages.map((message) => buildFailure(message, 'HTTP status 400'));
    const middleIndex = Math.ceil(messages.length / 2);
    return [
      ...(await postMessages(pushUrl, messages.slice(0, middleIndex), signal)),
      ...(await postMessages(pushUrl, messages.slice(middleIndex), signal)),
    ];
  }
  if (!response.ok) throw new Error(`The push gateway replied with status ${response.status}.`);

  const { logs } = gatewayReplySchema.parse(JSON.parse(responseText));
  return messages.flatMap((message) => {
    const entry = logs?.find((log) => log.type === 'failed-push' && log.notif_id === message.id);
    return entry ? [buildFailure(message, entry.error)] : [];
  });
}

export function createGatewaySender({
  gatewayUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: GatewaySenderOptions): PushSender {
  const pushUrl = `${gatewayUrl.replace(/\/$/, '')}/api/push`;

  return {
    async sendPushes(messages) {
      const signal = AbortSignal.timeout(timeoutMs);
      const failures: PushFailure[] = [];
      for (let index = 0; index < messages.length; index += MAX_MESSAGES_PER_REQUEST) {
        const batch = messages.slice(index, index + MAX_MESSAGES_PER_REQUEST);
        failures.push(...(await postMessages(pushUrl, batch, signal)));
      }
      return failures;
    },
  };
}
