import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { PagedList } from '@/app/components/PagedList';

import { NoticeCard } from './NoticeCard';
import { useAnnouncements } from './useAnnouncements';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const announcementsQuery = useAnnouncements();
  return (
    <PagedList
      query={announcementsQuery}
      renderItem={(announcement) => <NoticeCard announcement={announcement} />}
      emptyState={
        <EmptyState
          illustration="notice"
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
        />
      }
    />
  );
}
