import { formatDate } from '@hongdee/contract/date-format';
import { addDaysToDate, getBangkokDate } from '@hongdee/contract/dates';
import { DELETION_GRACE_DAYS } from '@hongdee/contract/limits';
import type { Locale } from '@hongdee/contract/locales';

const MAX_INITIAL_COUNT = 2;
// The vowels เ แ โ ใ ไ are written before the consonant that starts the word.
const INITIAL_PATTERN = /(?![เแโใไ])[\p{L}\p{N}]/u;
// A flag, or one symbol with its modifiers and joined symbols. Hermes has no Intl.Segmenter.
const SYMBOL_PATTERN = /\p{Regional_Indicator}{2}|\S(?:\uFE0F|\p{Emoji_Modifier}|\u200D\S)*/u;

/** A `displayName` with no letter or digit gives its first symbol, such as a whole emoji. */
export function getInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).flatMap((word) => INITIAL_PATTERN.exec(word)?.[0] ?? []);
  if (initials.length === 0) return SYMBOL_PATTERN.exec(displayName)?.[0] ?? '';
  return initials.slice(0, MAX_INITIAL_COUNT).join('').toUpperCase();
}

/** `081-234-5678`, `02-123-4567`, `053-123-456`. A foreign number is unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(02|0\d{2})(\d{3})(\d{3,4})$/, '$1-$2-$3');
}

export function formatDeletionDate(deletionRequestedAt: string, locale: Locale): string {
  return formatDate(addDaysToDate(getBangkokDate(deletionRequestedAt), DELETION_GRACE_DAYS), locale);
}
