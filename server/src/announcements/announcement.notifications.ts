import { formatDateTime, formatTime } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import type { Locale } from '@hongdee/contract/locales';
import type { ManagedAnnouncementResult } from '@hongdee/contract/schemas/announcement';

import type { NotificationTexts } from '../database/tables/notifications';
import { createExcerpt } from '../notifications/excerpt';

const START_LABELS = { th: 'ตั้งแต่', en: 'From' };
const END_LABELS = { th: 'ถึง', en: 'Until' };

function formatEventTime(
  { startsAt, endsAt }: ManagedAnnouncementResult,
  locale: Locale,
): string | undefined {
  if (startsAt && endsAt) {
    const isOneDay = getBangkokDate(startsAt) === getBangkokDate(endsAt);
    const endText = isOneDay ? formatTime(endsAt, locale) : formatDateTime(endsAt, locale);
    return `${formatDateTime(startsAt, locale)} – ${endText}`;
  }
  if (startsAt) return `${START_LABELS[locale]} ${formatDateTime(startsAt, locale)}`;
  if (endsAt) return `${END_LABELS[locale]} ${formatDateTime(endsAt, locale)}`;
  return undefined;
}

function formatBody(announcement: ManagedAnnouncementResult, locale: Locale): string {
  const eventTime = formatEventTime(announcement, locale);
  return createExcerpt(eventTime ? `${eventTime} · ${announcement.body}` : announcement.body);
}

export function buildPublishedTexts(announcement: ManagedAnnouncementResult): NotificationTexts {
  const title = createExcerpt(announcement.title);
  return {
    th: { title, body: formatBody(announcement, 'th') },
    en: { title, body: formatBody(announcement, 'en') },
  };
}

export function buildRescheduledTexts(announcement: ManagedAnnouncementResult): NotificationTexts {
  const { th, en } = buildPublishedTexts(announcement);
  return {
    th: { ...th, title: `เปลี่ยนเวลา: ${th.title}` },
    en: { ...en, title: `Time changed: ${en.title}` },
  };
}
