import type { Notification } from '@hongdee/contract/schemas/notification';
import { useEffect, useRef } from 'react';

import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState } from '@/app/queries/query-state';
import { useApiAction } from '@/app/queries/useApiAction';
import { useListQuery } from '@/app/queries/useListQuery';
import { useUser } from '@/app/queries/useUser';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import { fetchNotifications, markNotificationsRead } from '@/app/services/notification.service';

export function isUnread(notification: Notification): boolean {
  return notification.readAt === null;
}

/** Newest first. */
export function useInbox(): ListQueryState<Notification> {
  return useListQuery(queryKeys.notifications, fetchNotifications);
}

export function useMarkRead(): (notificationIds: string[]) => Promise<void> {
  return useApiAction(queryKeys.notifications, markNotificationsRead);
}

/** Refetches the entries when the account's locale changes, because the server translates them. */
export function useInboxTranslation(): void {
  const { queryClient } = useUserRuntime();
  const { locale } = useUser();
  const previousLocale = useRef(locale);

  useEffect(() => {
    if (locale === previousLocale.current) return;
    previousLocale.current = locale;
    void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
  }, [locale, queryClient]);
}
