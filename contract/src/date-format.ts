import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { th } from 'date-fns/locale/th';
import { parseISO } from 'date-fns/parseISO';

import { getBangkokDate, getBangkokTime, type Instant } from './dates';
import type { Locale } from './locales';

export const BUDDHIST_YEAR_OFFSET = 543;

const DATE_FNS_LOCALES = { th, en: enUS };

/** Formats a date or period with a date-fns `pattern` that has no year token. */
export function formatDatePattern(date: string, pattern: string, locale: Locale): string {
  return format(parseISO(date), pattern, { locale: DATE_FNS_LOCALES[locale] });
}

/** Shifts the displayed year only: shifting the date would lose 29 February. */
function formatYear(date: string, locale: Locale): string {
  const year = parseISO(date).getFullYear();
  return String(locale === 'th' ? year + BUDDHIST_YEAR_OFFSET : year);
}

/** `11 ม.ค.`, `11 Jan` */
export function formatDayMonth(date: string, locale: Locale): string {
  return formatDatePattern(date, 'd MMM', locale);
}

/** `11 ม.ค. 2570`, `11 Jan 2027` */
export function formatDate(date: string, locale: Locale): string {
  return `${formatDayMonth(date, locale)} ${formatYear(date, locale)}`;
}

/** `มกราคม 2570`, `January 2027` */
export function formatPeriod(period: string, locale: Locale): string {
  return `${formatDatePattern(period, 'LLLL', locale)} ${formatYear(period, locale)}`;
}

/** Bangkok time: `08:12 น.`, `08:12` */
export function formatTime(instant: Instant, locale: Locale): string {
  const time = getBangkokTime(instant);
  return locale === 'th' ? `${time} น.` : time;
}

/** Bangkok time: `11 ม.ค. 2570 08:12 น.`, `11 Jan 2027 08:12` */
export function formatDateTime(instant: Instant, locale: Locale): string {
  return `${formatDate(getBangkokDate(instant), locale)} ${formatTime(instant, locale)}`;
}
