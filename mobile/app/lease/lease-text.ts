import { formatDate } from '@hongdee/contract/date-format';
import { countDaysBetween } from '@hongdee/contract/dates';
import type { Locale } from '@hongdee/contract/locales';
import { formatBaht } from '@hongdee/contract/money';
import type { TFunction } from 'i18next';

import type { LeaseTerms, TermName } from './lease-rules';

/** Returns null for a term that `terms` omits. */
export function formatTerm(terms: LeaseTerms, name: TermName, locale: Locale): string | null {
  const value = terms[name];
  if (value === null) return null;
  return name === 'startDate' || name === 'endDate' ? formatDate(value, locale) : formatBaht(value);
}

export function formatDeadline(respondBy: string, currentDate: string, t: TFunction, locale: Locale): string {
  const count = countDaysBetween(currentDate, respondBy);
  return count === 0
    ? t('lease.respondToday')
    : t('lease.respondInDays', { count, date: formatDate(respondBy, locale) });
}
