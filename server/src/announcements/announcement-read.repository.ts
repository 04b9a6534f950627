import type { Database } from '../database/connection';
import type { AnnouncementReadTable } from '../database/tables/announcements';

/** Returns the user's `readAt` by announcement id. An unread announcement has no entry. */
export async function findReadTimes(
  database: Database,
  userId: string,
  announcementIds: string[],
): Promise<Map<string, Date>> {
  if (announcementIds.length === 0) return new Map();

  const rows = await database
    .selectFrom('announcement_reads')
    .selectAll()
    .where('announcementId', 'in', announcementIds)
    .where('userId', '=', userId)
    .execute();
  return new Map(rows.map((row) => [row.announcementId, row.readAt]));
}

/** Keeps the existing `readAt` if the user has already read the announcement. */
export async function insertAnnouncementRead(
  transaction: Database,
  read: AnnouncementReadTable,
): Promise<void> {
  await transaction.insertInto('announcement_reads').ignore().values(read).execute();
}

export async function deleteAnnouncementReads(transaction: Database, announcementId: string): Promise<void> {
  await transaction.deleteFrom('announcement_reads').where('announcementId', '=', announcementId).execute();
}
