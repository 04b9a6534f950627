import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listCachedItems, updateCachedItem } from '@/app/queries/list-cache';
import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState } from '@/app/queries/query-state';
import { useListQuery } from '@/app/queries/useListQuery';
import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { fetchAnnouncements, markAnnouncementRead } from '@/app/services/announcement.service';

/** Ignores a read of another event time, because rescheduling makes an announcement unread. */
function findCachedReadTime(queryClient: QueryClient, { id, startsAt, endsAt }: Announcement): string | null {
  const cachedAnnouncement = listCachedItems<Announcement>(queryClient, queryKeys.announcements).find(
    (item) => item.id === id && item.startsAt === startsAt && item.endsAt === endsAt,
  );
  return cachedAnnouncement?.readAt ?? null;
}

/** Pinned first, then newest. A cached read that the server lacks, such as one made offline, is kept and posted again. */
export function useAnnouncements(): ListQueryState<Announcement> {
  const { crashReporter } = useAppRuntime().device;
  const { queryClient } = useUserRuntime();

  return useListQuery(queryKeys.announcements, async (httpClient, cursor) => {
    const page = await fetchAnnouncements(httpClient, cursor);
    const items = page.items.map((announcement) => {
      if (announcement.readAt !== null) return announcement;
      const readAt = findCachedReadTime(queryClient, announcement);
      if (readAt !== null) runInBackground(crashReporter, markAnnouncementRead(httpClient, announcement.id));
      return { ...announcement, readAt };
    });
    return { ...page, items };
  });
}

export function useUnreadNoticeCount(): number {
  const { data: announcements = [] } = useAnnouncements();
  return announcements.filter(({ readAt }) => readAt === null).length;
}

/** Marks the announcement read in the cache at once, and posts the read in the background. */
export function useMarkAsRead({ id, readAt }: Announcement): void {
  const { device, clock } = useAppRuntime();
  const { httpClient, queryClient } = useUserRuntime();

  useEffect(() => {
    if (readAt !== null) return;
    updateCachedItem<Announcement>(queryClient, queryKeys.announcements, id, (announcement) => ({
      ...announcement,
      readAt: clock.now().toISOString(),
    }));
    runInBackground(device.crashReporter, markAnnouncementRead(httpClient, id));
  }, [id, readAt, device, clock, httpClient, queryClient]);
}
