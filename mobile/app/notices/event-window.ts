import { formatDate, formatDatePattern, formatDateTime, formatTime } from '@hongdee/contract/date-format';
import { getBangkokDate, getBangkokTime } from '@hongdee/contract/dates';
import type { Locale } from '@hongdee/contract/locales';
import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { TFunction } from 'i18next';

type EventWindow = Pick<Announcement, 'startsAt' | 'endsAt'>;

/** An event with no `endsAt` stays `started`, because the app cannot know whether it is over. */
export type EventStatus = 'upcoming' | 'in_progress' | 'started' | 'ended';

/** Returns null for an announcement that has neither time. */
export function getEventStatus({ startsAt, endsAt }: EventWindow, now: Date): EventStatus | null {
  if (startsAt && now < new Date(startsAt)) return 'upcoming';
  if (endsAt) return now < new Date(endsAt) ? 'in_progress' : 'ended';
  return startsAt ? 'started' : null;
}

function formatTimeRange(startsAt: string, endsAt: string, locale: Locale): string {
  const startDate = getBangkokDate(startsAt);
  if (startDate !== getBangkokDate(endsAt)) {
    return `${formatDateTime(startsAt, locale)} – ${formatDateTime(endsAt, locale)}`;
  }
  const day = `${formatDatePattern(startDate, 'EEEE', locale)} ${formatDate(startDate, locale)}`;
  return `${day} ${getBangkokTime(startsAt)}–${formatTime(endsAt, locale)}`;
}

export function formatEventWindow(
  { startsAt, endsAt }: EventWindow,
  t: TFunction,
  locale: Locale,
): string | null {
  if (startsAt && endsAt) return formatTimeRange(startsAt, endsAt, locale);
  if (startsAt) return t('notices.startsAt', { time: formatDateTime(startsAt, locale) });
  return endsAt ? t('notices.endsAt', { time: formatDateTime(endsAt, locale) }) : null;
}
