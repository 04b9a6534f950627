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
  /** The id of the refresh token that was exchanged last, or null before the first refresh. */
  lastUsedTokenId: string | null;
  createdAt: Date;
  expiresAt: Date;
}

export interface CodeColumns {
  codeHash: Buffer;
  codeExpiresAt: Date;
  /** The number of wrong guesses at this code. */
  attemptCount: number;
}

export interface RegistrationTable extends CodeColumns {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  phone: string | null;
  locale: Locale;
}

export interface PasswordResetTable extends CodeColumns {
  email: string;
}

interface RateLimitTable {
  key: string;
  points: number;
  /** Unix time in milliseconds. */
  expire: number | null;
}

export interface AccountTables {
  users: UserTable;
  sessions: SessionTable;
  registrations: RegistrationTable;
  password_resets: PasswordResetTable;
  rate_limits: RateLimitTable;
}
