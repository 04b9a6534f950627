import { CHANNEL_BY_NOTIFICATION_TYPE, type NotificationType } from '@hongdee/contract/notifications';
import type { NotifyPrefs } from '@hongdee/contract/schemas/user';

import type { Database } from '../database/connection';
import { deleteDevices } from '../devices/device.repository';
import { drainOutbox, type Outbox } from '../worker/outbox';
import type { WorkerContext } from '../worker/worker-context';

import type { PushMessage } from './push-sender';

const PUSH_OUTBOX: Outbox = { table: 'push_outbox', batchSize: 100, deliverRows: deliverPushRows };

function isPushEnabled(type: NotificationType, notifyPrefs: NotifyPrefs): boolean {
  const channel = CHANNEL_BY_NOTIFICATION_TYPE[type];
  return channel === 'tenancy' || notifyPrefs[channel];
}

/** Omits a row whose toggle is off, whose session has ended, or whose token moved to another session. */
async function listPushMessages(database: Database, rowIds: number[], now: Date): Promise<PushMessage[]> {
  const rows = await database
    .selectFrom('push_outbox')
    .innerJoin('notifications', 'notifications.id', 'push_outbox.notificationId')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('sessions', 'sessions.id', 'push_outbox.sessionId')
    .innerJoin('devices', 'devices.sessionId', 'push_outbox.sessionId')
    .select(['push_outbox.id', 'type', 'resourceId', 'texts', 'locale', 'notifyPrefs', 'token', 'platform'])
    .where('push_outbox.id', 'in', rowIds)
    .where('sessions.expiresAt', '>', now)
    .orderBy('push_outbox.id')
    .execute();

  return rows
    .filter((row) => isPushEnabled(row.type, row.notifyPrefs))
    .map(({ id, texts, locale, notifyPrefs, ...message }) => ({
      ...message,
      ...texts[locale],
      id: String(id),
    }));
}

async function deliverPushRows(
  { database, clock, pushSender, logger }: WorkerContext,
  rowIds: number[],
): Promise<number[]> {
  const messages = await listPushMessages(database, rowIds, clock.now());
  const failures = await pushSender.sendPushes(messages);
  if (failures.length === 0) return [];

  const reasons = [...new Set(failures.map((failure) => failure.reason))];
  logger.warn({ reasons }, `${failures.length} of ${messages.length} pushes failed.`);

  const invalidTokens = messages
    .filter(({ id }) => failures.some((failure) => failure.messageId === id && failure.isTokenInvalid))
    .map((message) => message.token);
  await deleteDevices(database, invalidTokens);
  return failures.filter((failure) => !failure.isTokenInvalid).map((failure) => Number(failure.messageId));
}

export function deliverPushes(context: WorkerContext, signal?: AbortSignal): Promise<void> {
  return drainOutbox(context, PUSH_OUTBOX, signal);
}
