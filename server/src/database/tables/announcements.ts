import type { SqlBool } from 'kysely';

export interface AnnouncementTable {
  id: string;
  propertyId: string;
  title: string;
  body: string;
  pinned: SqlBool;
  startsAt: Date | null;
  endsAt: Date | null;
  publishedAt: Date;
  deletedAt: Date | null;
}

export interface AnnouncementReadTable {
  announcementId: string;
  userId: string;
  readAt: Date;
}

export interface AnnouncementTables {
  announcements: AnnouncementTable;
  announcement_reads: AnnouncementReadTable;
}
