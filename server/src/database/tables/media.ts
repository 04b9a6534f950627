import type { MediaPurpose } from '@hongdee/contract/schemas/media';
import type { SqlBool } from 'kysely';

export interface MediaTable {
  mediaKey: string;
  propertyId: string;
  /** Null for an upload of the management system. */
  uploaderUserId: string | null;
  purpose: MediaPurpose;
  contentType: string;
  /** Read from a slip image's QR code at upload. */
  bankCode: string | null;
  transactionRef: string | null;
  /** False while the file is being written or purged. Such a row cannot be attached or read. */
  isStored: SqlBool;
  createdAt: Date;
  /** Null while a resource references the file. */
  unreferencedSince: Date | null;
}

/** The resource `resourceId` uses the file `mediaKey`, which lets the tenant `userId` read it. */
interface MediaReferenceTable {
  resourceId: string;
  mediaKey: string;
  userId: string;
}

export interface MediaTables {
  media: MediaTable;
  media_references: MediaReferenceTable;
}
