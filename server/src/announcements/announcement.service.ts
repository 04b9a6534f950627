import { isDeepStrictEqual } from 'node:util';

import type {
  AnnouncementResult,
  CreateAnnouncementInput,
  ManagedAnnouncementResult,
  UpdateAnnouncementInput,
} from '@hongdee/contract/schemas/announcement';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createOnce, type CreationResult } from '../database/create-once';
import type { PropertyOwner } from '../database/owner';
import type { NotificationTexts } from '../database/tables/notifications';
import { runTransaction } from '../database/transaction';
import { createValidationError, requireFound } from '../http/api-error';
import { createNotifications, deleteNotifications } from '../notifications/notify';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

import {
  deleteAnnouncementReads,
  findReadTimes,
  insertAnnouncementRead,
} from './announcement-read.repository';
import { buildPublishedTexts, buildRescheduledTexts } from './announcement.notifications';
import {
  findAnnouncement,
  getAnnouncement,
  insertAnnouncement,
  listRecipientIds,
  lockAnnouncement,
  updateAnnouncement,
} from './announcement.repository';

type EventTime = Pick<UpdateAnnouncementInput, 'startsAt' | 'endsAt'>;

function assertValidEventTime({ startsAt, endsAt }: EventTime): void {
  if (startsAt && endsAt && endsAt < startsAt) {
    throw createValidationError({
      endsAt: `${endsAt.toISOString()} must not be before startsAt ${startsAt.toISOString()}.`,
    });
  }
}

function hasSameEventTime(first: EventTime, second: EventTime): boolean {
  return isDeepStrictEqual([first.startsAt, first.endsAt], [second.startsAt, second.endsAt]);
}

async function notifyTenants(
  transaction: Database,
  { id, propertyId }: ManagedAnnouncementResult,
  texts: NotificationTexts,
  now: Date,
): Promise<void> {
  const userIds = await listRecipientIds(transaction, propertyId);
  await createNotifications(
    transaction,
    userIds.map((userId) => ({ userId, type: 'announcement_published', resourceId: id, texts })),
    now,
  );
}

export function publishAnnouncement(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  input: CreateAnnouncementInput,
): Promise<CreationResult<ManagedAnnouncementResult>> {
  assertValidEventTime(input);
  const now = clock.now();

  return createOnce({
    clientId: input.id,
    find: (id) => findAnnouncement(database, owner, id),
    create: (id) =>
      runTransaction(database, async (transaction) => {
        await insertAnnouncement(transaction, {
          ...input,
          id,
          propertyId: owner.propertyId,
          pinned: input.pinned ?? false,
          publishedAt: now,
        });
        const announcement = await getAnnouncement(transaction, owner, id);
        await notifyTenants(transaction, announcement, buildPublishedTexts(announcement), now);
      }),
  });
}

/** A new event time makes the announcement unread, and replaces the notifications that state the old time. */
export function editAnnouncement(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  announcementId: string,
  changes: UpdateAnnouncementInput,
): Promise<ManagedAnnouncementResult> {
  return runTransaction(database, async (transaction) => {
    await lockAnnouncement(transaction, owner, announcementId);
    const previousAnnouncement = await getAnnouncement(transaction, owner, announcementId);
    const announcement = { ...previousAnnouncement, ...changes };
    if (isDeepStrictEqual(announcement, previousAnnouncement)) return announcement;
    assertValidEventTime(announcement);

    await updateAnnouncement(transaction, announcementId, changes);
    if (!hasSameEventTime(announcement, previousAnnouncement)) {
      await deleteAnnouncementReads(transaction, announcementId);
      await deleteNotifications(transaction, announcementId, ['announcement_published']);
      await notifyTenants(transaction, announcement, buildRescheduledTexts(announcement), clock.now());
    }
    return announcement;
  });
}

export function deleteAnnouncement(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  announcementId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockAnnouncement(transaction, owner, announcementId);
    const { deletedAt } = requireFound(
      await findAnnouncement(transaction, owner, announcementId),
      `Announcement ${announcementId}`,
    );
    if (deletedAt) return;

    await updateAnnouncement(transaction, announcementId, { deletedAt: clock.now() });
    await deleteNotifications(transaction, announcementId, ['announcement_published']);
  });
}

export async function markAnnouncementRead(
  { database, clock }: ServerContext,
  tenancy: TenancyKeys,
  announcementId: string,
): Promise<AnnouncementResult> {
  const { userId } = tenancy;
  const announcement = await getAnnouncement(database, tenancy, announcementId);
  await runTransaction(database, (transaction) =>
    insertAnnouncementRead(transaction, { announcementId, userId, readAt: clock.now() }),
  );
  const readTimes = await findReadTimes(database, userId, [announcementId]);
  return { ...announcement, readAt: readTimes.get(announcementId) ?? null };
}
