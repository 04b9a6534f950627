import type { AnnouncementResult, ManagedAnnouncementResult } from '@hongdee/contract/schemas/announcement';
import { idSchema, type Page, type PageQuery, timestampSchema } from '@hongdee/contract/schemas/common';
import type { Insertable, Updateable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import type { PropertyOwner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { AnnouncementTable } from '../database/tables/announcements';
import { requireFound } from '../http/api-error';
import type { TenancyKeys } from '../tenancies/tenancy.repository';

import { findReadTimes } from './announcement-read.repository';

const ANNOUNCEMENT_ORDER: SortOrder = {
  table: 'announcements',
  direction: 'desc',
  cursorSchema: z.object({ pinned: z.literal([0, 1]), publishedAt: timestampSchema, id: idSchema }),
};

function selectAnnouncements(database: Database, { propertyId }: PropertyOwner) {
  return database.selectFrom('announcements').selectAll().where('propertyId', '=', propertyId);
}

function buildAnnouncement(row: AnnouncementTable): ManagedAnnouncementResult {
  return { ...row, pinned: Boolean(row.pinned) };
}

/** Also finds a deleted announcement, for the reply to a repeated create. */
export async function findAnnouncement(
  database: Database,
  owner: PropertyOwner,
  announcementId: string,
): Promise<ManagedAnnouncementResult | undefined> {
  const row = await selectAnnouncements(database, owner).where('id', '=', announcementId).executeTakeFirst();
  return row && buildAnnouncement(row);
}

/** Throws `NOT_FOUND` for an unknown, foreign or deleted announcement. */
export async function getAnnouncement(
  database: Database,
  owner: PropertyOwner,
  announcementId: string,
): Promise<ManagedAnnouncementResult> {
  const announcement = await findAnnouncement(database, owner, announcementId);
  return requireFound(announcement?.deletedAt ? undefined : announcement, `Announcement ${announcementId}`);
}

export async function lockAnnouncement(
  transaction: Database,
  owner: PropertyOwner,
  announcementId: string,
): Promise<void> {
  await selectAnnouncements(transaction, owner).where('id', '=', announcementId).forUpdate().execute();
}

export async function listAnnouncements(
  database: Database,
  owner: PropertyOwner,
  pageQuery: PageQuery,
): Promise<Page<ManagedAnnouncementResult>> {
  const query = selectAnnouncements(database, owner).where('deletedAt', 'is', null);
  const page = await selectPage(query, ANNOUNCEMENT_ORDER, pageQuery);
  return { ...page, items: page.items.map(buildAnnouncement) };
}

export async function listTenantAnnouncements(
  database: Database,
  tenancy: TenancyKeys,
  pageQuery: PageQuery,
): Promise<Page<AnnouncementResult>> {
  const page = await listAnnouncements(database, tenancy, pageQuery);
  const announcementIds = page.items.map((item) => item.id);
  const readTimes = await findReadTimes(database, tenancy.userId, announcementIds);
  return { ...page, items: page.items.map((item) => ({ ...item, readAt: readTimes.get(item.id) ?? null })) };
}

/** Returns the users who have an approved tenancy in the property. */
export async function listRecipientIds(database: Database, propertyId: string): Promise<string[]> {
  const tenancies = await database
    .selectFrom('tenancies')
    .select('userId')
    .where('propertyId', '=', propertyId)
    .where('status', '=', 'approved')
    .execute();
  return tenancies.map((tenancy) => tenancy.userId);
}

export async function insertAnnouncement(
  transaction: Database,
  announcement: Insertable<AnnouncementTable>,
): Promise<void> {
  await transaction.insertInto('announcements').values(announcement).execute();
}

export async function updateAnnouncement(
  transaction: Database,
  announcementId: string,
  changes: Updateable<AnnouncementTable>,
): Promise<void> {
  await transaction.updateTable('announcements').set(changes).where('id', '=', announcementId).execute();
}
