import { formatDateTime } from '@hongdee/contract/date-format';
import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SectionTitle } from '@/app/components/SectionTitle';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { useListItem } from '@/app/queries/useListItem';
import { colors } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

import { formatEventWindow, getEventStatus } from './event-window';
import { NoticePills } from './NoticePills';
import { useAnnouncements, useMarkAsRead } from './useAnnouncements';

function NoticeContent({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const eventStatus = getEventStatus(announcement, useNow());
  const eventWindow = formatEventWindow(announcement, t, locale);
  useMarkAsRead(announcement);

  return (
    <Card>
      <NoticePills isPinned={announcement.pinned} eventStatus={eventStatus} />
      <View>
        <SectionTitle>{announcement.title}</SectionTitle>
        <AppText variant="small" color={colors.textSecondary}>
          {t('notices.publishedAt', { time: formatDateTime(announcement.publishedAt, locale) })}
        </AppText>
      </View>
      {eventWindow !== null && (
        <Banner tone={eventStatus === 'ended' ? 'neutral' : 'info'} icon="calendar" message={eventWindow} />
      )}
      <AppText selectable>{announcement.body}</AppText>
    </Card>
  );
}

export function NoticeDetailScreen({ route }: TenantScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const announcementQuery = useListItem(useAnnouncements(), route.params.announcementId);
  return (
    <Screen title={t('notices.title')}>
      <QueryContent query={announcementQuery}>
        {(announcement) => (
          <ScrollBody query={announcementQuery}>
            <NoticeContent announcement={announcement} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
