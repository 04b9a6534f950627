import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedCard } from '@/app/components/FeedCard';
import { useTenantNavigation } from '@/app/navigation/routes';
import { colors } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

import { formatEventWindow, getEventStatus } from './event-window';
import { NoticePills } from './NoticePills';

// Longer than two lines. A screen reader ignores the line limit and would read the whole body.
const MAX_PREVIEW_LENGTH = 300;

function formatPreview(body: string): string {
  return Array.from(body.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
}

export function NoticeCard({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useTenantNavigation();
  const eventStatus = getEventStatus(announcement, useNow());
  const eventWindow = formatEventWindow(announcement, t, locale);
  const preview = formatPreview(announcement.body);
  const statusColor = eventStatus === 'ended' ? colors.borderStrong : colors.brand;

  return (
    <FeedCard
      edgeColor={announcement.pinned ? colors.badge : statusColor}
      label={<NoticePills isPinned={announcement.pinned} eventStatus={eventStatus} />}
      timestamp={announcement.publishedAt}
      isUnread={announcement.readAt === null}
      title={announcement.title}
      details={eventWindow ? [eventWindow, preview] : [preview]}
      onPress={() => navigation.navigate('NoticeDetail', { announcementId: announcement.id })}
    />
  );
}
