import type { Locale } from '@hongdee/contract/locales';
import type { NotifyPrefs } from '@hongdee/contract/schemas/user';
import type { JSONColumnType } from 'kysely';

export interface UserTable {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  phone: string | null;
  locale: Locale;
  notifyPrefs: JSONColumnType<NotifyPrefs>;
  createdAt: Date;
  deletionRequestedAt: Date | null;
}

export interface SessionTable {
  id: string;
  userId: string;
  createdAt: Date;
  expiresAt: Date;
}

export interface AccountTables {
  users: UserTable;
  sessions: SessionTable;
}
