import { randomUUID } from 'node:crypto';

import type { TenantClient } from '@hongdee/dev/clients/tenant-client';

import { enqueueEmail } from '../emails/email-outbox';
import { createNotifications, type NewNotification } from '../notifications/notify';

import { createSignedInUser } from './fixtures';
import { clock, context, database } from './test-server';

export const TEST_NOTIFICATION_TEXTS = {
  th: { title: 'บิลมาแล้ว', body: 'ยอดที่ต้องชำระ ฿100.00' },
  en: { title: 'Your bill is ready', body: '฿100.00 is due.' },
};

/** Returns the device's token. */
export async function registerTestDevice(tenantClient: TenantClient) {
  const token = randomUUID();
  await tenantClient.registerDevice({ token, platform: 'android' });
  return token;
}

export async function createUserWithDevice() {
  const user = await createSignedInUser();
  return { ...user, token: await registerTestDevice(user.tenantClient) };
}

/** Returns the notification's `resourceId`. */
export async function notifyUser(userId: string, type: NewNotification['type'] = 'bill_issued') {
  const resourceId = randomUUID();
  await createNotifications(
    database,
    [{ userId, type, resourceId, texts: TEST_NOTIFICATION_TEXTS }],
    clock.now(),
  );
  return resourceId;
}

export function getSentPushes(token: string) {
  return context.pushSender.sentPushes.filter((push) => push.token === token);
}

export async function enqueueTestEmail() {
  const message = { to: `${randomUUID()}@example.com`, subject: 'รหัสยืนยัน', text: '123456' };
  await enqueueEmail(database, message, clock.now());
  return message;
}
